import {useIsFocused} from '@react-navigation/native';
import {Activity} from 'react';
import {useDeferredValue} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen, TabTitle} from '#/components';
import {refreshSteps} from '#/hooks/steps';
import {syncNow} from '#/hooks/sync';
import {Reports} from './components/Reports';
import {Achievements} from './components/Achievements';
import {LookBack} from './components/LookBack';
import {Patterns} from './components/Patterns';
import {StageCard} from './components/StageCard';
import {Streaks} from './components/Streaks';

function Progress() {
  const {t} = useTranslation();
  // The tap shows the top of the tab at once, and what lies below follows.
  const opened = useDeferredValue(true, false);
  return (
    <Screen onRefresh={() => Promise.all([syncNow(), refreshSteps()])}>
      <TabTitle>{t('tabs.Progress')}</TabTitle>
      <StageCard />
      <Streaks />
      <Achievements />
      {opened && (
        <>
          <LookBack />
          <Patterns />
          <Reports />
        </>
      )}
    </Screen>
  );
}

/** A browser does not freeze hidden tabs, and this one would otherwise slow every tap on Home. */
export function ProgressScreen() {
  return (
    <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>
      <Progress />
    </Activity>
  );
}
