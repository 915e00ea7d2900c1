import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, Card, Heading, OfflineBanner, Screen, Text} from '#/components';
import {useConsent} from '#/hooks/consent';
import type {MealPhoto} from '#/lib/photo/contract';
import {PhotoConsentDialog} from '#/screens/privacy/PhotoConsentDialog';
import {PhotoView} from './PhotoView';

type Way = 'retry' | 'retake' | 'search' | 'manual';

const WORTH_RETRYING = ['retry', 'search', 'manual'] as const;
const NEEDS_ANOTHER_PHOTO = ['retake', 'search', 'manual'] as const;
const WITHOUT_A_PHOTO = ['search', 'manual'] as const;

/** The ways on from each failure, the likeliest to help first. */
const WAYS_ON = {
  no_food: ['manual', 'search', 'retake'],
  offline: ['retry', 'manual'],
  timeout: WORTH_RETRYING,
  model_loading: WORTH_RETRYING,
  analyser_busy: WORTH_RETRYING,
  analysis_failed: WORTH_RETRYING,
  model_unavailable: WITHOUT_A_PHOTO,
  too_many_analyses: WITHOUT_A_PHOTO,
  consent_revoked: WITHOUT_A_PHOTO,
  consent_required: ['review', ...WITHOUT_A_PHOTO],
  image_too_large: NEEDS_ANOTHER_PHOTO,
  not_an_image: NEEDS_ANOTHER_PHOTO,
  unsupported_image: NEEDS_ANOTHER_PHOTO,
  broken_image: NEEDS_ANOTHER_PHOTO,
} as const;

const isKnown = (code: string): code is keyof typeof WAYS_ON =>
  Object.hasOwn(WAYS_ON, code);

function reasonFor(failure: string, revoked: boolean) {
  if (revoked) return 'consent_revoked';
  return isKnown(failure) ? failure : 'analysis_failed';
}

interface Props {
  photo: MealPhoto;
  failure: string;
  ways: Record<Way, () => void>;
}

export function NoEstimateStep({photo, failure, ways}: Props) {
  const {t} = useTranslation('meals');
  const reason = reasonFor(failure, useConsent() === 'revoked');
  const [asking, setAsking] = useState(false);
  const actions = {...ways, review: () => setAsking(true)};
  return (
    <Screen title={t('camera.title')}>
      <Card main testID="no-estimate">
        <PhotoView photo={photo} className="h-48" />
        {reason === 'offline' ? (
          <OfflineBanner message={t('photo.offline')} />
        ) : (
          <View role="alert" className="gap-1 py-2">
            <Heading center>{t(`failures.${reason}.title`)}</Heading>
            <Text variant="label" tone="quiet" center>
              {t(`failures.${reason}.message`)}
            </Text>
          </View>
        )}
        {WAYS_ON[reason].map((way, index) => (
          <Button
            key={way}
            variant={index === 0 ? 'primary' : 'soft'}
            label={t(`ways.${way}`)}
            onPress={actions[way]}
          />
        ))}
      </Card>
      <PhotoConsentDialog
        open={asking}
        onAgreed={ways.retry}
        onDecline={() => setAsking(false)}
      />
    </Screen>
  );
}
