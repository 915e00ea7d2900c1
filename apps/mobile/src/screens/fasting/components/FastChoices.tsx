import {
  comingRamadan,
  daysBetween,
  FAST_PLANNING_DAYS,
  lastDailyDay,
  type Ramadan,
} from '@wellness/core';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Repeat from 'lucide-react-native/icons/repeat';
import Sun from 'lucide-react-native/icons/sun';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Row, RowGroup, SwitchRow, Text} from '#/components';
import {
  changeRamadan,
  switchFast,
  useFasts,
  useFastSwitches,
} from '#/hooks/fasting';
import {useFormats} from '#/hooks/language';
import {useToday} from '#/hooks/today';
import {Nudge} from './Nudge';
import {SingleDaysSheet} from './SingleDaysSheet';

function RamadanDates({ramadan}: {ramadan: Ramadan}) {
  const {t} = useTranslation('fasting');
  const formats = useFormats();
  const days = daysBetween(ramadan.firstDay, ramadan.eid);
  const isMonth = days === 29 || days === 30;
  return (
    <View className="mb-1 gap-2 border-b border-tint pb-3 pt-1">
      {(['firstDay', 'lastDay'] as const).map(edge => (
        <Nudge
          key={edge}
          name={t(`ramadan.${edge}`)}
          shown={formats.day(ramadan[edge])}
          shift={ramadan[`${edge}Shift`]}
          mostShift={1}
          onChange={shift => changeRamadan(ramadan, {[`${edge}Shift`]: shift})}
        />
      ))}
      <Text variant="label" tone={isMonth ? 'quiet' : 'ochre'}>
        {t(isMonth ? 'ramadan.hint' : 'ramadan.oddLength', {days})}
      </Text>
    </View>
  );
}

function RamadanChoice({on}: {on: boolean}) {
  const {t} = useTranslation('fasting');
  const formats = useFormats();
  const today = useToday();
  const ramadan = comingRamadan(useFasts().ramadans, today);
  const words = {
    icon: MoonStar,
    tone: 'ochre',
    label: t('ramadan.name'),
  } as const;
  if (daysBetween(today, ramadan.firstDay) > FAST_PLANNING_DAYS && !on) {
    const day = formats.day(ramadan.firstDay, 'withYear');
    return <Row {...words} detail={t('ramadan.expected', {day})} />;
  }
  return (
    <>
      <SwitchRow
        {...words}
        detail={t('ramadan.dates', {
          first: formats.day(ramadan.firstDay, 'short'),
          last: formats.day(ramadan.lastDay, 'short'),
        })}
        on={on}
        onChange={chosen => switchFast('ramadan', chosen)}
      />
      {on && <RamadanDates ramadan={ramadan} />}
    </>
  );
}

export function FastChoices() {
  const {t} = useTranslation('fasting');
  const formats = useFormats();
  const switches = useFastSwitches();
  const dailyEnds = lastDailyDay(useFasts());
  const [marking, setMarking] = useState(false);
  return (
    <RowGroup>
      <RamadanChoice on={switches.ramadan} />
      {switches.daily && (
        <SwitchRow
          icon={Sun}
          tone="ochre"
          label={t('daily')}
          detail={
            dailyEnds && t('until', {day: formats.day(dailyEnds, 'withYear')})
          }
          on
          onChange={() => switchFast('daily', false)}
        />
      )}
      <SwitchRow
        icon={Repeat}
        tone="ochre"
        label={t('weekly')}
        on={switches.weekly}
        onChange={on => switchFast('weekly', on)}
      />
      <Row
        icon={CalendarDays}
        tone="ochre"
        label={t('singleDays')}
        detail={t('singleDaysDetail')}
        onPress={() => setMarking(true)}
      />
      {marking && <SingleDaysSheet onClose={() => setMarking(false)} />}
    </RowGroup>
  );
}
