import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, Icon, Text, Touchable} from '#/components';
import {useBodyWords} from '#/hooks/weight';
import {WeighInSheet} from './WeighInSheet';

interface Props {
  kg: number;
  /** Otherwise `kg` is simply the last weight, and is shown quietly. */
  isTrend: boolean;
  onOpen?: () => void;
}

export function TrendHeader({kg, isTrend, onOpen}: Props) {
  const {t} = useTranslation('target');
  const words = useBodyWords();
  const [weighing, setWeighing] = useState(false);
  const figure = (
    <>
      <View className="flex-row items-center gap-0.5">
        <Text variant="label" tone="quiet">
          {t(isTrend ? 'weight.trend' : 'weight.title')}
        </Text>
        {onOpen && <Icon of={ChevronRight} tone="quiet" size={16} mirror />}
      </View>
      <Text
        testID="weight-now"
        variant={isTrend ? 'title' : 'subheading'}
        tone={isTrend ? 'clay' : 'ink'}>
        {words.weight(kg)}
      </Text>
    </>
  );
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      {onOpen ? (
        <Touchable testID="open-weight" onPress={onOpen} className="grow">
          {figure}
        </Touchable>
      ) : (
        <View className="grow">{figure}</View>
      )}
      <Button
        variant="soft"
        label={t('weight.weighIn')}
        onPress={() => setWeighing(true)}
      />
      {weighing && <WeighInSheet onClose={() => setWeighing(false)} />}
    </View>
  );
}
