import {
  checkItem,
  checkLabel,
  EMPTY_LABEL,
  labelItem,
  MEAL_RANGES,
  NUTRIENTS,
  type Day,
  type TypedAmount,
} from '@wellness/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Card,
  ErrorText,
  Field,
  Screen,
  Text,
  useRuleMessage,
} from '#/components';
import {savePlate} from '#/hooks/meals';
import type {MealPhoto} from '#/lib/photo/contract';
import {AmountControl} from '../form/AmountControl';
import {LabelFields} from '../form/LabelFields';
import {SaveButton} from '../form/SaveButton';
import {DayButton, MealTypeChips} from '../form/SlotChoices';
import {TextButton} from '../form/TextButton';
import {useMealSlot} from '../form/useMealSlot';
import {LabelPhoto} from './LabelPhoto';
import {WhatWasSent} from './WhatWasSent';

interface Props {
  photo: MealPhoto;
  day?: Day;
  onRetake: () => void;
}

export function LabelStep({photo, day, onRetake}: Props) {
  const {t} = useTranslation('meals');
  const slot = useMealSlot(day);
  const [name, setName] = useState('');
  const [typed, setTyped] = useState(EMPTY_LABEL);
  const [chosen, setChosen] = useState<TypedAmount>();
  const [refusals, setRefusals] = useState(0);
  const insist = refusals > 0;
  const item = labelItem(name, typed, chosen);
  const checked = checkItem(item);
  const serving = checkLabel(typed).label && checked.serving;
  const nameError = useRuleMessage(insist ? checked.problems.name : undefined);

  async function save() {
    if (serving) return savePlate({...slot, foods: [{serving}], opened: []});
    setRefusals(refusals + 1);
    return false;
  }

  return (
    <Screen
      title={t('label.title')}
      headerEnd={<DayButton slot={slot} />}
      pinned={<LabelPhoto photo={photo} />}
      failedSaves={refusals}
      footer={
        <SaveButton
          kcal={serving?.kcal}
          onSave={save}
          unsaved={typed !== EMPTY_LABEL || name !== ''}
        />
      }>
      <Card main>
        <Text role="status" variant="label" tone="quiet">
          {t('label.seen')}
        </Text>
        <LabelFields value={typed} onChange={setTyped} insist={insist} />
      </Card>
      <Card>
        <Field
          testID="meal-name"
          label={t('form.name')}
          placeholder={t('label.namePlaceholder')}
          value={name}
          onChangeText={setName}
          error={nameError}
        />
      </Card>
      <Card title={t('amount.title')}>
        <AmountControl
          portions={item.portions}
          value={item.amount}
          onChange={setChosen}
          insist={insist}
        />
        {NUTRIENTS.some(nutrient => checked.problems[nutrient]) && (
          <ErrorText>
            {t('label.tooMuch', {
              kcal: MEAL_RANGES.kcal.max,
              grams: MEAL_RANGES.macro.max,
            })}
          </ErrorText>
        )}
      </Card>
      <Card>
        <MealTypeChips slot={slot} />
        <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-5 pt-2">
          <TextButton label={t('ways.retake')} onPress={onRetake} />
          <WhatWasSent photo={photo} />
        </View>
      </Card>
    </Screen>
  );
}
