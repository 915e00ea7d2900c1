import {
  fastHoursOn,
  MOST_SHIFT_MINUTES,
  nextFastDay,
  type Day,
  type FastSetting,
} from '@wellness/core';
import MapPin from 'lucide-react-native/icons/map-pin';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  Chips,
  ErrorText,
  Row,
  Text,
  TimeField,
} from '#/components';
import {changeFastTimes, useFasts} from '#/hooks/fasting';
import {useFormats, useLocale} from '#/hooks/language';
import {useToday} from '#/hooks/today';
import {SuhoorReminder} from '../SuhoorReminder';
import {CitySheet} from './CitySheet';
import {Nudge} from './Nudge';

const EDGES = ['start', 'end'] as const;
const ICONS = {start: Sunrise, end: Sunset};

function OwnTimes({start, end}: FastSetting) {
  const {t} = useTranslation('fasting');
  // A time that both ends were given is shown, with its error, but not saved.
  const [clash, setClash] = useState<string>();
  const times = clash ? {start: clash, end: clash} : {start, end};

  function change(own: typeof times) {
    setClash(own.start === own.end ? own.start : undefined);
    if (own.start !== own.end) void changeFastTimes({own});
  }

  return (
    <>
      {EDGES.map(edge => (
        <Row
          key={edge}
          icon={ICONS[edge]}
          tone="ochre"
          label={t(`edges.own.${edge}`)}>
          <TimeField
            label={t(`edges.own.${edge}`)}
            value={times[edge]}
            onChange={time => change({...times, [edge]: time})}
          />
        </Row>
      ))}
      <ErrorText>{clash && t('times.same')}</ErrorText>
      {times.start > times.end && (
        <Text variant="label" tone="quiet">
          {t('times.overnight')}
        </Text>
      )}
    </>
  );
}

function CityTimes({day, hours}: {day: Day; hours: FastSetting}) {
  const {t} = useTranslation('fasting');
  const formats = useFormats();
  const {times} = useFasts();
  return (
    <>
      {EDGES.map(edge => {
        const shift = times[`${edge}Shift`];
        return (
          <Nudge
            key={edge}
            name={t(`edges.city.${edge}`)}
            shown={formats.time(hours[edge])}
            note={
              shift
                ? t('times.shifted', {minutes: formats.signed(shift)})
                : undefined
            }
            shift={shift}
            mostShift={MOST_SHIFT_MINUTES}
            onChange={minutes => changeFastTimes({[`${edge}Shift`]: minutes})}
          />
        );
      })}
      <Text variant="label" tone="quiet">
        {t('times.hint', {day: formats.day(day)})}
      </Text>
    </>
  );
}

export function FastTimes() {
  const {t} = useTranslation('fasting');
  const locale = useLocale();
  const fasts = useFasts();
  const today = useToday();
  const [choosing, setChoosing] = useState(false);
  const day = nextFastDay(fasts, today) ?? today;
  const {source, ...hours} = fastHoursOn(fasts, day);
  const chooseCity = () => setChoosing(true);
  return (
    <Card title={t('times.title')} testID="fast-times">
      <Chips
        label={t('times.title')}
        options={(['byCity', 'own'] as const).map(value => ({
          value,
          label: t(`times.${value}`),
        }))}
        value={source === 'own' ? 'own' : 'byCity'}
        onChange={way =>
          way === 'own'
            ? void changeFastTimes({city: null, own: fasts.times.own ?? hours})
            : chooseCity()
        }
      />
      {source === 'own' && <OwnTimes {...hours} />}
      {source === 'unset' && (
        <>
          <Button
            variant="soft"
            icon={MapPin}
            label={t('city.choose')}
            onPress={chooseCity}
          />
          <Text variant="label" tone="quiet">
            {t('times.unset')}
          </Text>
        </>
      )}
      {typeof source === 'object' && (
        <>
          <Row
            icon={MapPin}
            tone="ochre"
            label={source.name[locale]}
            onPress={chooseCity}>
            <Text variant="label" tone="quiet">
              {t('city.change')}
            </Text>
          </Row>
          <CityTimes day={day} hours={hours} />
        </>
      )}
      {source !== 'unset' && <SuhoorReminder />}
      {choosing && <CitySheet onClose={() => setChoosing(false)} />}
    </Card>
  );
}
