import {localDay} from '@wellness/core';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Button,
  Card,
  Heading,
  Icon,
  Notice,
  Text,
  useAnnouncement,
} from '#/components';
import {useOnline} from '#/hooks/connection';
import {
  refreshAccount,
  revokeConsent,
  useConsent,
  useConsentDecidedAt,
} from '#/hooks/consent';
import {useFormats} from '#/hooks/language';
import {useRevocationUnsent, useSyncFailing} from '#/hooks/sync';
import {PhotoConsentDialog} from '../PhotoConsentDialog';

/** Whether photos may be sent, since when, and the one tap that changes it. */
export function ConsentStanding() {
  const {t} = useTranslation('privacy');
  const formats = useFormats();
  const consent = useConsent();
  const decidedAt = useConsentDecidedAt();
  const revocationUnsent = useRevocationUnsent();
  const online = useOnline();
  const syncFailing = useSyncFailing();
  const [asking, setAsking] = useState(false);
  const granted = consent === 'granted';
  const standing = t(granted ? 'standing.on' : 'standing.off');
  useAnnouncement(standing, {changesOnly: true});
  useEffect(() => void refreshAccount(), [asking]);
  return (
    <Card main testID="consent-standing">
      <View role="status" className="flex-row items-center gap-3">
        <View className="rounded-full bg-tint p-3">
          <Icon
            of={granted ? ShieldCheck : ShieldOff}
            tone={granted ? 'olive' : 'quiet'}
            size={28}
          />
        </View>
        <View className="flex-1">
          <Heading>{standing}</Heading>
          <Text variant="label" tone="quiet">
            {t(`standing.${consent}`, {
              date: decidedAt
                ? formats.day(localDay(new Date(decidedAt)), 'withYear')
                : '',
            })}
          </Text>
        </View>
      </View>
      {revocationUnsent && (!online || syncFailing) && (
        <Notice message={t('standing.unsent')} />
      )}
      <Button
        variant="soft"
        label={t(granted ? 'standing.revoke' : 'standing.give')}
        onPress={granted ? revokeConsent : () => setAsking(true)}
      />
      <PhotoConsentDialog
        open={asking}
        onAgreed={() => setAsking(false)}
        onDecline={() => setAsking(false)}
      />
    </Card>
  );
}
