import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, Dialog, Icon, Notice, Text} from '#/components';
import {
  agreeToDisclosure,
  takeBackGrant,
  useConsent,
  useDisclosure,
} from '#/hooks/consent';
import {useServerCall} from '#/hooks/feedback';
import {PhotoFacts} from './components/PhotoFacts';

interface Answers {
  onAgreed: () => void;
  /** Also called by Back and by a tap outside. Consent is then off. */
  onDecline: () => void;
}

function Question({
  onAgreeing,
  onAgreed,
  onDecline,
}: Answers & {onAgreeing: () => void}) {
  const {t} = useTranslation(['privacy', 'common']);
  const outdated = useConsent() === 'outdated';
  const query = useDisclosure();
  const {refetch} = query;
  useEffect(() => void (outdated && refetch()), [outdated, refetch]);
  // After a change, the kept copy may be the very one that was replaced.
  const mayBeOld = outdated && !(query.isFetchedAfterMount && query.isSuccess);
  const disclosure = mayBeOld ? undefined : query.data;
  const agree = useServerCall(agreeToDisclosure);
  return (
    <>
      <Text variant="label" tone="quiet">
        {t(outdated ? 'ask.whyAgain' : 'ask.why')}
      </Text>
      <PhotoFacts
        disclosure={disclosure}
        failed={query.isError}
        onRetry={refetch}
      />
      <Text variant="label" tone="quiet">
        {t('ask.withdraw')}
      </Text>
      {agree.failure !== null && <Notice message={agree.failure} />}
      <View className="flex-row flex-wrap gap-2.5">
        <Button
          variant="soft"
          label={t('common:notNow')}
          onPress={onDecline}
          className="grow basis-words-112"
        />
        <Button
          label={t('ask.agree')}
          disabled={!disclosure}
          busy={agree.busy}
          onPress={() => {
            onAgreeing();
            agree.run(disclosure!.version, {
              onSuccess: stands => stands && onAgreed(),
            });
          }}
          className="grow basis-words-112"
        />
      </View>
    </>
  );
}

export function PhotoConsentDialog({
  open,
  onGone,
  onAgreed,
  onDecline,
}: Answers & {open: boolean; onGone?: () => void}) {
  const {t} = useTranslation('privacy');
  const consent = useConsent();
  // Read ahead, so that opening the dialog needs no request.
  useDisclosure();
  // From the tap on "I agree" until its success, the server may or may not have the grant.
  const unsettled = useRef<{askAgain: boolean} | null>(null);
  const decline = () => {
    if (unsettled.current) takeBackGrant(unsettled.current);
    unsettled.current = null;
    onDecline();
  };
  return (
    <Dialog
      open={open}
      title={t(`ask.title.${consent === 'granted' ? 'unasked' : consent}`)}
      emblem={<Icon of={ShieldCheck} tone="olive" size={34} />}
      onClose={decline}
      onGone={onGone}>
      <Question
        onAgreeing={() =>
          (unsettled.current ??= {askAgain: consent !== 'revoked'})
        }
        onAgreed={() => {
          unsettled.current = null;
          onAgreed();
        }}
        onDecline={decline}
      />
    </Dialog>
  );
}
