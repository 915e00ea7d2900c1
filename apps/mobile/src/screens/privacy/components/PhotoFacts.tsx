import type {Disclosure} from '@wellness/core';
import Picture from 'lucide-react-native/icons/image';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Server from 'lucide-react-native/icons/server';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {Loading, Notice, OfflineBanner} from '#/components';
import {useOnline} from '#/hooks/connection';
import {Fact} from './Fact';

interface Props {
  disclosure?: Disclosure;
  failed: boolean;
  onRetry: () => unknown;
}

/** What happens to a photo. The recipient and the retention are the server's own words. */
export function PhotoFacts({disclosure, failed, onRetry}: Props) {
  const {t} = useTranslation(['privacy', 'common']);
  const online = useOnline();
  if (!disclosure) {
    if (!online) return <OfflineBanner />;
    return failed ? (
      <Notice
        message={t('facts.unread')}
        action={{label: t('common:retry'), onPress: onRetry}}
      />
    ) : (
      <Loading />
    );
  }
  return (
    <>
      <Fact icon={Picture} title={t('facts.sent')}>
        {t('facts.sentDetail')}
      </Fact>
      <Fact icon={Server} title={t('facts.recipient')}>
        {disclosure.recipient}
      </Fact>
      <Fact icon={Trash} title={t('facts.retention')}>
        {disclosure.retention}
      </Fact>
      <Fact icon={MapPinOff} title={t('facts.removed')}>
        {t('facts.removedDetail')}
      </Fact>
    </>
  );
}
