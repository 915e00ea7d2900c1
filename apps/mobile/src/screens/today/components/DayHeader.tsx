import {addDays, dayRange, daysBetween} from '@wellness/core';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip, Heading, IconButton, Text, useLook} from '#/components';
import {useRamadanDate} from '#/hooks/fasting';
import {useFormats} from '#/hooks/language';
import {useHour} from '#/hooks/today';
import {CalendarSheet} from '#/components/CalendarSheet';
import {DayRow, WeekdayNames, type DayChoice} from '#/components/DayRow';
import {SyncNote} from './SyncNotes';

const partOfDay = (hour: number) =>
  hour < 4 || hour >= 17 ? 'evening' : hour < 12 ? 'morning' : 'afternoon';

export function DayHeader(choice: DayChoice) {
  const {day, today, onOpen} = choice;
  const {t} = useTranslation('today');
  const formats = useFormats();
  const {textScale} = useLook();
  const greeting = t(`greeting.${partOfDay(useHour())}`);
  const date = formats.day(day, day === today ? 'long' : 'withYear');
  const ramadanDate = useRamadanDate(day);
  const [browsing, setBrowsing] = useState(false);
  // Weeks are counted back from today, so yesterday is always one tap away.
  const last = addDays(day, daysBetween(day, today) % 7);
  const week = dayRange(addDays(last, -6), last);
  return (
    <View className="gap-1" style={{paddingTop: 22 * textScale - 8}}>
      <SyncNote />
      <View className="flex-row flex-wrap items-center justify-end gap-1 ps-2">
        <View className="shrink grow basis-words-128">
          <Text variant="label" tone="quiet">
            {ramadanDate ? formats.list([date, ramadanDate]) : date}
          </Text>
          <Heading variant="title">
            {day === today ? greeting : formats.day(day, 'weekday')}
          </Heading>
        </View>
        {day !== today && (
          <Chip
            label={t('backToToday')}
            onPress={() => onOpen(today)}
            className="shrink"
          />
        )}
        <IconButton
          variant="plain"
          icon={CalendarDays}
          label={t('openDay')}
          onPress={() => setBrowsing(true)}
        />
      </View>
      <View>
        <WeekdayNames week={week} />
        <DayRow {...choice} days={week} />
      </View>
      {browsing && (
        <CalendarSheet
          {...choice}
          title={t('openDay')}
          onClose={() => setBrowsing(false)}
        />
      )}
    </View>
  );
}
