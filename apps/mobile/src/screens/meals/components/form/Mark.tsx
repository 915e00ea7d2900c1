import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon, Text, Touchable, useLook} from '#/components';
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

/** A row's mark, with a cross: one tap takes off a food that is not there. */
export function RemovableMark({entry}: {entry: PlateEntry}) {
  const {t} = useTranslation('meals');
  const {item, place, update} = entry;
  return (
    <Touchable
      testID="remove-food"
      aria-label={t('plate.removeMarked', {number: place + 1, name: item.name})}
      onPress={() => update({removed: true})}
      className="-mx-[7px] justify-center px-[7px]">
      <View>
        <Mark entry={entry} />
        <View className="absolute -start-1.5 -top-1.5 rounded-full border border-card bg-tint p-0.5">
          <Icon of={X} tone="ink" size={11} />
        </View>
      </View>
    </Touchable>
  );
}
