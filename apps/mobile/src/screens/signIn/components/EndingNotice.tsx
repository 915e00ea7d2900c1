import {useTranslation} from 'react-i18next';
import {Notice} from '#/components';
import {useWelcome} from '#/hooks/account';
import {useUnsentCount} from '#/hooks/sync';

/** Says why the app is back at Welcome, and what has become of the diary. */
export function EndingNotice() {
  const {t} = useTranslation('signIn');
  const {ending} = useWelcome();
  const count = useUnsentCount();
  if (!ending) return null;
  const unsent =
    ending === 'expired' && count > 0 ? ` ${t('ended.unsent', {count})}` : '';
  return <Notice testID="ending" message={t(`ended.${ending}`) + unsent} />;
}
