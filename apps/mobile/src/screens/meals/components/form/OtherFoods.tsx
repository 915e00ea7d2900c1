import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip} from '#/components';
import type {PlateEntry} from './usePlate';

interface Props {
  entry: PlateEntry;
  /** How many alternatives to name. By default, all. */
  most?: number;
  onSearch: () => void;
  /** The food was swapped or removed. */
  onSettled?: () => void;
}

/** What else a food might be, or that it is not there at all. */
export function OtherFoods({entry, most, onSearch, onSettled}: Props) {
  const {t} = useTranslation('meals');
  const {alternatives, pictured, doubt, swap, update} = entry;
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {alternatives.slice(0, most).map((item, index) => (
        <Chip
          key={index}
          testID="alternative"
          label={item.name}
          onPress={() => {
            swap({item});
            onSettled?.();
          }}
        />
      ))}
      <Chip
        label={t(doubt === 'unknown' ? 'plate.find' : 'plate.other')}
        onPress={onSearch}
      />
      <Chip
        label={t(pictured ? 'plate.notThere' : 'plate.remove')}
        onPress={() => {
          update({removed: true});
          onSettled?.();
        }}
      />
    </View>
  );
}
