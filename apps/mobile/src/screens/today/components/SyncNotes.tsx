import CloudOff from 'lucide-react-native/icons/cloud-off';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon, Notice, Text} from '#/components';
import {useOnline} from '#/hooks/connection';
import {useFormats} from '#/hooks/language';
import {
  dismissSetAside,
  useAccountFull,
  useSetAside,
  useSyncFailing,
  useUnsentCount,
} from '#/hooks/sync';

function Waiting() {
  const {t} = useTranslation('today');
  const count = useUnsentCount();
  return (
    <View
      testID="sync-note"
      className="absolute -top-2 end-2 start-2 flex-row items-center gap-2">
      <Icon of={CloudOff} tone="quiet" size={16} />
      <Text variant="caption" tone="quiet" numberOfLines={1} className="flex-1">
        {count > 0 ? t('sync.waiting', {count}) : t('sync.offline')}
      </Text>
    </View>
  );
}

/** It floats in the header's margin, so that no card moves under a thumb when it appears. */
export function SyncNote() {
  const online = useOnline();
  return (useSyncFailing() || !online) && <Waiting />;
}

function SetAsideNote({reason}: {reason: 'setAside' | 'deletedElsewhere'}) {
  const {t} = useTranslation(['today', 'common']);
  const formats = useFormats();
  const writes = useSetAside().filter(
    ({code}) =>
      (code === 'deleted_elsewhere') === (reason === 'deletedElsewhere'),
  );
  if (writes.length === 0) return null;
  return (
    <Notice
      testID="set-aside"
      message={t(`sync.${reason}`)}
      action={{label: t('common:close'), onPress: dismissSetAside}}>
      {writes.map(({change: {kind, record}}, index) => (
        <Text key={index} variant="label" weight="medium">
          {formats.list([
            'name' in record
              ? record.name
              : t([
                  `sync.kinds.${kind}` as 'sync.kinds.other',
                  'sync.kinds.other',
                ]),
            ...('kcal' in record
              ? [t('common:units.kcal', {value: record.kcal})]
              : []),
            ...('date' in record && record.date
              ? [formats.day(record.date)]
              : []),
          ])}
        </Text>
      ))}
    </Notice>
  );
}

/** What the server would not take, and why. */
export function RefusalNotes() {
  const {t} = useTranslation('today');
  return (
    <>
      {useAccountFull() && (
        <Notice testID="account-full" message={t('sync.accountFull')} />
      )}
      <SetAsideNote reason="setAside" />
      <SetAsideNote reason="deletedElsewhere" />
    </>
  );
}
