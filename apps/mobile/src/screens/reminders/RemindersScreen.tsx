import {nextFastDay, REMINDER_CATEGORIES} from '@wellness/core';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import BellOff from 'lucide-react-native/icons/bell-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import {useTranslation} from 'react-i18next';
import {Notice, RowGroup, Screen, Text} from '#/components';
import {useFasts} from '#/hooks/fasting';
import {
  CAN_REMIND,
  liftBatteryLimit,
  openReminderSettings,
  useReminderPermission,
} from '#/hooks/reminders';
import {useToday} from '#/hooks/today';
import {SuhoorReminder} from '#/screens/fasting/SuhoorReminder';
import {ReminderCard} from './components/ReminderCard';

export function RemindersScreen() {
  const {t} = useTranslation('reminders');
  const {wanted, permission} = useReminderPermission();
  const denied = CAN_REMIND && wanted && permission?.allowed === false;
  const fastAhead = nextFastDay(useFasts(), useToday()) !== undefined;
  return (
    <Screen title={t('title')}>
      <Text variant="label" className="px-2">
        {t('intro')}
      </Text>
      {!CAN_REMIND && <Notice icon={Smartphone} message={t('browser')} />}
      {denied && (
        <Notice
          icon={BellOff}
          message={t('denied')}
          action={{label: t('allow'), onPress: openReminderSettings}}
        />
      )}
      {REMINDER_CATEGORIES.map(category => (
        <ReminderCard
          key={category}
          category={category}
          denied={denied}
          muted={!denied && permission?.muted.includes(category) === true}
        />
      ))}
      {fastAhead && (
        <RowGroup>
          <SuhoorReminder />
        </RowGroup>
      )}
      {wanted && permission?.allowed && permission.batteryLimited && (
        <Notice
          icon={BatteryMedium}
          message={t('battery')}
          action={{label: t('batterySettings'), onPress: liftBatteryLimit}}
        />
      )}
    </Screen>
  );
}
