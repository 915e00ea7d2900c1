import {zodResolver} from '@hookform/resolvers/zod';
import {PROFILE_RANGES} from '@wellness/core';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {Button, Card, FormField, Screen} from '#/components';
import {showToast} from '#/hooks/feedback';
import {useFormats} from '#/hooks/language';
import {saveProfile, useProfile} from '#/hooks/profile';
import {useToday} from '#/hooks/today';
import {useLossCare} from './LossCareDialog';
import {TargetPreview} from './TargetPreview';
import {WeightHistory} from './components/WeightHistory';
import {profileFormSchema} from './profileForm';

const weightSchema = profileFormSchema.pick({weightKg: true});

export function WeightScreen() {
  const {t} = useTranslation(['target', 'common']);
  const profile = useProfile(useToday());
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(weightSchema),
    defaultValues: {weightKg: useFormats().editable(profile.weightKg)},
  });
  const {withCare, careDialog} = useLossCare(async facts => {
    Keyboard.dismiss();
    if (await saveProfile(facts, {weighIn: true})) showToast(t('weight.saved'));
  });
  return (
    <Screen title={t('weight.title')}>
      <Card main>
        <FormField
          control={control}
          name="weightKg"
          label={t('weight.today')}
          range={PROFILE_RANGES.weightKg}
        />
        <TargetPreview
          changes={weightSchema.safeParse(useWatch({control})).data}
        />
        <Button
          label={t('common:save')}
          onPress={handleSubmit(weight => withCare({...profile, ...weight}))}
        />
      </Card>
      <WeightHistory />
      {careDialog}
    </Screen>
  );
}
