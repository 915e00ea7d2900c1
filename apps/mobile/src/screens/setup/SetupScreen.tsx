import {useEffect, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Bar, Button, Screen} from '#/components';
import {useAndroidBack} from '#/hooks/androidBack';
import {useStoredDraft} from '#/hooks/drafts';
import {useFormats} from '#/hooks/language';
import {saveProfile} from '#/hooks/profile';
import {useToday} from '#/hooks/today';
import {SignOutDialog} from '#/screens/profile/SignOutDialog';
import {AboutSection} from './components/AboutSection';
import {ActivitySection} from './components/ActivitySection';
import {BodySection} from './components/BodySection';
import {GoalSection} from './components/GoalSection';
import {HabitsSection} from './components/HabitsSection';
import {useLossCare} from '#/screens/target/LossCareDialog';
import {TargetExplanation} from '#/screens/target/TargetExplanation';
import {
  profileFormSchema,
  typedProfile,
  useProfileForm,
  type TypedProfile,
} from '#/screens/target/profileForm';

const STEPS = [
  {Questions: AboutSection, fields: ['sex', 'birthDate']},
  {Questions: BodySection, fields: ['heightCm', 'weightKg']},
  {Questions: ActivitySection, fields: ['activity']},
  {Questions: GoalSection, fields: ['goal']},
  {Questions: HabitsSection, fields: ['waterGoalMl', 'cupMl', 'stepGoal']},
] as const;

const useSetupDraft = () =>
  useStoredDraft<{stepIndex: number; typed: TypedProfile}>('setup');

function SetupSteps({draft}: {draft: ReturnType<typeof useSetupDraft>}) {
  const {t} = useTranslation(['setup', 'target', 'common']);
  const today = useToday();
  const formats = useFormats();
  const form = useProfileForm(
    draft.restored?.typed ?? typedProfile({}, formats.editable),
  );
  const typed = useWatch({control: form.control}) as TypedProfile;
  const [stepIndex, setStepIndex] = useState(draft.restored?.stepIndex ?? 0);
  const [correcting, setCorrecting] = useState(false);
  const [leaving, setLeaving] = useState(false);
  const step = STEPS[stepIndex];
  const facts = profileFormSchema.safeParse(typed).data;

  function goTo(index: number) {
    setCorrecting(false);
    setStepIndex(index);
  }

  const {withCare, careDialog} = useLossCare(({goal, lossAdvisedFor}) => {
    form.setValue('goal', goal);
    form.setValue('lossAdvisedFor', lossAdvisedFor);
    goTo(STEPS.length);
  });

  async function advance() {
    if (step && !(await form.trigger(step.fields, {shouldFocus: true})))
      setCorrecting(true);
    else if (stepIndex < STEPS.length - 1) goTo(stepIndex + 1);
    else if (!facts) goTo(0);
    else if (step) withCare(facts);
    else if (await saveProfile(facts)) draft.discard();
  }

  useEffect(() => draft.keep({stepIndex, typed}), [draft, stepIndex, typed]);
  useEffect(() => {
    if (correcting) void form.trigger(step?.fields);
  }, [correcting, form, step, typed]);
  const stepBack = stepIndex > 0 ? () => goTo(stepIndex - 1) : null;
  useAndroidBack(stepBack);

  return (
    <Screen
      key={stepIndex}
      title={
        step
          ? t('step', {step: stepIndex + 1, total: STEPS.length})
          : t('target:title')
      }
      onBack={stepBack ?? (() => setLeaving(true))}
      footer={
        <Button
          label={step ? t('common:continue') : t('start')}
          onPress={advance}
        />
      }>
      {step ? (
        <>
          <View className="rounded-full bg-card p-1">
            <Bar share={(stepIndex + 1) / (STEPS.length + 1)} tone="olive" />
          </View>
          <step.Questions form={form} />
        </>
      ) : (
        facts && <TargetExplanation body={facts} day={today} />
      )}
      {careDialog}
      {leaving && <SignOutDialog onClose={() => setLeaving(false)} />}
    </Screen>
  );
}

export function SetupScreen() {
  const draft = useSetupDraft();
  return draft.restored !== undefined && <SetupSteps draft={draft} />;
}
