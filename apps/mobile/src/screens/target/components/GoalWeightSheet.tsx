import {
  changedFacts,
  fromKg,
  goalWeightFault,
  lowestHealthyKg,
  toKg,
  type ProfileChanges,
} from '@wellness/core';
import {useTranslation} from 'react-i18next';
import {Button, ErrorText, Text} from '#/components';
import {saveProfile, useProfile} from '#/hooks/profile';
import {useToday} from '#/hooks/today';
import {useBodyUnits, useBodyWords} from '#/hooks/weight';
import {WeightField} from '../BodyFields';
import {FormSheet} from '../Question';
import {useCareQuestions} from '../useCareQuestions';
import {useTypedWeight} from './useTypedWeight';

export function GoalWeightSheet({onClose}: {onClose: () => void}) {
  const {t} = useTranslation(['target', 'common']);
  const words = useBodyWords();
  const units = useBodyUnits();
  const profile = useProfile(useToday());
  const {kg, unit, tried, markTried, field} = useTypedWeight(
    profile.goalWeightKg,
  );
  const {question, checkCare} = useCareQuestions();
  const fault = kg ? goalWeightFault(profile, kg) : null;
  const lowest =
    Math.ceil(10 * fromKg(lowestHealthyKg(profile.heightCm), unit)) / 10;

  async function saveAndClose(changes: ProfileChanges) {
    if (await saveProfile(changes)) onClose();
  }

  async function submit() {
    markTried();
    if (!kg || fault) return;
    const changes = {
      goalWeightKg: kg,
      ...changedFacts(units, {weightUnit: unit}),
    };
    const care = await checkCare({...profile, ...changes});
    if (care) await saveAndClose({...changes, ...care});
  }

  return (
    <FormSheet
      question={question}
      title={t('goalWeight.title')}
      onClose={onClose}>
      <Text variant="label" tone="quiet">
        {t('goalWeight.about')}
      </Text>
      <WeightField {...field} onSubmitEditing={submit} />
      {tried && fault && (
        <ErrorText>
          {t(`goalWeight.${fault}`, {
            lowest: words.weight(toKg(lowest, unit), unit),
            weight: words.weight(profile.weightKg, unit),
          })}
        </ErrorText>
      )}
      <Button label={t('common:save')} onPress={submit} />
      {profile.goalWeightKg ? (
        <Button
          variant="plain"
          label={t('goalWeight.remove')}
          onPress={() => saveAndClose({goalWeightKg: null})}
        />
      ) : null}
    </FormSheet>
  );
}
