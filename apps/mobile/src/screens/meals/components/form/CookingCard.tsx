import {useNavigation} from '@react-navigation/native';
import {
  cookingOffer,
  howCooked,
  pickedSpot,
  withCooking,
  type Cooking,
} from '@wellness/core';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {v4 as uuid} from 'uuid';
import {Card, Chips, Heading, Text} from '#/components';
import {useFoodHabits, useKitchen} from '#/hooks/foodHabits';
import {useFormats} from '#/hooks/language';
import {useOwnFoods} from '#/hooks/ownFoods';
import {handOver} from '../../handOver';
import {TextButton} from './TextButton';
import type {PlateEntry} from './usePlate';

/** Opens our recipe for the user to change. Once they save it, theirs takes this food's place. */
function MakeItMine({entry: {item, swap}}: {entry: PlateEntry}) {
  const {t} = useTranslation('meals');
  const navigation = useNavigation();
  const habits = useFoodHabits();
  const [recipeId, setRecipeId] = useState<string>();
  const made = useOwnFoods().find(({id}) => id === recipeId);
  useEffect(() => {
    if (!made) return;
    setRecipeId(undefined);
    swap(pickedSpot(made, habits));
  }, [made, swap, habits]);

  const fromFoodId = item.foodId!;
  if (!habits.catalogue?.entry(fromFoodId)?.recipe) return null;
  function openRecipe() {
    const draftId = handOver({cooked: howCooked(item)});
    const params = {recipeId: uuid(), fromFoodId, draftId};
    setRecipeId(params.recipeId);
    navigation.navigate('Recipe', params);
  }
  return <TextButton label={t('cooking.makeMine')} onPress={openRecipe} />;
}

export function CookingCard({entry}: {entry: PlateEntry}) {
  const {t} = useTranslation('meals');
  const formats = useFormats();
  const kitchen = useKitchen();
  const offer = cookingOffer(entry.item, kitchen);
  if (!offer) return null;

  const {varies, usual, choices} = offer;
  const cooking = entry.item.cooking ?? usual;
  const isDrink = typeof usual === 'number';
  const title = t(isDrink ? 'cooking.sugar' : 'cooking.title');
  const chosen = choices.find(choice => choice.cooking === cooking);
  // A typed line may name more spoons than are on offer.
  const values = [
    ...choices.map(choice => choice.cooking),
    ...(chosen ? [] : [cooking]),
  ];
  function labelOf(value: Cooking) {
    if (typeof value === 'number')
      return value === 0 ? t('cooking.noSugar') : formats.number(value, 1);
    return value === 'usual'
      ? t('cooking.usual')
      : t(`cooking.${value}.${varies}`);
  }
  return (
    <Card testID="cooking">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-2">
        <Heading>{title}</Heading>
        <MakeItMine entry={entry} />
      </View>
      <Chips
        label={title}
        options={values.map(value => ({value, label: labelOf(value)}))}
        value={cooking}
        onChange={next => entry.edit(item => withCooking(item, next, kitchen))}
      />
      {chosen && (
        <Text variant="label" tone="quiet">
          {chosen.ingredients}
        </Text>
      )}
    </Card>
  );
}
