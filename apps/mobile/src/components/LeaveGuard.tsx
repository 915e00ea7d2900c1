import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useCloseGuard} from './closeGuard';
import {ConfirmDialog} from './Overlay';

/** Asks before Back, or a browser's reload, throws away what was typed. */
export function LeaveGuard({unsaved}: {unsaved: boolean}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [heldBack, setHeldBack] = useState<NavigationAction | null>(null);
  useCloseGuard(unsaved);
  usePreventRemove(unsaved, ({data}) => setHeldBack(data.action));
  return (
    heldBack && (
      <ConfirmDialog
        open
        title={t('leave.title')}
        message={t('leave.message')}
        cancelLabel={t('leave.stay')}
        onClose={() => setHeldBack(null)}
        confirm={{
          label: t('leave.discard'),
          onPress() {
            setHeldBack(null);
            navigation.dispatch(heldBack);
          },
        }}
      />
    )
  );
}
