import {
  addDays,
  dayRange,
  monthOf,
  startOfWeek,
  type Day,
} from '@wellness/core';
import {Fragment, useState, type ReactNode} from 'react';
import {View} from 'react-native';
import {useFormats} from '#/hooks/language';
import {WeekdayNames} from './DayRow';
import {MonthStepper} from './MonthStepper';

// Always six, so that the arrows stay under the thumb from month to month.
const WEEK_OFFSETS = [0, 7, 14, 21, 28, 35];

interface Props {
  opensOn: Day;
  latest: Day;
  /** Draws one week. A day of another month is null. */
  children: (days: (Day | null)[]) => ReactNode;
}

export function MonthGrid({opensOn, latest, children}: Props) {
  const [month, setMonth] = useState(monthOf(opensOn));
  const first = startOfWeek(`${month}-01`, useFormats().firstWeekday);
  const weeks = WEEK_OFFSETS.map(offset =>
    dayRange(addDays(first, offset), addDays(first, offset + 6)),
  );
  return (
    <>
      <MonthStepper
        month={month}
        latest={monthOf(latest)}
        onChange={setMonth}
      />
      <View>
        <WeekdayNames week={weeks[0]!} />
        {weeks.map(week => (
          <Fragment key={week[0]}>
            {children(week.map(day => (monthOf(day) === month ? day : null)))}
          </Fragment>
        ))}
      </View>
    </>
  );
}
