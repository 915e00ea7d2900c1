import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import Images from 'lucide-react-native/icons/images';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Button,
  Card,
  EmptyState,
  Loading,
  Notice,
  OfflineBanner,
  Screen,
  Text,
} from '#/components';
import {usePhotoSources} from '#/hooks/camera';
import {useOnline} from '#/hooks/connection';
import type {MealPhoto} from '#/lib/photo/contract';

interface Props {
  onPhoto: (photo: MealPhoto) => void;
  onManual: () => void;
}

export function CameraStep({onPhoto, onManual}: Props) {
  const {t} = useTranslation('meals');
  const {camera, busy, problem, shoot, pick} = usePhotoSources(onPhoto);
  const online = useOnline();
  const {status} = camera;
  const running = status === 'starting' || status === 'ready';
  return (
    <Screen
      title={t('camera.title')}
      footer={
        <>
          {problem && (
            <Notice icon={ImageOff} message={t(`unreadable.${problem}`)} />
          )}
          <View className="flex-row flex-wrap gap-2.5">
            <Button
              variant={running ? 'soft' : 'primary'}
              icon={Images}
              label={t('camera.gallery')}
              disabled={busy}
              onPress={pick}
              className="grow border border-clay"
            />
            {running && (
              <Button
                icon={Camera}
                label={t('camera.shoot')}
                disabled={status !== 'ready'}
                busy={busy}
                onPress={shoot}
                className="grow-[3]"
              />
            )}
          </View>
        </>
      }>
      {!online && (
        <OfflineBanner
          message={t('sheet.offline', {ns: 'mealList'})}
          action={{label: t('ways.manual'), onPress: onManual}}
        />
      )}
      <Card main className="grow justify-center">
        {running ? (
          <>
            <View className="min-h-56 grow items-center justify-center overflow-hidden rounded-control bg-tint">
              {camera.preview}
              {status === 'ready' ? (
                <View
                  style={{pointerEvents: 'none'}}
                  className="absolute aspect-square w-5/6 rounded-full border-2 border-card opacity-70">
                  {/* Light beside dark, so that it shows on any table. */}
                  <View className="flex-1 rounded-full border-2 border-ink" />
                </View>
              ) : (
                <Loading label={t('camera.starting')} />
              )}
            </View>
            <Text variant="label" tone="quiet" center>
              {t('camera.hint')}
            </Text>
          </>
        ) : (
          <>
            <EmptyState
              icon={CameraOff}
              title={t(`camera.${status}.title`)}
              message={t(`camera.${status}.message`)}
            />
            <Button
              variant="soft"
              label={t(`camera.${status}.action`)}
              onPress={camera.recover}
            />
          </>
        )}
      </Card>
    </Screen>
  );
}
