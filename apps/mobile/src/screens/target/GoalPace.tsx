import {
  fromKg,
  monthlyChangeKg,
  roundTo,
  targetOn,
  toKg,
  type TargetFacts,
  type WeightUnit,
} from '@wellness/core';
import {useTranslation} from 'react-i18next';
import {Choices} from '#/components';
import {useToday} from '#/hooks/today';
import {useBodyWords} from '#/hooks/weight';

interface Props {
  facts: TargetFacts;
  unit: WeightUnit;
  onChange: (gentleGoal: boolean) => void;
}

/** The usual and the gentler way to lose or gain, with what each means in a day and in a month. */
export function GoalPace({facts, unit, onChange}: Props) {
  const {t} = useTranslation('target');
  const today = useToday();
  const words = useBodyWords();
  const options = (['usual', 'gentle'] as const).map(value => {
    const chosen = {...facts, gentleGoal: value === 'gentle'};
    const amount = roundTo(
      fromKg(monthlyChangeKg(chosen, today), unit),
      unit === 'kg' ? 1 : 0,
    );
    return {
      value,
      label: t(`pace.${value}`),
      detail: t(amount > 0 ? 'pace.effect' : 'pace.noEffect', {
        kcal: targetOn(chosen, today),
        amount: words.weight(toKg(amount, unit), unit),
      }),
    };
  });
  return (
    <Choices
      label={t('pace.title')}
      options={options}
      value={facts.gentleGoal ? 'gentle' : 'usual'}
      onChange={value => onChange(value === 'gentle')}
    />
  );
}
