import {addMonths, type Month} from '@wellness/core';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFormats} from '#/hooks/language';
import {IconButton} from './Button';
import {Text} from './Text';
import {useAnnouncement} from './useAnnouncement';

interface Props {
  month: Month;
  latest: Month;
  onChange: (month: Month) => void;
}

export function MonthStepper({month, latest, onChange}: Props) {
  const {t} = useTranslation();
  const name = useFormats().month(month);
  useAnnouncement(name, {changesOnly: true});
  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        icon={ChevronLeft}
        mirror
        repeats
        label={t('earlierMonth')}
        onPress={() => onChange(addMonths(month, -1))}
      />
      <Text variant="subheading" center role="status" className="flex-1">
        {name}
      </Text>
      <IconButton
        icon={ChevronRight}
        mirror
        repeats
        label={t('laterMonth')}
        disabled={month >= latest}
        onPress={() => onChange(addMonths(month, 1))}
      />
    </View>
  );
}
