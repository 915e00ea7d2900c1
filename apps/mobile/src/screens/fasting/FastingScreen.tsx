import BellOff from 'lucide-react-native/icons/bell-off';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import Target from 'lucide-react-native/icons/target';
import Utensils from 'lucide-react-native/icons/utensils';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Card,
  ErrorText,
  Row,
  RowGroup,
  Screen,
  SwitchRow,
  Text,
  TimeField,
} from '#/components';
import {saveFastSetting, useFastSetting} from '#/hooks/fasting';

const EDGES = [
  ['start', Sunrise],
  ['end', Sunset],
] as const;
const EFFECTS = [
  ['quiet', BellOff],
  ['names', Utensils],
  ['same', Target],
] as const;

function FastTimes() {
  const {t} = useTranslation('fasting');
  const setting = useFastSetting();
  // A time that both ends were given is shown, with its error, but not saved.
  const [clash, setClash] = useState<string>();
  const times = clash ? {start: clash, end: clash} : setting;

  function change(edge: 'start' | 'end', time: string) {
    const changed = {...setting, ...times, [edge]: time};
    setClash(changed.start === changed.end ? time : undefined);
    if (changed.start !== changed.end) void saveFastSetting(changed);
  }

  return (
    <>
      {EDGES.map(([edge, icon]) => (
        <Row key={edge} icon={icon} tone="ochre" label={t(`${edge}`)}>
          <TimeField
            label={t(`${edge}`)}
            value={times[edge]}
            onChange={time => change(edge, time)}
          />
        </Row>
      ))}
      <ErrorText>{clash && t('sameTimes')}</ErrorText>
      <Text variant="label" tone="quiet">
        {t(times.start > times.end ? 'overnight' : 'timesHint')}
      </Text>
    </>
  );
}

export function FastingScreen() {
  const {t} = useTranslation(['fasting', 'profile']);
  const setting = useFastSetting();
  return (
    <Screen title={t('profile:fasting')}>
      <Card main>
        <SwitchRow
          icon={MoonStar}
          label={t('switch')}
          detail={t('switchDetail')}
          on={setting.enabled}
          onChange={enabled => saveFastSetting({...setting, enabled})}
        />
        {setting.enabled && <FastTimes />}
      </Card>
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
