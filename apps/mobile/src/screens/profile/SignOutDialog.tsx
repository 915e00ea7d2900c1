import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmDialog, ErrorText, Notice} from '#/components';
import {signOut} from '#/hooks/account';
import {useServerCall} from '#/hooks/feedback';
import {syncNow, useRevocationUnsent, useUnsentCount} from '#/hooks/sync';

export function SignOutDialog({onClose}: {onClose: () => void}) {
  const {t} = useTranslation('profile');
  const count = useUnsentCount();
  const revocationUnsent = useRevocationUnsent();
  const [syncing, setSyncing] = useState(true);
  const leave = useServerCall(signOut);
  useEffect(() => void syncNow().then(() => setSyncing(false)), []);
  return (
    <ConfirmDialog
      open
      title={t('signOut.title')}
      message={t('signOut.message')}
      onClose={onClose}
      confirm={{
        label: t('signOut.action'),
        destructive: count > 0,
        busy: leave.busy || (syncing && (count > 0 || revocationUnsent)),
        onPress: leave.run,
      }}>
      {count > 0 && (
        <Notice
          message={
            syncing ? t('signOut.sending') : t('signOut.unsent', {count})
          }
        />
      )}
      {revocationUnsent && !syncing && (
        <Notice message={t('signOut.revocationUnsent')} />
      )}
      <ErrorText>{leave.failure}</ErrorText>
    </ConfirmDialog>
  );
}
