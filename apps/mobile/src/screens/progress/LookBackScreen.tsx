import type {PastWeek} from '@wellness/core';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import {useDeferredValue, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, EmptyState, Loading, Screen} from '#/components';
import {useEvidence, usePastWeek} from '#/hooks/lookBack';
import {markTakenUp} from '#/hooks/routine';
import {WeightCard} from '#/screens/target/WeightCard';
import {IdeaCard} from './components/IdeaCard';
import {WeekScreen} from './components/WeekScreen';
import {WhatChanged} from './components/WhatChanged';

function LookBack({week}: {week: PastWeek}) {
  const {t} = useTranslation('progress');
  const evidence = useEvidence(week);
  // The tap shows the screen at once, and the reading of four weeks follows.
  const opened = useDeferredValue(true, false);
  // However it was reached, Today need not invite to it again.
  useEffect(() => void markTakenUp('lookBack'), [week.to]);
  return (
    <WeekScreen
      title={t(week.number === 1 ? 'lookBack.first' : 'lookBack.title')}
      from={week.from}
      to={week.to}>
      <WeightCard onlyWithTrend />
      {opened && evidence ? (
        <>
          <WhatChanged week={week} evidence={evidence} />
          {week.steadiest && <IdeaCard evidence={evidence} />}
        </>
      ) : (
        <Loading />
      )}
    </WeekScreen>
  );
}

export function LookBackScreen() {
  const {t} = useTranslation('progress');
  const week = usePastWeek();
  return week ? (
    <LookBack week={week} />
  ) : (
    <Screen title={t('lookBack.title')}>
      <Card>
        <EmptyState
          icon={Lightbulb}
          title={t('lookBack.first')}
          message={t('lookBack.waiting')}
        />
      </Card>
    </Screen>
  );
}
