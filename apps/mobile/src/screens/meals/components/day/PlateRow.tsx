import {useNavigation} from '@react-navigation/native';
import {totalNutrients, type Meal} from '@wellness/core';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton, SwipeToDelete, Text, Touchable} from '#/components';
import {useFormats} from '#/hooks/language';
import {removePlate} from '#/hooks/meals';
import {FavouriteButton} from '../../FavouriteButton';
import {usePortionWords} from '../../usePortionWords';
import {FoodLine} from '../FoodLine';
import {RowDetails} from '../RowDetails';
import {PlateSheet} from './PlateSheet';

/** One food opens its form. Several open to a row each. */
export function PlateRow({plate}: {plate: Meal[]}) {
  const {t} = useTranslation(['mealList', 'common']);
  const navigation = useNavigation();
  const formats = useFormats();
  const portionOf = usePortionWords();
  const [open, setOpen] = useState(false);
  const [asking, setAsking] = useState(false);
  const first = plate[0]!;
  const plateId = plate.length > 1 && first.plateId;
  const name = plateId
    ? formats.list(plate.map(meal => meal.name))
    : first.name;
  const editFood = ({date, id}: Meal) =>
    navigation.navigate('EditMeal', {day: date, mealId: id});
  const edit = () =>
    plateId
      ? navigation.navigate('EditMeal', {day: first.date, plateId})
      : editFood(first);

  return (
    <View>
      <SwipeToDelete onDelete={() => removePlate(name, plate)}>
        <View
          testID="meal-row"
          className="flex-row items-center bg-card pe-1.5">
          <Touchable
            {...(plateId
              ? {'aria-expanded': open, onPress: () => setOpen(!open)}
              : {accessibilityHint: t('editHint'), onPress: edit})}
            className="min-h-12 flex-1 justify-center py-2 ps-4">
            <Text weight="medium" numberOfLines={plateId ? 2 : undefined}>
              {name}
            </Text>
            <RowDetails
              open={plateId ? open : undefined}
              details={[
                ...(plateId
                  ? [t('plate.foods', {count: plate.length})]
                  : portionOf(first)),
                t('common:units.kcal', {value: totalNutrients(plate).kcal}),
              ]}
            />
          </Touchable>
          <FavouriteButton servings={plate} />
          <IconButton
            testID="meal-actions"
            variant="quiet"
            icon={Ellipsis}
            label={t('plate.actions', {name})}
            onPress={() => setAsking(true)}
          />
        </View>
      </SwipeToDelete>
      {plateId && open ? (
        <View className="mx-3 mb-2 rounded-control bg-page px-3">
          {plate.map(meal => (
            <SwipeToDelete
              key={meal.id}
              onDelete={() => removePlate(meal.name, [meal])}>
              <View className="bg-page">
                <FoodLine
                  testID="plate-food"
                  name={meal.name}
                  details={portionOf(meal)}
                  kcal={meal.kcal}
                  accessibilityHint={t('editHint')}
                  onPress={() => editFood(meal)}
                />
              </View>
            </SwipeToDelete>
          ))}
        </View>
      ) : null}
      {asking && (
        <PlateSheet
          name={name}
          plate={plate}
          onEdit={edit}
          onClose={() => setAsking(false)}
        />
      )}
    </View>
  );
}
