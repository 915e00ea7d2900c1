import {adviceNeeded, hasOpenEndedAdvice} from '@wellness/core';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '#/components';
import {saveProfile, useProfile} from '#/hooks/profile';
import {useToday} from '#/hooks/today';
import {QuestionDialog} from './Question';
import {useCareQuestions} from './useCareQuestions';

/** Asks again when care has come to hold with no form open: after a birthday, or a weigh-in on another phone. */
export function CareNote() {
  const {t} = useTranslation('target');
  const today = useToday();
  const profile = useProfile(today);
  const {question, checkCare} = useCareQuestions();
  const concern = adviceNeeded(profile, today);
  const openEnded = hasOpenEndedAdvice(profile);

  useEffect(() => {
    if (openEnded) void saveProfile({adviceCoversLowWeight: false});
  }, [openEnded]);

  async function review() {
    const answer = await checkCare(profile);
    if (answer) await saveProfile(answer);
  }

  return (
    concern && (
      <Notice
        testID="care-note"
        icon={HeartHandshake}
        tone="olive"
        message={t(`careNote.${concern}`)}
        action={{label: t('careNote.review'), onPress: review}}>
        <QuestionDialog question={question} />
      </Notice>
    )
  );
}
