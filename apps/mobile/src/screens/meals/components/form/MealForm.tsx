import {totalNutrients, type Day, type Meal} from '@wellness/core';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, Screen, useLook} from '#/components';
import {savePlate} from '#/hooks/meals';
import {FavouriteButton} from '../../FavouriteButton';
import type {FormStart} from '../../handOver';
import {FoodFinder} from '../FoodFinder';
import {MarkedPhoto} from '../photo/MarkedPhoto';
import {FoodCards} from './FoodCards';
import {FoodPage} from './FoodPage';
import {WithInnerPage} from './WithInnerPage';
import {PlateCard, type Analysed} from './PlateCard';
import {SaveButton} from './SaveButton';
import {DayButton, MealTypeChips} from './SlotChoices';
import {TextButton} from './TextButton';
import {useMealSlot} from './useMealSlot';
import {startingSpots, usePlate, type PlateStart} from './usePlate';

interface Props {
  title: string;
  /** Without one, the meal goes to whichever day is today. */
  day?: Day;
  start: PlateStart;
  analysed?: Analysed;
  /** The saved meals that are being edited. */
  opened?: readonly Meal[];
}

/** The one form that a photo, a typed meal, a search result, a manual entry and an edit all open in. */
export function MealForm({title, day, start, analysed, opened = []}: Props) {
  const {t} = useTranslation('meals');
  const plate = usePlate(start);
  const slot = useMealSlot(day, opened[0]?.mealType);
  const {textScale} = useLook();
  const [openPlace, setOpenPlace] = useState<number>();
  /** The place that the search will fill. One past the last adds a food. */
  const [soughtPlace, setSoughtPlace] = useState<number>();
  const [refusals, setRefusals] = useState(0);
  const {rows, entries} = plate;
  const insist = refusals > 0;

  const hasRows = analysed || rows.length > 1 || rows[0]!.doubt;

  function finderFor(place: number) {
    const replaced = rows[place];
    const take = (picked: FormStart) => {
      const found = startingSpots(picked, plate.habits);
      replaced?.swap(found[0]!);
      plate.add(...found.slice(replaced ? 1 : 0));
      setSoughtPlace(undefined);
      setRefusals(0);
      // Only a food that is to be entered by hand needs its own page now.
      setOpenPlace(picked.name === undefined ? undefined : place);
    };
    return (
      <FoodFinder
        title={t(replaced ? 'plate.replace' : 'plate.add')}
        initialText={replaced?.doubt === 'unknown' ? replaced.item.name : ''}
        onPick={take}
      />
    );
  }

  const seeking = soughtPlace !== undefined;
  const page = seeking
    ? finderFor(soughtPlace)
    : hasRows &&
      openPlace !== undefined && (
        <FoodPage
          entry={rows[openPlace]!}
          insist={insist}
          onSearch={() => setSoughtPlace(openPlace)}
          onDone={() => setOpenPlace(undefined)}
        />
      );
  const closePage = () => (seeking ? setSoughtPlace : setOpenPlace)(undefined);

  async function save() {
    const foods = plate.foodsToSave();
    if (foods) return savePlate({...slot, foods, opened});
    setRefusals(refusals + 1);
    return false;
  }

  const servings = entries.flatMap(entry => entry.serving ?? []);
  const complete = servings.length > 0 && servings.length === entries.length;
  const {kcal} = totalNutrients(servings);
  const only = rows.length === 1 ? entries[0] : undefined;
  const isBlank = only?.item.name === '' && only.problems.kcal === 'required';
  const lastLine = (
    <View className="min-h-11 flex-row items-center justify-between gap-2">
      <TextButton
        testID="add-food"
        icon={Plus}
        label={t('plate.add')}
        onPress={() => setSoughtPlace(isBlank ? 0 : rows.length)}
      />
      {complete && <FavouriteButton servings={servings} />}
    </View>
  );
  const unsaved = plate.changed || slot.changed || !!analysed;
  // Large text needs the room that the meal types would take from the form.
  const typesInFooter = textScale <= 1.15;
  return (
    <WithInnerPage page={page} onBack={closePage} unsaved={unsaved}>
      <Screen
        title={title}
        headerEnd={<DayButton slot={slot} />}
        failedSaves={refusals}
        footer={
          <>
            {typesInFooter && <MealTypeChips slot={slot} onPage />}
            <SaveButton
              kcal={complete ? kcal : undefined}
              onSave={save}
              unsaved={!page && unsaved}
            />
          </>
        }>
        {analysed && <MarkedPhoto photo={analysed.photo} plate={plate} />}
        {hasRows && (
          <PlateCard
            plate={plate}
            kcal={kcal}
            analysed={analysed}
            insist={insist && !only}
            onOpen={setOpenPlace}
            onSearch={setSoughtPlace}>
            {lastLine}
          </PlateCard>
        )}
        {only && !page && (
          <FoodCards entry={only} insist={insist}>
            {!hasRows && only.item.per100g && (
              <View className="absolute end-4 top-3.5">
                <TextButton
                  label={t('plate.change')}
                  onPress={() => setSoughtPlace(0)}
                />
              </View>
            )}
          </FoodCards>
        )}
        {!hasRows && <Card className="py-1">{lastLine}</Card>}
        {!typesInFooter && (
          <Card>
            <MealTypeChips slot={slot} />
          </Card>
        )}
      </Screen>
    </WithInnerPage>
  );
}
