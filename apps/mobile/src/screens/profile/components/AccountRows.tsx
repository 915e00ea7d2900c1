import {useNavigation} from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ErrorText, Notice, Row, RowGroup} from '#/components';
import {exportMyData, useEmail} from '#/hooks/account';
import {useServerCall} from '#/hooks/feedback';
import {DeleteAccountDialog} from './DeleteAccountDialog';
import {SignOutDialog} from '../SignOutDialog';

export function AccountRows() {
  const {t} = useTranslation(['profile', 'common']);
  const navigation = useNavigation();
  const [confirming, setConfirming] = useState<'signOut' | 'delete' | null>(
    null,
  );
  const exporting = useServerCall(exportMyData);
  const close = () => setConfirming(null);
  return (
    <RowGroup>
      <Row
        icon={Smartphone}
        label={t('phones.title')}
        onPress={() => navigation.navigate('Phones')}
      />
      <Row
        icon={Download}
        label={t('export')}
        detail={exporting.busy ? t('common:loading') : t('exportDetail')}
        onPress={() => exporting.busy || exporting.run()}
      />
      <ErrorText>{exporting.failure}</ErrorText>
      {exporting.result && <Notice message={t('exportUnsent')} />}
      <Row
        icon={DoorOpen}
        label={t('signOut.action')}
        detail={useEmail()}
        onPress={() => setConfirming('signOut')}
      />
      <Row
        icon={Trash}
        tone="danger"
        label={t('delete.action')}
        onPress={() => setConfirming('delete')}
      />
      {confirming === 'signOut' && <SignOutDialog onClose={close} />}
      {confirming === 'delete' && <DeleteAccountDialog onClose={close} />}
    </RowGroup>
  );
}
