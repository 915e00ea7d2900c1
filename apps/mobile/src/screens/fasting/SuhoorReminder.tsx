import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import {useTranslation} from 'react-i18next';
import {Notice, SwitchRow} from '#/components';
import {changeFastTimes, useFasts} from '#/hooks/fasting';
import {
  CAN_REMIND,
  openReminderSettings,
  useReminderPermission,
} from '#/hooks/reminders';

export function SuhoorReminder() {
  const {t} = useTranslation(['reminders', 'fasting']);
  const on = useFasts().times.suhoorReminder;
  const {permission} = useReminderPermission();
  const muted = permission?.allowed && permission.muted.includes('suhoor');
  const blocked = CAN_REMIND && on && (muted || permission?.allowed === false);
  return (
    <>
      <SwitchRow
        icon={Bell}
        tone="ochre"
        label={t('suhoor.name')}
        detail={t('fasting:suhoorReminder')}
        on={on}
        onChange={suhoorReminder => changeFastTimes({suhoorReminder})}
      />
      {blocked && (
        <Notice
          icon={BellOff}
          message={t(muted ? 'muted' : 'cannotRing')}
          action={{
            label: t('allow'),
            onPress: () => openReminderSettings(muted ? 'suhoor' : undefined),
          }}
        />
      )}
    </>
  );
}
