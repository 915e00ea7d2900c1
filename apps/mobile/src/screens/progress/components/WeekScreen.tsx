import {monthOf, type Day} from '@wellness/core';
import type {ReactNode} from 'react';
import {Screen, Text, useLook} from '#/components';
import {useFormats} from '#/hooks/language';

// Above this text size, the dates no longer fit beside the title.
const LARGEST_SIDE_BY_SIDE_SCALE = 1.15;

interface Props {
  title: string;
  from: Day;
  to: Day;
  children: ReactNode;
}

/** A screen about seven days, which it names. */
export function WeekScreen({title, from, to, children}: Props) {
  const formats = useFormats();
  const fits = useLook().textScale <= LARGEST_SIDE_BY_SIDE_SCALE;
  const oneMonth = monthOf(from) === monthOf(to);
  const dates = (
    <Text testID="date-range" variant="label" tone="quiet" className="px-1.5">
      {formats.day(from, oneMonth ? 'date' : 'short')} –{' '}
      {formats.day(to, 'short')}
    </Text>
  );
  return (
    <Screen title={title} headerEnd={fits && dates}>
      {!fits && dates}
      {children}
    </Screen>
  );
}
