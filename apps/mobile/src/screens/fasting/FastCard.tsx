import {
  fastedRamadan,
  fastNow,
  ifMoonIsLate,
  localDay,
  ramadanNear,
  type Day,
  type Ramadan,
} from '@wellness/core';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip, Text} from '#/components';
import {changeRamadan, useFasts} from '#/hooks/fasting';
import {useClock} from '#/hooks/today';
import {Countdown} from './components/Countdown';
import {EidGreeting} from './components/EidGreeting';

const MINUTE_MS = 60_000;

/** On the two evenings when the moon is looked for, one tap follows the announcement. */
function MoonNote({ramadan, today}: {ramadan: Ramadan; today: Day}) {
  const {t} = useTranslation('fasting');
  const later = ifMoonIsLate(ramadan, today);
  if (!later) return null;
  return (
    <View className="flex-row flex-wrap items-center gap-2 border-t border-tint pt-2.5">
      <Text variant="label" className="shrink grow basis-words-128">
        {t(
          today < ramadan.firstDay
            ? 'card.ramadanTomorrow'
            : 'card.eidTomorrow',
        )}
      </Text>
      <Chip
        label={t('card.dayLater')}
        onPress={() => changeRamadan(ramadan, later)}
      />
    </View>
  );
}

/** The time to iftar or to the next fast, and Eid's greeting. Nothing on other days. */
export function FastCard() {
  const fasts = useFasts();
  const minute = useClock(now => Math.floor(now.getTime() / MINUTE_MS));
  const today = localDay(new Date(minute * MINUTE_MS));
  const fast = useMemo(
    () => fastNow(fasts, new Date(minute * MINUTE_MS)),
    [fasts, minute],
  );
  const fasted = useMemo(() => fastedRamadan(fasts, today), [fasts, today]);
  return (
    <>
      {fasted && today >= fasted.eid && !fasted.greeted && (
        <EidGreeting ramadan={fasted} today={today} />
      )}
      {fast && (
        <View
          testID="fast-card"
          className="gap-2.5 rounded-card bg-card px-4 py-3">
          <Countdown fast={fast} />
          {fast.phase !== 'during' && (
            <MoonNote
              ramadan={ramadanNear(fasts.ramadans, today)}
              today={today}
            />
          )}
        </View>
      )}
    </>
  );
}
