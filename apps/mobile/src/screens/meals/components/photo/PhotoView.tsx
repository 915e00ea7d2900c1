import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import type {MealPhoto} from '#/lib/photo/contract';

interface Props {
  photo: MealPhoto;
  /** Shows every pixel, instead of filling the frame. */
  whole?: boolean;
  /** Gives the frame its size. */
  className: string;
}

export function PhotoView({photo, whole, className}: Props) {
  const {t} = useTranslation('meals');
  return (
    <View className={`overflow-hidden rounded-control bg-tint ${className}`}>
      <Image
        accessible
        aria-label={t('photo.alt')}
        source={{uri: photo.uri}}
        resizeMode={whole ? 'contain' : 'cover'}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
