import {
  checkRecipe,
  draftIngredient,
  hasIngredients,
  MOST_FOODS,
  type OwnFood,
  type RecipeDraft,
} from '@wellness/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ErrorText} from '#/components';
import {showToast} from '#/hooks/feedback';
import type {FormStart} from '../../handOver';
import {FoodFinder} from '../FoodFinder';
import {WithInnerPage} from '../form/WithInnerPage';
import {AddRow, ListCard} from '../ListCard';
import {IngredientRow, UnknownIngredient} from './IngredientRow';
import {OwnFoodForm} from './OwnFoodForm';
import {RecipeSummary, YieldCard} from './YieldCard';

interface Props {
  title: string;
  id: string;
  editing?: OwnFood;
  start: () => RecipeDraft;
  ourRecipe: (foodId: string) => RecipeDraft | undefined;
}

interface Finding {
  goal: 'add' | 'startFrom';
  /** The words that were not understood, when those are being mended. */
  words?: string;
}

export function RecipeForm({start, ourRecipe, ...form}: Props) {
  const {t} = useTranslation('foods');
  const [opened] = useState(start);
  const [draft, setDraft] = useState(opened);
  const [unknown, setUnknown] = useState<string[]>([]);
  const [openPlace, setOpenPlace] = useState<number>();
  const [finding, setFinding] = useState<Finding>();
  const {name, unit, ingredients} = draft;
  const edit = (changes: Partial<RecipeDraft>) =>
    setDraft({...draft, ...changes});
  const without = (words?: string) => unknown.filter(each => each !== words);

  function take({goal, words}: Finding, found: FormStart) {
    const foods = (found.foods ?? []).filter(food => 'portions' in food);
    const [dish] = goal === 'startFrom' && foods.length === 1 ? foods : [];
    const ours = dish && ourRecipe(dish.id);
    if (dish && !ours) showToast(t('recipe.noneOfOurs', {name: dish.name}));
    edit(
      ours
        ? {...ours, name: name || ours.name}
        : {ingredients: [...ingredients, ...foods.map(draftIngredient)]},
    );
    const needsAmount = !ours && foods.length === 1 && !foods[0]!.amount;
    setOpenPlace(needsAmount ? ingredients.length : undefined);
    setUnknown([...without(words), ...(found.unknown ?? [])]);
    setFinding(undefined);
  }

  const finder = finding && (
    <FoodFinder
      purpose={finding.goal === 'add' ? 'recipe' : 'dish'}
      title={t(`recipe.${finding.goal}`)}
      initialText={finding.words}
      onPick={found => take(finding, found)}
    />
  );

  const checked = checkRecipe(draft);
  return (
    <WithInnerPage
      page={finder}
      onBack={() => setFinding(undefined)}
      unsaved={draft !== opened}>
      <OwnFoodForm
        {...form}
        naming={{name, unit}}
        onNaming={edit}
        figures={unknown.length === 0 ? checked.figures : null}
        changed={!finding && draft !== opened}
        summary={<RecipeSummary checked={checked} unit={unit} />}>
        {insist => (
          <>
            <ListCard title={t('recipe.found')}>
              {ingredients.map((ingredient, place) => (
                <IngredientRow
                  key={place}
                  ingredient={ingredient}
                  insist={insist}
                  open={place === openPlace}
                  onToggle={() =>
                    setOpenPlace(place === openPlace ? undefined : place)
                  }
                  onChange={amount =>
                    edit({
                      ingredients: ingredients.map(each =>
                        each === ingredient ? {...each, amount} : each,
                      ),
                    })
                  }
                  onRemove={() => {
                    setOpenPlace(undefined);
                    edit({
                      ingredients: ingredients.filter(
                        each => each !== ingredient,
                      ),
                    });
                  }}
                />
              ))}
              {unknown.map((words, place) => (
                <UnknownIngredient
                  key={place}
                  words={words}
                  insist={insist}
                  onFind={() => setFinding({goal: 'add', words})}
                  onRemove={() => setUnknown(without(words))}
                />
              ))}
              <>
                <ErrorText>
                  {insist && !hasIngredients(draft)
                    ? t('recipe.ingredientCount', {max: MOST_FOODS})
                    : null}
                </ErrorText>
                <AddRow
                  testID="add-ingredient"
                  label={t('recipe.add')}
                  onPress={() => setFinding({goal: 'add'})}
                />
              </>
              {ingredients.length === 0 && (
                <AddRow
                  label={t('recipe.startFrom')}
                  onPress={() => setFinding({goal: 'startFrom'})}
                />
              )}
            </ListCard>
            <YieldCard
              draft={draft}
              problems={checked.problems}
              insist={insist}
              onChange={edit}
            />
          </>
        )}
      </OwnFoodForm>
    </WithInnerPage>
  );
}
