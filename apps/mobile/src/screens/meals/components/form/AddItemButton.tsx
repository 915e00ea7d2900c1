import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {Button, IconButton, useLook} from '#/components';

/** With large text it shows only its icon, so that the footer stays one row above the keyboard. */
export function AddItemButton({onPress}: {onPress: () => void}) {
  const {t} = useTranslation('meals');
  const action = {icon: Plus, label: t('plate.add'), onPress};
  return useLook().textScale > 1.3 ? (
    <IconButton
      {...action}
      variant="soft"
      className="self-center border border-clay"
    />
  ) : (
    <Button {...action} variant="soft" className="grow border border-clay" />
  );
}
