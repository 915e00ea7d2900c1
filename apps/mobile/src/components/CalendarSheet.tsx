import type {Day} from '@wellness/core';
import {DayRow, type DayChoice} from './DayRow';
import {MonthGrid} from './MonthGrid';
import {Sheet} from './Overlay';

export function CalendarSheet({
  day,
  today,
  onOpen,
  onClose,
  title,
}: DayChoice & {title: string; onClose: () => void}) {
  const openAndClose = (chosen: Day) => {
    onOpen(chosen);
    onClose();
  };
  return (
    <Sheet open title={title} onClose={onClose}>
      <MonthGrid opensOn={day} latest={today}>
        {days => (
          <DayRow days={days} day={day} today={today} onOpen={openAndClose} />
        )}
      </MonthGrid>
    </Sheet>
  );
}
