import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, ScrollView, useWindowDimensions, View} from 'react-native';
import {IconButton} from '#/components';
import {viewDirection} from '#/components/direction';
import type {MealPhoto} from '#/lib/photo/contract';

/** Of the window's height, which leaves room for a field above the keyboard. */
const SHARE_OF_WINDOW = 0.26;

/** Wide enough to read, and dragged or enlarged to the line that is being copied. */
export function LabelPhoto({photo}: {photo: MealPhoto}) {
  const {t} = useTranslation('meals');
  const height = useWindowDimensions().height * SHARE_OF_WINDOW;
  const [width, setWidth] = useState(0);
  const [enlarged, setEnlarged] = useState(false);
  const upAndDown = useRef<ScrollView>(null);
  const sideways = useRef<ScrollView>(null);
  const shown = enlarged ? 2 * width : width;
  const {style, ...leftToRight} = viewDirection('ltr');
  return (
    <View
      {...leftToRight}
      testID="label-photo"
      onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}
      className="overflow-hidden rounded-main bg-tint"
      style={[style, {height}]}>
      <ScrollView
        ref={upAndDown}
        tabIndex={0}
        keyboardShouldPersistTaps="always"
        onContentSizeChange={(_, whole) =>
          upAndDown.current?.scrollTo({
            y: (whole - height) / 2,
            animated: false,
          })
        }>
        <ScrollView
          ref={sideways}
          horizontal
          tabIndex={0}
          keyboardShouldPersistTaps="always"
          onContentSizeChange={whole =>
            sideways.current?.scrollTo({
              x: (whole - width) / 2,
              animated: false,
            })
          }>
          <Image
            accessible
            aria-label={t('label.alt')}
            source={{uri: photo.uri}}
            style={{width: shown, height: (shown * photo.height) / photo.width}}
          />
        </ScrollView>
      </ScrollView>
      <IconButton
        round
        icon={enlarged ? ZoomOut : ZoomIn}
        label={t(enlarged ? 'label.shrink' : 'label.enlarge')}
        onPress={() => setEnlarged(!enlarged)}
        className="absolute bottom-2 end-2"
      />
    </View>
  );
}
