import {useEffect, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Bar, Button, Screen} from '#/components';
import {finishSetup} from '#/hooks/account';
import {useAndroidBack} from '#/hooks/androidBack';
import {useStoredDraft} from '#/hooks/drafts';
import {useFormats} from '#/hooks/language';
import {useToday} from '#/hooks/today';
import {useBodyUnits} from '#/hooks/weight';
import {SignOutDialog} from '#/screens/profile/SignOutDialog';
import {weightAsTyped} from '#/screens/target/BodyFields';
import {TargetExplanation} from '#/screens/target/TargetExplanation';
import {QuestionDialog} from '#/screens/target/Question';
import {useCareQuestions} from '#/screens/target/useCareQuestions';
import {AboutSection} from './components/AboutSection';
import {ActivitySection} from './components/ActivitySection';
import {BodySection} from './components/BodySection';
import {GoalSection} from './components/GoalSection';
import {HabitsSection} from './components/HabitsSection';
import {
  bodyFormSchema,
  profileFormSchema,
  takeCareAnswer,
  typedProfile,
  unitsOf,
  useProfileForm,
  type TypedProfile,
} from './profileForm';

const STEPS = [
  {Questions: AboutSection, fields: ['sex', 'birthDate']},
  {Questions: BodySection, fields: ['heightCm', 'weightKg']},
  {Questions: ActivitySection, fields: ['activity']},
  {Questions: GoalSection, fields: ['goal']},
] as const;

const measuresSchema = bodyFormSchema.pick({heightCm: true, weightKg: true});

const useSetupDraft = () =>
  useStoredDraft<{stepIndex: number; typed: TypedProfile}>('setup');

/** The first release kept a height and a weight as bare text, always metric. */
function upgraded({heightCm, weightKg, ...rest}: TypedProfile): TypedProfile {
  return {
    ...rest,
    heightCm:
      typeof heightCm === 'string' ? {unit: 'cm', text: heightCm} : heightCm,
    weightKg:
      typeof weightKg === 'string' ? {unit: 'kg', text: weightKg} : weightKg,
  };
}

function SetupSteps({draft}: {draft: ReturnType<typeof useSetupDraft>}) {
  const {t} = useTranslation(['setup', 'target', 'common']);
  const today = useToday();
  const formats = useFormats();
  const form = useProfileForm({
    ...typedProfile(useBodyUnits(), formats.editable),
    ...(draft.restored && upgraded(draft.restored.typed)),
  });
  const typed = useWatch({control: form.control}) as TypedProfile;
  const [stepIndex, setStepIndex] = useState(
    Math.min(STEPS.length, draft.restored?.stepIndex ?? 0),
  );
  const [refusals, setRefusals] = useState(0);
  const [leaving, setLeaving] = useState(false);
  const {question, checkWeight, checkCare} = useCareQuestions();
  const step = STEPS[stepIndex];
  const body = bodyFormSchema.safeParse(typed).data;
  const units = unitsOf(form.getValues());

  function goTo(index: number) {
    setRefusals(0);
    setStepIndex(index);
  }

  /** False when the user went back to the form from a question about this step's answers. */
  async function isConfirmed() {
    if (step?.Questions === BodySection) {
      const measures = {...measuresSchema.parse(typed), ...units, date: today};
      const weight = await checkWeight(measures, []);
      if (weight && weight.weightUnit !== units.weightUnit)
        form.setValue(
          'weightKg',
          weightAsTyped(weight.weightKg, weight.weightUnit, formats.editable),
        );
      return weight !== null;
    }
    if (step?.Questions !== GoalSection || !body) return true;
    const care = await checkCare(body);
    if (care) takeCareAnswer(form, care);
    return care !== null;
  }

  async function advance() {
    if (!step && !body) goTo(0);
    else if (!(await form.trigger(step?.fields))) setRefusals(refusals + 1);
    else if (step) {
      if (await isConfirmed()) goTo(stepIndex + 1);
    } else if (await finishSetup({...profileFormSchema.parse(typed), ...units}))
      draft.discard();
  }

  useEffect(() => draft.keep({stepIndex, typed}), [draft, stepIndex, typed]);
  useEffect(() => {
    if (refusals > 0) void form.trigger(step?.fields);
  }, [refusals, form, step, typed]);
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
      failedSaves={refusals}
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
        body && (
          <TargetExplanation body={body} day={today}>
            <HabitsSection form={form} />
          </TargetExplanation>
        )
      )}
      <QuestionDialog question={question} />
      {leaving && <SignOutDialog onClose={() => setLeaving(false)} />}
    </Screen>
  );
}

export function SetupScreen() {
  const draft = useSetupDraft();
  return draft.restored !== undefined && <SetupSteps draft={draft} />;
}
