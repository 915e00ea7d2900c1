import {useTranslation} from 'react-i18next';
import {ConfirmDialog, ErrorText, OfflineBanner} from '#/components';
import {deleteAccount} from '#/hooks/account';
import {useOnline} from '#/hooks/connection';
import {useServerCall} from '#/hooks/feedback';

export function DeleteAccountDialog({onClose}: {onClose: () => void}) {
  const {t} = useTranslation('profile');
  const online = useOnline();
  const deletion = useServerCall(deleteAccount);
  return (
    <ConfirmDialog
      open
      title={t('delete.title')}
      message={t('delete.message')}
      onClose={onClose}
      confirm={{
        label: t('delete.action'),
        destructive: true,
        disabled: !online,
        busy: deletion.busy,
        onPress: deletion.run,
      }}>
      {online ? (
        <ErrorText>{deletion.failure}</ErrorText>
      ) : (
        <OfflineBanner message={t('delete.offline')} />
      )}
    </ConfirmDialog>
  );
}
