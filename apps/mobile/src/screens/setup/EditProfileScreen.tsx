import {changedFacts, weightHistory} from '@wellness/core';
import {useEffect, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button, LeaveGuard, Screen, Text} from '#/components';
import {useFormats} from '#/hooks/language';
import {saveProfile, useProfile, useProfileVersions} from '#/hooks/profile';
import {useToday} from '#/hooks/today';
import {useBodyUnits} from '#/hooks/weight';
import type {ScreenProps} from '#/navigation/routes';
import {TargetPreview} from '#/screens/target/TargetPreview';
import {QuestionDialog} from '#/screens/target/Question';
import {useCareQuestions} from '#/screens/target/useCareQuestions';
import {AboutSection} from './components/AboutSection';
import {ActivitySection} from './components/ActivitySection';
import {BodySection} from './components/BodySection';
import {GoalSection} from './components/GoalSection';
import {HabitsSection} from './components/HabitsSection';
import {
  profileFormSchema,
  typedProfile,
  unitsOf,
  useProfileForm,
} from './profileForm';

export function EditProfileScreen({
  route,
  navigation,
}: ScreenProps<{field?: 'stepGoal'} | undefined>) {
  const {t} = useTranslation(['target', 'common']);
  const opensOn = route.params?.field;
  const today = useToday();
  const profile = {...useProfile(today), ...useBodyUnits()};
  const weighIns = weightHistory(useProfileVersions());
  const {question, checkWeight, checkCare} = useCareQuestions();
  // Only what differs from this is saved, so an edit from another phone survives a form left open.
  const [shown] = useState({
    ...profile,
    gentleGoal: Boolean(profile.gentleGoal),
    adviceCoversLowWeight: Boolean(profile.adviceCoversLowWeight),
  });
  const form = useProfileForm(typedProfile(shown, useFormats().editable));
  const facts = profileFormSchema.safeParse(
    useWatch({control: form.control}),
  ).data;
  const [saved, setSaved] = useState(false);
  const {isDirty, submitCount} = form.formState;

  const submit = form.handleSubmit(async answers => {
    const typed = {...answers, ...unitsOf(form.getValues())};
    const edits = changedFacts(shown, typed);
    const weight = edits.weightKg
      ? await checkWeight({...typed, date: today}, weighIns)
      : {};
    if (!weight) return;
    const changes = {...edits, ...weight};
    const care = await checkCare({...profile, ...changes});
    if (care)
      setSaved(await saveProfile({...changedFacts(shown, changes), ...care}));
  });

  useEffect(() => {
    if (saved) navigation.goBack();
  }, [saved, navigation]);

  const habits = <HabitsSection form={form} opensOn={opensOn} />;
  return (
    <Screen
      title={t('edit.title')}
      failedSaves={submitCount}
      footer={
        <>
          <TargetPreview changes={facts && changedFacts(shown, facts)} />
          <Button label={t('common:save')} onPress={submit} />
        </>
      }>
      {opensOn && habits}
      <BodySection form={form} />
      <GoalSection form={form} saved={profile} />
      <ActivitySection form={form} />
      {!opensOn && habits}
      <AboutSection form={form} />
      <Text variant="label" tone="quiet" className="px-2">
        {t('edit.fromToday')}
      </Text>
      <QuestionDialog question={question} />
      <LeaveGuard unsaved={isDirty && !saved} />
    </Screen>
  );
}
