import {View} from 'react-native';
import {Text, useLook} from '#/components';
import {useFormats} from '#/hooks/language';
import type {PlateEntry} from './usePlate';

export const useMarkSize = () => 16 + 14 * useLook().textScale;

/** The number that ties a row to a place on the photo. */
export function Mark({entry: {place, doubt, removed}}: {entry: PlateEntry}) {
  const size = useMarkSize();
  const ground = removed ? 'bg-tint' : doubt ? 'bg-ochre' : 'bg-clay';
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full border-2 border-card ${ground}`}
      style={{width: size, height: size}}>
      <Text variant="label" weight="medium" tone={removed ? 'quiet' : 'card'}>
        {useFormats().number(place + 1)}
      </Text>
    </View>
  );
}
