import BellOff from 'lucide-react-native/icons/bell-off';
import Target from 'lucide-react-native/icons/target';
import Utensils from 'lucide-react-native/icons/utensils';
import {useTranslation} from 'react-i18next';
import {Row, RowGroup, Screen} from '#/components';
import {FastChoices} from './components/FastChoices';
import {FastTimes} from './components/FastTimes';

const EFFECTS = [
  ['quiet', BellOff],
  ['names', Utensils],
  ['same', Target],
] as const;

export function FastingScreen() {
  const {t} = useTranslation(['fasting', 'profile']);
  return (
    <Screen title={t('profile:fasting')}>
      <FastChoices />
      <FastTimes />
      <RowGroup title={t('about')}>
        {EFFECTS.map(([effect, icon]) => (
          <Row
            key={effect}
            icon={icon}
            tone="olive"
            label={t(`effects.${effect}`)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
