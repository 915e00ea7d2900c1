import CloudOff from 'lucide-react-native/icons/cloud-off';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, Card, EmptyState, Loading, Screen} from '#/components';
import {signOut} from '#/hooks/account';
import {useOnline} from '#/hooks/connection';
import {syncNow, useSyncFailing} from '#/hooks/sync';

/** Shown until a newly signed-in phone has the whole diary. */
export function FetchingScreen() {
  const {t} = useTranslation(['signIn', 'common', 'profile']);
  const online = useOnline();
  const stalled = useSyncFailing() || !online;
  return (
    <Screen>
      <View className="grow justify-center">
        {stalled ? (
          <Card main>
            <EmptyState
              icon={CloudOff}
              title={t('fetchStalled')}
              action={{label: t('common:retry'), onPress: syncNow}}
            />
            <Button
              variant="plain"
              label={t('profile:signOut.action')}
              onPress={signOut}
            />
          </Card>
        ) : (
          <Loading label={t('fetching')} />
        )}
      </View>
    </Screen>
  );
}
