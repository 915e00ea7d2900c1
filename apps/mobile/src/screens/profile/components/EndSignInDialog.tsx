import type {Session} from '@wellness/core';
import {useTranslation} from 'react-i18next';
import {ConfirmDialog, ErrorText} from '#/components';
import {showToast, useServerCall} from '#/hooks/feedback';
import {signOutRemotely} from '#/hooks/phones';

interface Props {
  ending: Session | 'others';
  onClose: () => void;
}

export function EndSignInDialog({ending, onClose}: Props) {
  const {t} = useTranslation('profile');
  const phone = ending === 'others' ? undefined : ending;
  const words = phone ? 'phones.one' : 'phones.all';
  const end = useServerCall(async () => {
    await signOutRemotely(phone?.id ?? 'others');
    showToast(t(`${words}.done`));
    onClose();
  });
  return (
    <ConfirmDialog
      open
      title={t(`${words}.title`, {name: phone?.device ?? t('phones.unnamed')})}
      message={t(`${words}.message`)}
      onClose={onClose}
      confirm={{
        label: t('signOut.action'),
        destructive: true,
        busy: end.busy,
        onPress: end.run,
      }}>
      <ErrorText>{end.failure}</ErrorText>
    </ConfirmDialog>
  );
}
