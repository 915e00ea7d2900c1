import {useTranslation} from 'react-i18next';
import {Button, Card, Loading, Screen} from '#/components';
import type {MealPhoto} from '#/lib/photo/contract';
import {PhotoView} from './PhotoView';

interface Props {
  photo: MealPhoto;
  onCancel: () => void;
}

export function AnalysingStep({photo, onCancel}: Props) {
  const {t} = useTranslation(['meals', 'common']);
  return (
    <Screen title={t('camera.title')}>
      <Card main>
        <PhotoView photo={photo} className="h-80" />
        <Loading label={t('photo.analysing')} />
        <Button variant="soft" label={t('common:cancel')} onPress={onCancel} />
      </Card>
    </Screen>
  );
}
