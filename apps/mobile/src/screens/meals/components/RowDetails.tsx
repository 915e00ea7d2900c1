import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import {View} from 'react-native';
import {Icon, Text} from '#/components';
import {useFormats} from '#/hooks/language';

/** A row's second line. If the row opens in place, an arrow shows whether it is `open`. */
export function RowDetails({
  details,
  open,
}: {
  details: string[];
  open?: boolean;
}) {
  return (
    <View className="flex-row items-center gap-1">
      <Text variant="label" tone="quiet" className="shrink">
        {useFormats().list(details)}
      </Text>
      {open !== undefined && (
        <Icon of={open ? ChevronUp : ChevronDown} size={18} />
      )}
    </View>
  );
}
