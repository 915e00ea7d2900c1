import {addMonths, type Month} from '@wellness/core';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFormats} from '#/hooks/language';
import {IconButton} from './Button';
import {Text} from './Text';

interface Props {
  month: Month;
  latest: Month;
  onChange: (month: Month) => void;
}

export function MonthStepper({month, latest, onChange}: Props) {
  const {t} = useTranslation();
  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        icon={ChevronLeft}
        mirror
        label={t('earlierMonth')}
        onPress={() => onChange(addMonths(month, -1))}
      />
      <Text variant="subheading" center aria-live="polite" className="flex-1">
        {useFormats().month(month)}
      </Text>
      <IconButton
        icon={ChevronRight}
        mirror
        label={t('laterMonth')}
        disabled={month >= latest}
        onPress={() => onChange(addMonths(month, 1))}
      />
    </View>
  );
}
