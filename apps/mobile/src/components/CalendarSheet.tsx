import {
  addDays,
  dayRange,
  monthOf,
  startOfWeek,
  type Day,
} from '@wellness/core';
import {useState} from 'react';
import {View} from 'react-native';
import {useFormats} from '#/hooks/language';
import {DayRow, WeekdayNames, type DayChoice} from './DayRow';
import {MonthStepper} from './MonthStepper';
import {Sheet} from './Overlay';

// Always six, so that the arrows stay under the thumb from month to month.
const WEEK_OFFSETS = [0, 7, 14, 21, 28, 35];

export function CalendarSheet({
  day,
  today,
  onOpen,
  onClose,
  title,
}: DayChoice & {title: string; onClose: () => void}) {
  const [month, setMonth] = useState(monthOf(day));
  const first = startOfWeek(`${month}-01`, useFormats().firstWeekday);
  const weeks = WEEK_OFFSETS.map(offset =>
    dayRange(addDays(first, offset), addDays(first, offset + 6)),
  );
  const openAndClose = (chosen: Day) => {
    onOpen(chosen);
    onClose();
  };
  return (
    <Sheet open title={title} onClose={onClose}>
      <MonthStepper month={month} latest={monthOf(today)} onChange={setMonth} />
      <View>
        <WeekdayNames week={weeks[0]!} />
        {weeks.map(week => (
          <DayRow
            key={week[0]}
            days={week.map(date => (monthOf(date) === month ? date : null))}
            day={day}
            today={today}
            onOpen={openAndClose}
          />
        ))}
      </View>
    </Sheet>
  );
}
