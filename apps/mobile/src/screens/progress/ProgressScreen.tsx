import {useIsFocused, useNavigation} from '@react-navigation/native';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import {Activity} from 'react';
import {useTranslation} from 'react-i18next';
import {Row, RowGroup, Screen, TabTitle} from '#/components';
import {usePastWeek} from '#/hooks/lookBack';
import {useStage} from '#/hooks/routine';
import {refreshSteps} from '#/hooks/steps';
import {syncNow} from '#/hooks/sync';
import {WeightCard} from '#/screens/target/WeightCard';
import {Doors} from './components/Doors';
import {StageCard} from './components/StageCard';
import {WeekInBrief} from './components/WeekInBrief';

function LookBackRow() {
  const {t} = useTranslation('routine');
  const navigation = useNavigation();
  return (
    usePastWeek() && (
      <RowGroup>
        <Row
          testID="open-look-back"
          icon={Lightbulb}
          tone="ochre"
          label={t('suggestions.lookBack.title')}
          onPress={() => navigation.navigate('LookBack')}
        />
      </RowGroup>
    )
  );
}

function Progress() {
  const {t} = useTranslation();
  return (
    <Screen onRefresh={() => Promise.all([syncNow(), refreshSteps()])}>
      <TabTitle>{t('tabs.Progress')}</TabTitle>
      <WeightCard />
      <WeekInBrief />
      <LookBackRow />
      <Doors />
      {useStage().stage !== 'routine' && <StageCard />}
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
