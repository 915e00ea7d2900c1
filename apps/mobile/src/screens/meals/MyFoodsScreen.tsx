import {
  distinctFavourites,
  presentOwnFood,
  presetServing,
  totalNutrients,
} from '@wellness/core';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, Screen, Text} from '#/components';
import {useCatalogue} from '#/hooks/catalogue';
import {useRecords} from '#/hooks/diary';
import {useStars} from '#/hooks/favourites';
import {useFormats, useLocale} from '#/hooks/language';
import {useInLanguage} from '#/hooks/quickMeals';
import type {ScreenProps} from '#/navigation/routes';
import {FoodLine} from './components/FoodLine';
import {ListCard} from './components/ListCard';
import {NewFoodWays} from './components/own/NewFoodRow';
import {FavouriteButton} from './FavouriteButton';
import {usePortionWords} from './usePortionWords';

function Favourites() {
  const {t} = useTranslation('mealList');
  const formats = useFormats();
  const portionOf = usePortionWords();
  const inLanguage = useInLanguage();
  const favourites = distinctFavourites(useStars(), useCatalogue());
  return (
    <ListCard testID="favourites" title={t('quick.favourites')}>
      {favourites.length === 0 && (
        <Text variant="label" tone="quiet" className="pb-2.5 pt-1">
          {t('favourites.empty')}
        </Text>
      )}
      {favourites.map((servings, place) => (
        <View key={place} className="-me-2.5 flex-row items-center gap-1">
          <FoodLine
            name={formats.list(servings.map(each => inLanguage(each).name))}
            details={servings.length === 1 ? portionOf(servings[0]!) : []}
            kcal={totalNutrients(servings).kcal}
            className="flex-1"
          />
          <FavouriteButton servings={servings} />
        </View>
      ))}
    </ListCard>
  );
}

export function MyFoodsScreen({navigation}: ScreenProps) {
  const {t} = useTranslation('foods');
  const locale = useLocale();
  const portionOf = usePortionWords();
  const records = [...useRecords('ownFood')].sort((a, b) =>
    a.name.toLowerCase() < b.name.toLowerCase() ? -1 : 1,
  );
  return (
    <Screen title={t('own.title')}>
      <Card main>
        <NewFoodWays onChoose={way => navigation.navigate(way)} />
        {records.length === 0 && (
          <Text variant="label" tone="quiet">
            {t('own.empty')}
          </Text>
        )}
      </Card>
      {records.length > 0 && (
        <ListCard title={t('own.list')}>
          {records.map(record => {
            const {id, name, recipe} = record;
            const serving = presetServing(presentOwnFood(record, locale), []);
            return (
              <FoodLine
                key={id}
                testID="own-food"
                name={name}
                details={[
                  t(recipe ? 'origin.recipe' : 'origin.label'),
                  ...portionOf(serving),
                ]}
                kcal={serving.kcal}
                onPress={() =>
                  recipe
                    ? navigation.navigate('Recipe', {recipeId: id})
                    : navigation.navigate('OwnFood', {foodId: id})
                }
              />
            );
          })}
        </ListCard>
      )}
      <Favourites />
    </Screen>
  );
}
