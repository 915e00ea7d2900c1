import {
  adviceNeeded,
  backToMaintaining,
  confirmedAdvice,
  weightDoubt,
  type BodyUnits,
  type CareFacts,
  type ProfileChanges,
  type WeighIn,
} from '@wellness/core';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Weight from 'lucide-react-native/icons/weight';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {useFormats} from '#/hooks/language';
import {currentDay} from '#/hooks/today';
import {useBodyWords} from '#/hooks/weight';
import type {Question} from './Question';

type Answers<Answer> = [label: string, answer: Answer | null][];

/** What is asked before a save. Each resolves to null when it is dismissed, and then nothing is saved. */
export function useCareQuestions() {
  const {t} = useTranslation(['target', 'setup']);
  const formats = useFormats();
  const words = useBodyWords();
  const [question, setQuestion] = useState<Question | null>(null);

  function ask<Answer>({
    answers,
    ...wording
  }: Pick<Question, 'icon' | 'title' | 'message'> & {
    answers: Answers<Answer>;
  }) {
    Keyboard.dismiss();
    return new Promise<Answer | null>(resolve => {
      function close(answer: Answer | null) {
        resolve(answer);
        // A question that follows takes this dialog over: iOS cannot present one while another leaves.
        setTimeout(() => setQuestion(now => (now === asked ? null : now)));
      }
      const asked: Question = {
        ...wording,
        answers: answers.map(([label, answer]) => ({
          label,
          onPress: () => close(answer),
        })),
        dismiss: () => close(null),
      };
      setQuestion(asked);
    });
  }

  /** The weight to save and its unit. An unlikely one, or a sudden jump, is queried. */
  async function checkWeight(
    typed: WeighIn & BodyUnits & {heightCm: number},
    others: readonly WeighIn[],
  ) {
    const {weightKg, weightUnit, heightCm, heightUnit} = typed;
    const asTyped = {weightKg, weightUnit};
    const doubt = weightDoubt(typed, weightUnit, heightCm, others);
    if (!doubt) return asTyped;
    const {nearest, meant} = doubt;
    const weight = words.weight(weightKg, weightUnit);
    const answers: Answers<typeof asTyped> = [
      [t('doubt.change'), null],
      [t('doubt.keep', {weight}), asTyped],
    ];
    if (meant) {
      const weight = words.weight(meant.weightKg, meant.weightUnit);
      answers.unshift([t('doubt.meant', {weight}), meant]);
    }
    return ask({
      icon: Weight,
      title: t('doubt.title', {weight}),
      message: nearest
        ? t('doubt.jump', {
            weight: words.weight(nearest.weightKg, weightUnit),
            day: formats.day(nearest.date, 'withYear'),
          })
        : t('doubt.unlikely', {height: words.height(heightCm, heightUnit)}),
      answers,
    });
  }

  /** The changes that settle an aim to lose weight which needs advice: none, where it needs none. */
  async function checkCare(facts: CareFacts): Promise<ProfileChanges | null> {
    const today = currentDay();
    const concern = adviceNeeded(facts, today);
    if (!concern) return {};
    return ask<ProfileChanges>({
      icon: HeartHandshake,
      title: t('setup:care.title'),
      message: t(`setup:care.${concern}`),
      answers: [
        [t('setup:care.maintain'), backToMaintaining(facts, today)],
        [t('setup:care.advised'), confirmedAdvice(facts, today)],
      ],
    });
  }

  return {question, checkWeight, checkCare};
}
