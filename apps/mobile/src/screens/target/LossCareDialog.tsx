import {
  lossConcern,
  withLossCare,
  type LossConcern,
  type ProfileFacts,
} from '@wellness/core';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Dialog, Icon, Text} from '#/components';
import {currentDay} from '#/hooks/today';

interface Props {
  concern: LossConcern;
  onAnswer: (advised: boolean) => void;
}

export function LossCareDialog({concern, onAnswer}: Props) {
  const {t} = useTranslation('setup');
  return (
    <Dialog
      open
      title={t('care.title')}
      emblem={<Icon of={HeartHandshake} tone="olive" size={32} />}
      onClose={() => onAnswer(false)}>
      <Text tone="quiet">{t(`care.${concern}`)}</Text>
      <Button label={t('care.maintain')} onPress={() => onAnswer(false)} />
      <Button
        variant="plain"
        label={t('care.advised')}
        onPress={() => onAnswer(true)}
      />
    </Dialog>
  );
}

/** Passes facts on to `proceed`, asking first when a new weight or age makes "lose" a concern. */
export function useLossCare(proceed: (facts: ProfileFacts) => unknown) {
  const [careDialog, setCareDialog] = useState<ReactNode>(null);
  function withCare(facts: ProfileFacts) {
    const today = currentDay();
    const concern = lossConcern(facts, today);
    if (!concern || withLossCare(facts, today).goal === facts.goal)
      return proceed(facts);
    setCareDialog(
      <LossCareDialog
        concern={concern}
        onAnswer={advised => {
          setCareDialog(null);
          proceed(
            withLossCare(
              {...facts, lossAdvisedFor: advised ? concern : null},
              today,
            ),
          );
        }}
      />,
    );
  }
  return {withCare, careDialog};
}
