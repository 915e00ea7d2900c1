import {dayCounts, ENTERED_HABITS, type Day} from '@wellness/core';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDiary} from '#/hooks/diary';
import {useFormats} from '#/hooks/language';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {useCrampedWeek} from './weekColumns';

export interface DayChoice {
  day: Day;
  today: Day;
  onOpen: (day: Day) => void;
}

export function WeekdayNames({week}: {week: Day[]}) {
  const formats = useFormats();
  const cramped = useCrampedWeek();
  return (
    <View aria-hidden className="flex-row">
      {week.map(day => (
        <Text
          key={day}
          variant="caption"
          tone="quiet"
          center
          className="flex-1">
          {formats.weekdayColumn(day, cramped)}
        </Text>
      ))}
    </View>
  );
}

function DayCircle({date, day, today, onOpen}: DayChoice & {date: Day}) {
  const {t} = useTranslation('today');
  const formats = useFormats();
  const logged = useDiary(({head}) =>
    ENTERED_HABITS.some(habit => dayCounts(head.calendar, habit, date)),
  );
  const opened = date === day;
  return (
    <Touchable
      role="radio"
      aria-label={formats.list([
        formats.day(date),
        ...(date === today ? [t('marks.today')] : []),
        ...(logged ? [t('marks.logged')] : []),
      ])}
      aria-checked={opened}
      disabled={date > today}
      onPress={() => onOpen(date)}
      className={`flex-1 items-center justify-center ${date > today ? 'opacity-50' : ''}`}>
      <View
        className={`min-h-[38px] min-w-[38px] items-center justify-center rounded-full border ${opened ? 'bg-clay' : 'bg-card'} ${opened || date === today ? 'border-clay' : 'border-card'}`}>
        <Text weight="medium" tone={opened ? 'card' : 'ink'}>
          {formats.day(date, 'date')}
        </Text>
        {logged && (
          <View
            className={`absolute bottom-[3px] h-[4px] w-[4px] rounded-full ${opened ? 'bg-card' : 'bg-olive'}`}
          />
        )}
      </View>
    </Touchable>
  );
}

/** Seven days as circles, with a dot in each that has an entry. Null leaves a gap. */
export function DayRow({days, ...choice}: DayChoice & {days: (Day | null)[]}) {
  return (
    <View className="min-h-11 flex-row">
      {days.map((date, column) =>
        date ? (
          <DayCircle key={column} date={date} {...choice} />
        ) : (
          <View key={column} className="flex-1" />
        ),
      )}
    </View>
  );
}
