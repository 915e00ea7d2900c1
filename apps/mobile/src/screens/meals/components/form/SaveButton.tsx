import {StackActions, useNavigation} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, LeaveGuard} from '#/components';
import {uncoverScreen} from '#/components/uncover';
import type {Routes} from '#/navigation/routes';

const MEAL_FLOW: string[] = [
  'PhotoMeal',
  'FoodSearch',
  'NewMeal',
  'EditMeal',
] satisfies (keyof Routes)[];

const depthOfFlow = (state?: {routes: {name: string}[]}) =>
  state!.routes.filter(({name}) => MEAL_FLOW.includes(name)).length;

interface Props {
  /** Resolves to whether the meal was stored. If not, the form stays as it is. */
  onSave: () => Promise<boolean>;
  unsaved: boolean;
  /** Named on the button, once the meal is complete. */
  kcal?: number;
}

/** Saves once, then returns to where the meal was begun. Its state is its own, so the form does not render again. */
export function SaveButton({onSave, unsaved, kcal}: Props) {
  const {t} = useTranslation('meals');
  const navigation = useNavigation();
  const taken = useRef(false);
  const cover = useRef(() => {});
  const [saved, setSaved] = useState(false);

  useEffect(() => {
    if (!saved) return;
    navigation.dispatch(state => StackActions.pop(depthOfFlow(state)));
    return cover.current;
  }, [saved, navigation]);

  async function saveOnce() {
    if (taken.current) return;
    taken.current = true;
    cover.current = uncoverScreen(depthOfFlow(navigation.getState()));
    taken.current = await onSave();
    if (!taken.current) cover.current();
    setSaved(taken.current);
  }

  return (
    <>
      <Button
        testID="save-meal"
        label={kcal === undefined ? t('form.save') : t('form.saveKcal', {kcal})}
        onPress={saveOnce}
      />
      <LeaveGuard unsaved={unsaved && !saved} />
    </>
  );
}
