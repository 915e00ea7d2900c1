import {addDays, MOODS, type Day, type DayLog} from '@wellness/core';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Bar,
  Card,
  Loading,
  MoodFace,
  Screen,
  Text,
  useCrampedWeek,
} from '#/components';
import {useDayLogs} from '#/hooks/diary';
import {useFormats} from '#/hooks/language';
import {useToday} from '#/hooks/today';
import {useVisitedDay} from '#/hooks/visit';
import type {ScreenProps} from '#/navigation/routes';
import {ClearMood} from './components/ClearMood';
import {MoodPicker} from './components/MoodPicker';

const STRIP_DAYS = 14;

function MoodDay({day, mood}: DayLog) {
  const {t} = useTranslation(['mood', 'common']);
  const formats = useFormats();
  const feeling = mood ? t(`common:moods.${mood}`) : t('blank');
  return (
    <View
      testID={mood ? 'mood-face' : 'mood-blank'}
      accessible
      role="img"
      aria-label={`${formats.day(day)}: ${feeling}`}
      className="flex-1 items-center gap-0.5">
      <Text variant="caption" tone="quiet">
        {formats.weekdayColumn(day, useCrampedWeek())}
      </Text>
      {mood ? (
        <MoodFace mood={mood} size={34} selected />
      ) : (
        <View className="h-[34px] w-[34px] rounded-full bg-page" />
      )}
      <Text variant="caption">{formats.day(day, 'date')}</Text>
    </View>
  );
}

function MoodHistory({title, logs}: {title: string; logs: DayLog[]}) {
  const {t} = useTranslation(['mood', 'common']);
  return (
    <>
      <Card title={title}>
        {[logs.slice(0, 7), logs.slice(7)].map((week, index) => (
          <View key={index} className="flex-row">
            {week.map(log => (
              <MoodDay key={log.day} {...log} />
            ))}
          </View>
        ))}
      </Card>
      <Card title={t('counts')}>
        {[...MOODS].reverse().map(mood => {
          const count = logs.filter(log => log.mood === mood).length;
          return (
            <View
              key={mood}
              testID={`mood-count-${mood}`}
              accessible
              className="flex-row items-center gap-3">
              <MoodFace mood={mood} size={34} />
              <View className="flex-1 gap-1">
                <View className="flex-row flex-wrap justify-between">
                  <Text variant="label">{t(`common:moods.${mood}`)}</Text>
                  <Text variant="label" tone="quiet">
                    {t('common:days', {count})}
                  </Text>
                </View>
                <Bar share={count / STRIP_DAYS} tone="olive" />
              </View>
            </View>
          );
        })}
      </Card>
    </>
  );
}

export function MoodScreen({route}: ScreenProps<{day?: Day} | undefined>) {
  const {t} = useTranslation('mood');
  const formats = useFormats();
  const today = useToday();
  const [day] = useVisitedDay(route.params?.day);
  const logs = useDayLogs(addDays(day, 1 - STRIP_DAYS), day);
  const title = t(day === today ? 'strip' : 'stripUntil', {
    days: STRIP_DAYS,
    day: formats.day(day, 'short'),
  });
  return (
    <Screen title={t('title')} headerEnd={<ClearMood day={day} />}>
      <Card main title={day === today ? t('askToday') : formats.day(day)}>
        <MoodPicker day={day} />
      </Card>
      {logs ? <MoodHistory title={title} logs={logs} /> : <Loading />}
    </Screen>
  );
}
