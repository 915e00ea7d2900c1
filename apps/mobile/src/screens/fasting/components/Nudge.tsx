import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton, Text, useAnnouncement} from '#/components';

interface Props {
  name: string;
  /** The date or time with the shift applied. */
  shown: string;
  note?: string;
  shift: number;
  mostShift: number;
  onChange: (shift: number) => unknown;
}

/** A date or time that can be moved a little either way. */
export function Nudge({name, shown, note, shift, mostShift, onChange}: Props) {
  const {t} = useTranslation('fasting');
  useAnnouncement(shown, {changesOnly: true});
  return (
    <View className="flex-row items-center gap-2">
      <View role="status" className="flex-1">
        <Text variant="label" tone="quiet">
          {name}
        </Text>
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Text variant="subheading" className="shrink">
            {shown}
          </Text>
          {note !== undefined && (
            <Text variant="label" tone="ochre">
              {note}
            </Text>
          )}
        </View>
      </View>
      <IconButton
        icon={Minus}
        repeats={mostShift > 1}
        label={t('earlier', {name})}
        disabled={shift <= -mostShift}
        onPress={() => onChange(shift - 1)}
      />
      <IconButton
        icon={Plus}
        repeats={mostShift > 1}
        label={t('later', {name})}
        disabled={shift >= mostShift}
        onPress={() => onChange(shift + 1)}
      />
    </View>
  );
}
