import {StackActions, useNavigation} from '@react-navigation/native';
import {useLayoutEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, LeaveGuard} from '#/components';
import {savePlate} from '#/hooks/meals';
import type {Routes} from '#/navigation/routes';
import {handOver, type FinishedForm} from '../../handOver';

const MEAL_FLOW: string[] = [
  'PhotoMeal',
  'FoodSearch',
  'NewMeal',
  'EditMeal',
] satisfies (keyof Routes)[];

interface Props {
  /** Null while the form has a mistake. */
  finish: () => FinishedForm | null;
  onRefused: () => void;
  unsaved: boolean;
  /** Named on the button, once the meal is complete. */
  kcal?: number;
}

/** Returns at once to where the meal was begun. If the phone then cannot store it, the form comes back as it was. */
export function SaveButton({finish, onRefused, unsaved, kcal}: Props) {
  const {t} = useTranslation('meals');
  const navigation = useNavigation();
  const taken = useRef(false);
  const [leaving, setLeaving] = useState(false);

  useLayoutEffect(() => {
    if (!leaving) return;
    navigation.dispatch(({routes}) =>
      StackActions.pop(
        routes.length - routes.findIndex(({name}) => MEAL_FLOW.includes(name)),
      ),
    );
  }, [leaving, navigation]);

  async function saveOnce() {
    if (taken.current) return;
    const form = finish();
    if (!form) return onRefused();
    taken.current = true;
    setLeaving(true);
    if (!(await savePlate(form)))
      navigation.navigate('NewMeal', {draftId: handOver({unsaved: form})});
  }

  return (
    <>
      <Button
        testID="save-meal"
        label={kcal === undefined ? t('form.save') : t('form.saveKcal', {kcal})}
        onPress={saveOnce}
      />
      <LeaveGuard unsaved={unsaved && !leaving} />
    </>
  );
}
