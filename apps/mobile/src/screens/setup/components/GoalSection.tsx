import {GOALS, lossConcern, type ProfileFacts} from '@wellness/core';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Choices, Notice} from '#/components';
import {useToday} from '#/hooks/today';
import {
  profileFormSchema,
  type SectionProps,
} from '#/screens/target/profileForm';
import {LossCareDialog} from '#/screens/target/LossCareDialog';
import {Section} from './Section';

const bodySchema = profileFormSchema.pick({
  birthDate: true,
  heightCm: true,
  weightKg: true,
});

export function GoalSection({form: {control, setValue}}: SectionProps) {
  const {t} = useTranslation('setup');
  const today = useToday();
  const typed = useWatch({control});
  const [asking, setAsking] = useState(false);
  const body = bodySchema.safeParse(typed).data;
  const concern = body ? lossConcern(body, today) : null;
  const needsAdvice = concern !== null && typed.lossAdvisedFor !== concern;

  function choose(goal: ProfileFacts['goal']) {
    setAsking(false);
    setValue('goal', goal, {shouldDirty: true});
    setValue('lossAdvisedFor', goal === 'lose' ? concern : null, {
      shouldDirty: true,
    });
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
        onChange={goal =>
          goal === 'lose' && needsAdvice ? setAsking(true) : choose(goal)
        }
      />
      {typed.goal === 'lose' && typed.sex === 'female' && (
        <Notice message={t('care.pregnancy')} />
      )}
      {asking && concern && (
        <LossCareDialog
          concern={concern}
          onAnswer={advised => choose(advised ? 'lose' : 'maintain')}
        />
      )}
    </Section>
  );
}
