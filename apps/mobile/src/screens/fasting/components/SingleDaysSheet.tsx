import {addDays, FAST_PLANNING_DAYS, type Day} from '@wellness/core';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Sheet, Text, Touchable} from '#/components';
import {MonthGrid} from '#/components/MonthGrid';
import {markFastDay, useWasFasted} from '#/hooks/fasting';
import {useFormats} from '#/hooks/language';
import {useToday} from '#/hooks/today';

export function SingleDaysSheet({onClose}: {onClose: () => void}) {
  const {t} = useTranslation('fasting');
  const formats = useFormats();
  const isFasted = useWasFasted();
  const today = useToday();
  const latest = addDays(today, FAST_PLANNING_DAYS);

  function circle(day: Day | null, column: number) {
    if (!day) return <View key={column} className="flex-1" />;
    const on = isFasted(day);
    return (
      <Touchable
        key={column}
        role="checkbox"
        aria-label={formats.day(day)}
        aria-checked={on}
        disabled={day > latest}
        onPress={() => markFastDay(day, !on)}
        className={`flex-1 items-center justify-center ${day > latest ? 'opacity-50' : ''}`}>
        <View
          className={`min-h-[38px] min-w-[38px] items-center justify-center rounded-full border-2 ${on ? 'bg-ochre' : 'bg-card'} ${day === today ? 'border-ink' : 'border-card'}`}>
          <Text weight="medium" tone={on ? 'card' : 'ink'}>
            {formats.day(day, 'date')}
          </Text>
        </View>
      </Touchable>
    );
  }

  return (
    <Sheet open title={t('singleDays')} onClose={onClose}>
      <Text variant="label" tone="quiet">
        {t('singleDaysHint')}
      </Text>
      <MonthGrid opensOn={today} latest={latest}>
        {days => <View className="min-h-11 flex-row">{days.map(circle)}</View>}
      </MonthGrid>
    </Sheet>
  );
}
