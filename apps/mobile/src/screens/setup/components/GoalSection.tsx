import {GOALS, type ProfileChanges, type ProfileFacts} from '@wellness/core';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Choices, Notice, Text} from '#/components';
import {GoalPace} from '#/screens/target/GoalPace';
import {QuestionDialog} from '#/screens/target/Question';
import {useCareQuestions} from '#/screens/target/useCareQuestions';
import {
  bodyFormSchema,
  takeCareAnswer,
  unitsOf,
  type SectionProps,
} from '../profileForm';
import {Section} from './Section';

interface Props extends SectionProps {
  /** The choices that this form does not hold. */
  saved?: ProfileChanges;
}

export function GoalSection({form, saved}: Props) {
  const {t} = useTranslation(['setup', 'target']);
  const typed = useWatch({control: form.control});
  const {question, checkCare} = useCareQuestions();
  const body = bodyFormSchema.safeParse(typed).data;

  async function choose(goal: ProfileFacts['goal']) {
    const care = body ? await checkCare({...body, goal}) : {};
    if (care) takeCareAnswer(form, {goal, ...care});
  }

  return (
    <Section name="goal">
      <Choices
        label={t('sections.goal.title')}
        options={GOALS.map(value => ({
          value,
          label: t(`goal.${value}.name`),
          detail: t(`goal.${value}.effect`),
        }))}
        value={typed.goal}
        onChange={choose}
      />
      {saved?.ownKcal ? (
        <Notice message={t('target:edit.ownHolds', {value: saved.ownKcal})} />
      ) : (
        body &&
        body.goal !== 'maintain' && (
          <>
            <Text weight="medium" className="pt-1">
              {t('target:pace.title')}
            </Text>
            <GoalPace
              facts={{...saved, ...body}}
              unit={unitsOf(form.getValues()).weightUnit}
              onChange={gentle =>
                form.setValue('gentleGoal', gentle, {shouldDirty: true})
              }
            />
          </>
        )
      )}
      {/* Setup says this on its next screen, beside the target. */}
      {saved && typed.goal === 'lose' && typed.sex === 'female' && (
        <Notice message={t('care.pregnancy')} />
      )}
      <QuestionDialog question={question} />
    </Section>
  );
}
