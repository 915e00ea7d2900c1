import {addDays, dayRange, MEAL_TYPES, type Meal} from '@wellness/core';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, Chips, Row, Sheet, Text} from '#/components';
import {DayRow, WeekdayNames} from '#/components/DayRow';
import {useMealTypeLabel, useUsualMealType} from '#/hooks/fasting';
import {showToast} from '#/hooks/feedback';
import {useFormats} from '#/hooks/language';
import {movePlate, removePlate} from '#/hooks/meals';
import {useQuickLog} from '#/hooks/quickMeals';
import {useToday} from '#/hooks/today';

interface Props {
  name: string;
  plate: Meal[];
  onEdit: () => void;
  onClose: () => void;
}

/** Offers the week around the meal. Its form has the whole calendar. */
function MoveChoice({plate, onClose}: Pick<Props, 'plate' | 'onClose'>) {
  const {t} = useTranslation('mealList');
  const formats = useFormats();
  const today = useToday();
  const from = plate[0]!;
  const [day, setDay] = useState(from.date);
  const [mealType, setMealType] = useState(from.mealType);
  const labelOf = useMealTypeLabel(day);
  const [last = today] = [addDays(from.date, 3), today].sort();
  const week = dayRange(addDays(last, -6), last);

  async function move() {
    onClose();
    const place = {meal: labelOf(mealType), day: formats.day(day)};
    if (await movePlate(plate, day, mealType)) showToast(t('move.done', place));
  }

  return (
    <>
      <View className="-mx-3 rounded-card bg-page px-0.5 py-2">
        <WeekdayNames week={week} />
        <DayRow days={week} day={day} today={today} onOpen={setDay} />
      </View>
      <Chips
        label={t('move.meal')}
        options={MEAL_TYPES.map(value => ({value, label: labelOf(value)}))}
        value={mealType}
        onChange={setMealType}
      />
      <Button
        label={t('move.confirm')}
        disabled={day === from.date && mealType === from.mealType}
        onPress={move}
      />
    </>
  );
}

/** What can be done with a food or a plate as a whole. */
export function PlateSheet({name, plate, onEdit, onClose}: Props) {
  const {t} = useTranslation(['mealList', 'common']);
  const [moving, setMoving] = useState(false);
  const today = useToday();
  const log = useQuickLog(today);
  const usualType = useUsualMealType(today);
  const {date, mealType: eatenAs} = plate[0]!;
  const mealType = date === today && eatenAs !== 'snack' ? usualType : eatenAs;
  const eatenLabel = useMealTypeLabel(date)(eatenAs);
  const againLabel = useMealTypeLabel(today)(mealType);
  const closingFor = (act: () => unknown) => () => {
    onClose();
    act();
  };
  return (
    <Sheet open title={moving ? t('move.title') : eatenLabel} onClose={onClose}>
      <Text tone="quiet" numberOfLines={2} className="-mt-3">
        {name}
      </Text>
      {moving ? (
        <MoveChoice plate={plate} onClose={onClose} />
      ) : (
        <View>
          <Row
            icon={PencilLine}
            label={t('plate.edit')}
            onPress={closingFor(onEdit)}
          />
          <Row
            icon={Repeat}
            label={t('plate.repeat')}
            onPress={closingFor(() => log({servings: plate, mealType}))}>
            <Text variant="label" tone="quiet">
              {againLabel}
            </Text>
          </Row>
          <Row
            icon={CalendarClock}
            label={t('plate.move')}
            onPress={() => setMoving(true)}
          />
          <Row
            icon={Trash}
            tone="danger"
            label={t('common:delete')}
            onPress={closingFor(() => removePlate(name, plate))}
          />
        </View>
      )}
    </Sheet>
  );
}
