import {useEffect, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button, ErrorText, LeaveGuard, Screen, Text} from '#/components';
import {useFormats} from '#/hooks/language';
import {saveProfile, useProfile} from '#/hooks/profile';
import {useToday} from '#/hooks/today';
import type {ScreenProps} from '#/navigation/routes';
import {AboutSection} from './components/AboutSection';
import {ActivitySection} from './components/ActivitySection';
import {BodySection} from './components/BodySection';
import {GoalSection} from './components/GoalSection';
import {HabitsSection} from './components/HabitsSection';
import {useLossCare} from '#/screens/target/LossCareDialog';
import {TargetPreview} from '#/screens/target/TargetPreview';
import {
  profileFormSchema,
  typedProfile,
  useProfileForm,
} from '#/screens/target/profileForm';

export function EditProfileScreen({navigation}: ScreenProps) {
  const {t} = useTranslation(['target', 'common']);
  const form = useProfileForm(
    typedProfile(useProfile(useToday()), useFormats().editable),
  );
  const facts = profileFormSchema.safeParse(
    useWatch({control: form.control}),
  ).data;
  const [saved, setSaved] = useState(false);
  const {withCare, careDialog} = useLossCare(async checked =>
    setSaved(await saveProfile(checked)),
  );
  const {isDirty, isSubmitted} = form.formState;

  useEffect(() => {
    if (saved) navigation.goBack();
  }, [saved, navigation]);

  return (
    <Screen
      title={t('edit.title')}
      footer={
        <>
          <ErrorText>
            {isSubmitted && !facts ? t('edit.check') : null}
          </ErrorText>
          <TargetPreview changes={facts} />
          <Button
            label={t('common:save')}
            onPress={form.handleSubmit(withCare)}
          />
        </>
      }>
      <BodySection form={form} />
      <GoalSection form={form} />
      <ActivitySection form={form} />
      <HabitsSection form={form} />
      <AboutSection form={form} />
      <Text variant="label" tone="quiet" className="px-2">
        {t('edit.fromToday')}
      </Text>
      {careDialog}
      <LeaveGuard unsaved={isDirty && !saved} />
    </Screen>
  );
}
