import {
  MEAL_TYPES,
  type Day,
  type Meal,
  type PlateSpot,
  type ShowNumber,
} from '@wellness/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, Chips, ErrorText, LeaveGuard, Screen} from '#/components';
import {useMealTypeLabel, useUsualMealType} from '#/hooks/fasting';
import {savePlate} from '#/hooks/meals';
import type {MealPhoto} from '#/lib/photo/contract';
import {FavouriteButton} from '../../FavouriteButton';
import {OtherDayNote} from '../OtherDayNote';
import {AddItemButton} from './AddItemButton';
import {AmountCard} from './AmountCard';
import {FiguresCard} from './FiguresCard';
import {ItemFinder} from './ItemFinder';
import {NameCard} from './NameCard';
import {PlateCard} from './PlateCard';
import {SaveButton} from './SaveButton';
import {usePlate} from './usePlate';
import {WhichDishCard} from './WhichDishCard';

interface Props {
  title: string;
  day: Day;
  start: (show: ShowNumber) => PlateSpot[];
  photo?: MealPhoto;
  /** Asks which dish it is before showing any figures to save. */
  unsure?: boolean;
  editing?: Meal;
}

export function MealForm({title, day, start, photo, unsure, editing}: Props) {
  const {t} = useTranslation('meals');
  const plate = usePlate(start);
  const labelOf = useMealTypeLabel(day);
  const usualType = useUsualMealType(day);
  const [presetType] = useState(editing?.mealType ?? usualType);
  const [mealType, setMealType] = useState(presetType);
  const [searchingTo, setSearchingTo] = useState<'add' | 'swap'>();
  const [refused, setRefused] = useState(false);

  if (searchingTo) {
    return (
      <ItemFinder
        title={t(`search.${searchingTo}`, {ns: 'foods'})}
        onBack={() => setSearchingTo(undefined)}
        onFound={item => {
          plate[searchingTo](item);
          setSearchingTo(undefined);
          setRefused(false);
        }}
      />
    );
  }

  const {current, entries} = plate;
  const choice = {onSwap: plate.swap, onSearch: () => setSearchingTo('swap')};
  if (photo && unsure && !plate.changed) {
    return (
      <Screen key="question" title={title}>
        <WhichDishCard photo={photo} spot={current} {...choice} />
        <LeaveGuard unsaved />
      </Screen>
    );
  }

  const unfinished = entries.find(entry => !entry.serving);
  async function save() {
    if (!unfinished) {
      const opened = editing ? [editing] : [];
      const foods = entries.map((entry, place) => ({
        serving: entry.serving!,
        replaces: opened[place],
      }));
      return savePlate({foods, day, mealType, opened});
    }
    setRefused(true);
    plate.open(unfinished.place);
    return false;
  }

  const pictured =
    current.item.source === 'photo' || current.alternatives.length > 0;
  const editor = {entry: current, onEdit: plate.edit, insist: refused};
  return (
    <Screen
      title={title}
      headerEnd={
        current.serving && <FavouriteButton servings={[current.serving]} />
      }
      footer={
        <>
          <ErrorText>{refused && unfinished ? t('form.mend') : null}</ErrorText>
          <View className="flex-row flex-wrap gap-2.5">
            <AddItemButton onPress={() => setSearchingTo('add')} />
            <SaveButton
              onSave={save}
              unsaved={plate.changed || mealType !== presetType || !!photo}
            />
          </View>
        </>
      }>
      <OtherDayNote day={day} />
      {entries.length + plate.removed.length > 1 && <PlateCard plate={plate} />}
      <NameCard {...editor} {...choice} photo={pictured ? photo : undefined} />
      {current.item.measures.length > 0 && (
        <AmountCard
          item={current.item}
          onEdit={plate.edit}
          logged={!!editing}
        />
      )}
      <FiguresCard {...editor} />
      <Card>
        <Chips
          label={t('form.mealType')}
          options={MEAL_TYPES.map(value => ({value, label: labelOf(value)}))}
          value={mealType}
          onChange={setMealType}
        />
      </Card>
    </Screen>
  );
}
