import {framePhoto} from '@wellness/core';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {viewDirection} from '#/components/direction';
import type {MealPhoto} from '#/lib/photo/contract';
import {Mark, useMarkSize} from '../form/Mark';
import type {Plate} from '../form/usePlate';

/** The frame on a usual phone. Everything is placed in shares of it, so any width will do. */
const FRAME = {width: 366, height: 220};
const across = (px: number) => `${(100 * px) / FRAME.width}%` as const;
const down = (px: number) => `${(100 * px) / FRAME.height}%` as const;

export function MarkedPhoto({photo, plate}: {photo: MealPhoto; plate: Plate}) {
  const {t} = useTranslation('meals');
  const size = useMarkSize();
  // Framed for the removed foods too, so that it holds still.
  const places = plate.rows.flatMap(spot => spot.at ?? []);
  const framed = framePhoto(photo, FRAME, places, size);
  const source = {uri: photo.uri};
  // A photo does not mirror.
  const {style, ...leftToRight} = viewDirection('ltr');
  return (
    <View
      {...leftToRight}
      testID="marked-photo"
      className="overflow-hidden rounded-main bg-tint"
      style={[style, {aspectRatio: FRAME.width / FRAME.height}]}>
      {(framed.left > 0 || framed.top > 0) && (
        <Image
          aria-hidden
          source={source}
          blurRadius={24}
          style={[StyleSheet.absoluteFill, {opacity: 0.6}]}
        />
      )}
      <Image
        accessible
        aria-label={t('photo.alt')}
        source={source}
        style={{
          position: 'absolute',
          left: across(framed.left),
          top: down(framed.top),
          width: across(framed.width),
          height: down(framed.height),
        }}
      />
      {plate.entries.map(entry => {
        const mark = entry.at && framed.marks[places.indexOf(entry.at)];
        return (
          mark && (
            <View
              key={entry.place}
              testID="photo-mark"
              style={{
                position: 'absolute',
                left: across(mark.x),
                top: down(mark.y),
                margin: -size / 2,
              }}>
              <Mark entry={entry} />
            </View>
          )
        );
      })}
    </View>
  );
}
