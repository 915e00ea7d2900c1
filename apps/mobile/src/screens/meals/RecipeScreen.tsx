import {
  recipeOfDish,
  reopenedRecipe,
  emptyRecipe,
  type CookedAs,
} from '@wellness/core';
import {useTranslation} from 'react-i18next';
import {Loading, Screen} from '#/components';
import {useCatalogue} from '#/hooks/catalogue';
import {useFormats, useLocale} from '#/hooks/language';
import {useOpenedFood, useOwnFoods} from '#/hooks/ownFoods';
import type {ScreenProps} from '#/navigation/routes';
import {RecipeForm} from './components/own/RecipeForm';
import {handedOver} from './handOver';

type Params = {recipeId?: string; fromFoodId?: string; draftId?: string};

/** A `recipeId` that is not yet known becomes the new recipe's. */
export function RecipeScreen({route}: ScreenProps<Params | undefined>) {
  const {recipeId, fromFoodId, draftId} = route.params ?? {};
  const {t} = useTranslation('foods');
  const catalogue = useCatalogue();
  const ownFoods = useOwnFoods();
  const locale = useLocale();
  const {editable} = useFormats();
  const {id, editing} = useOpenedFood(recipeId);
  const title = t(editing ? 'own.editRecipe' : 'own.newRecipe');
  if (!catalogue) {
    return (
      <Screen title={title}>
        <Loading />
      </Screen>
    );
  }

  const given = handedOver(draftId);
  const ourRecipe = (foodId: string | null | undefined, cooked?: CookedAs) => {
    const draft =
      foodId && recipeOfDish(foodId, catalogue, locale, editable, cooked);
    return draft
      ? {...draft, name: t('recipe.myVersion', {name: draft.name})}
      : undefined;
  };
  const foodOf = (foodId: string) =>
    catalogue.food(foodId, locale) ?? ownFoods.find(food => food.id === foodId);
  return (
    <RecipeForm
      title={title}
      id={id}
      editing={editing}
      ourRecipe={ourRecipe}
      start={() =>
        (editing && reopenedRecipe(editing, foodOf, editable)) ??
        ourRecipe(fromFoodId, given.cooked) ??
        emptyRecipe(given.name)
      }
    />
  );
}
