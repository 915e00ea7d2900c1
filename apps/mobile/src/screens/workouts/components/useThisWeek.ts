import {
  addDays,
  dayRange,
  startOfWeek,
  WEEK_DAYS,
  type Day,
} from '@wellness/core';
import {useFormats} from '#/hooks/language';
import {useToday} from '#/hooks/today';

export function useThisWeek(): Day[] {
  const first = startOfWeek(useToday(), useFormats().firstWeekday);
  return dayRange(first, addDays(first, WEEK_DAYS - 1));
}
