import {monthOf, type Day} from '@wellness/core';
import {Text} from '#/components';
import {useFormats} from '#/hooks/language';

/** Stands at the end of a screen's header. */
export function DateRange({from, to}: {from: Day; to: Day}) {
  const formats = useFormats();
  const first = formats.day(
    from,
    monthOf(from) === monthOf(to) ? 'date' : 'short',
  );
  return (
    <Text
      testID="date-range"
      variant="label"
      tone="quiet"
      className="max-w-[42%] pe-1.5">
      {first} – {formats.day(to, 'short')}
    </Text>
  );
}
