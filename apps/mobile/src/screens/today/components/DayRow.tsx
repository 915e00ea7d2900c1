import type {Day} from '@wellness/core';
import {View} from 'react-native';
import {Text, Touchable, useLook} from '#/components';
import {useFormats} from '#/hooks/language';

export interface DayChoice {
  day: Day;
  today: Day;
  onOpen: (day: Day) => void;
}

export function WeekdayNames({week}: {week: Day[]}) {
  const formats = useFormats();
  const {textScale} = useLook();
  return (
    <View aria-hidden className="flex-row">
      {week.map(day => (
        <Text
          key={day}
          variant="caption"
          tone="quiet"
          center
          className="flex-1">
          {formats.weekdayColumn(day, textScale)}
        </Text>
      ))}
    </View>
  );
}

/** Seven days as circles. Null leaves a gap. */
export function DayRow({
  days,
  day: opened,
  today,
  onOpen,
}: DayChoice & {days: (Day | null)[]}) {
  const formats = useFormats();
  return (
    <View className="min-h-11 flex-row">
      {days.map((day, column) =>
        day ? (
          <Touchable
            key={column}
            role="radio"
            aria-label={formats.day(day)}
            aria-checked={day === opened}
            disabled={day > today}
            onPress={() => onOpen(day)}
            className={`flex-1 items-center justify-center ${day > today ? 'opacity-50' : ''}`}>
            <View
              className={`min-h-[38px] min-w-[38px] items-center justify-center rounded-full ${day === opened ? 'bg-clay' : 'bg-card'}`}>
              <Text weight="medium" tone={day === opened ? 'card' : 'ink'}>
                {formats.day(day, 'date')}
              </Text>
            </View>
          </Touchable>
        ) : (
          <View key={column} className="flex-1" />
        ),
      )}
    </View>
  );
}
