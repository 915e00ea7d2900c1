import {addDays, MEAL_TYPES} from '@wellness/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Chips, Icon, Text, Touchable} from '#/components';
import {CalendarSheet} from '#/components/CalendarSheet';
import {useMealTypeLabel} from '#/hooks/fasting';
import {useFormats} from '#/hooks/language';
import type {MealSlot} from './useMealSlot';

export function DayButton({slot: {day, today, setDay}}: {slot: MealSlot}) {
  const {t} = useTranslation('meals');
  const formats = useFormats();
  const [open, setOpen] = useState(false);
  const near = {
    [today]: t('day.today'),
    [addDays(today, -1)]: t('day.yesterday'),
  };
  const name = near[day] ?? formats.day(day, 'short');
  return (
    <>
      <Touchable
        testID="meal-day"
        aria-label={t('day.change', {day: name})}
        onPress={() => setOpen(true)}
        className={`flex-row items-center gap-0.5 rounded-control px-2 ${day === today ? '' : 'bg-tint'}`}>
        <Text variant="label" weight="medium" tone="clay">
          {name}
        </Text>
        <Icon of={ChevronDown} size={16} />
      </Touchable>
      {open && (
        <CalendarSheet
          title={t('day.title')}
          day={day}
          today={today}
          onOpen={setDay}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

export function MealTypeChips({
  slot,
  onPage,
}: {
  slot: MealSlot;
  onPage?: boolean;
}) {
  const {t} = useTranslation('meals');
  const labelOf = useMealTypeLabel(slot.day);
  return (
    <Chips
      label={t('form.mealType')}
      options={MEAL_TYPES.map(value => ({value, label: labelOf(value)}))}
      onPage={onPage}
      value={slot.mealType}
      onChange={slot.setMealType}
    />
  );
}
