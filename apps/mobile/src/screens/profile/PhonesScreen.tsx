import {localDay, type Session} from '@wellness/core';
import Smartphone from 'lucide-react-native/icons/smartphone';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Loading,
  Notice,
  OfflineBanner,
  Row,
  RowGroup,
  Screen,
  Text,
} from '#/components';
import {useOnline} from '#/hooks/connection';
import {useFormats} from '#/hooks/language';
import {useSignedInPhones} from '#/hooks/phones';
import {EndSignInDialog} from './components/EndSignInDialog';

function PhoneRow({phone, onPress}: {phone: Session; onPress?: () => void}) {
  const {t} = useTranslation('profile');
  const formats = useFormats();
  const when = (instant: string) => ({
    date: formats.day(localDay(new Date(instant)), 'withYear'),
    time: formats.timeOf(instant),
  });
  const facts = [
    phone.createdAt && t('phones.since', when(phone.createdAt)),
    !phone.current && t('phones.lastUsed', when(phone.lastUsedAt)),
  ];
  return (
    <Row
      testID={phone.current ? 'this-phone' : 'other-phone'}
      icon={Smartphone}
      tone={phone.current ? 'olive' : undefined}
      label={phone.device ?? t('phones.unnamed')}
      detail={facts.filter(Boolean).join('\n') || undefined}
      onPress={onPress}
    />
  );
}

function PhoneList({phones}: {phones: Session[]}) {
  const {t} = useTranslation('profile');
  const [ending, setEnding] = useState<Session | 'others' | null>(null);
  const own = phones.find(phone => phone.current);
  const others = phones.filter(phone => phone !== own);
  return (
    <>
      {own && (
        <RowGroup title={t('phones.this')}>
          <PhoneRow phone={own} />
        </RowGroup>
      )}
      <RowGroup title={t('phones.others')}>
        <Text variant="label" tone="quiet" className="pb-2">
          {t(others.length > 0 ? 'phones.lost' : 'phones.none')}
        </Text>
        {others.map(phone => (
          <PhoneRow
            key={phone.id}
            phone={phone}
            onPress={() => setEnding(phone)}
          />
        ))}
      </RowGroup>
      {others.length > 1 && (
        <Button
          variant="soft"
          label={t('phones.all.action')}
          onPress={() => setEnding('others')}
        />
      )}
      {ending && (
        <EndSignInDialog ending={ending} onClose={() => setEnding(null)} />
      )}
    </>
  );
}

export function PhonesScreen() {
  const {t} = useTranslation(['profile', 'common']);
  const online = useOnline();
  const {data: phones, isError, refetch} = useSignedInPhones();
  return (
    <Screen title={t('phones.title')}>
      {!online && <OfflineBanner />}
      {online && isError && (
        <Notice
          message={t('phones.unread')}
          action={{label: t('common:retry'), onPress: refetch}}
        />
      )}
      {phones ? (
        <PhoneList phones={phones} />
      ) : (
        online && !isError && <Loading />
      )}
    </Screen>
  );
}
