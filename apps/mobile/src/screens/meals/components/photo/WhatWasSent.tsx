import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Sheet, Text} from '#/components';
import {useLocale} from '#/hooks/language';
import type {MealPhoto} from '#/lib/photo/contract';
import {TextButton} from '../form/TextButton';
import {PhotoView} from './PhotoView';

const LINES = ['pixels', 'bytes', 'locale'] as const;

/** Opens the very bytes that were uploaded, so that the disclosure can be checked. */
export function WhatWasSent({photo}: {photo: MealPhoto}) {
  const {t} = useTranslation('privacy');
  const [open, setOpen] = useState(false);
  const sent = {
    width: photo.width,
    height: photo.height,
    bytes: photo.jpeg.byteLength,
    code: useLocale(),
  };
  return (
    <>
      <TextButton label={t('sent.title')} onPress={() => setOpen(true)} />
      {open && (
        <Sheet open title={t('sent.title')} onClose={() => setOpen(false)}>
          <PhotoView whole photo={photo} className="h-72" />
          {LINES.map(line => (
            <View
              key={line}
              className="flex-row flex-wrap justify-between gap-x-3">
              <Text tone="quiet">{t(`sent.${line}.name`)}</Text>
              <Text weight="medium">{t(`sent.${line}.value`, sent)}</Text>
            </View>
          ))}
          <Text variant="label" tone="quiet">
            {t('sent.nothingElse')}
          </Text>
        </Sheet>
      )}
    </>
  );
}
