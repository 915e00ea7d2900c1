import {zodResolver} from '@hookform/resolvers/zod';
import {
  macroTargetsOn,
  PROFILE_RANGES,
  proteinRange,
  typedNumber,
  wholeWithin,
} from '@wellness/core';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {Button, FormField, Text} from '#/components';
import {useFormats} from '#/hooks/language';
import {saveProfile, useProfile} from '#/hooks/profile';
import {useToday} from '#/hooks/today';
import {FormSheet} from '../Question';
import {useCareQuestions} from '../useCareQuestions';

export type OwnFigure = 'ownKcal' | 'ownProteinG';

interface Props {
  figure: OwnFigure;
  onClose: () => void;
}

export function OwnFigureSheet({figure, onClose}: Props) {
  const {t} = useTranslation(['target', 'common']);
  const today = useToday();
  const profile = useProfile(today);
  const {question, checkCare} = useCareQuestions();
  const [now, range] =
    figure === 'ownKcal'
      ? [profile.calorieTarget, PROFILE_RANGES.ownKcal]
      : [
          macroTargetsOn(profile, today).proteinG,
          proteinRange(profile.calorieTarget),
        ];
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(z.object({amount: typedNumber(wholeWithin(range))})),
    defaultValues: {amount: useFormats().editable(now)},
  });

  const submit = handleSubmit(async ({amount}) => {
    const changes = {[figure]: amount};
    const care =
      figure === 'ownKcal' ? await checkCare({...profile, ...changes}) : {};
    if (care && (await saveProfile({...changes, ...care}))) onClose();
  });

  return (
    <FormSheet
      question={question}
      title={t(`own.${figure}.title`)}
      onClose={onClose}>
      <Text variant="label" tone="quiet">
        {t(`own.${figure}.about`, {...range})}
      </Text>
      <FormField
        control={control}
        name="amount"
        label={t(`own.${figure}.field`)}
        range={range}
        autoFocus
        onSubmitEditing={() => submit()}
      />
      <Button label={t('common:save')} onPress={submit} />
    </FormSheet>
  );
}
