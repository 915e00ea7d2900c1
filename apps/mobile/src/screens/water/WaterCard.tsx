import {useNavigation} from '@react-navigation/native';
import type {Day} from '@wellness/core';
import Droplet from 'lucide-react-native/icons/droplet';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {IconButton, MetricCard} from '#/components';
import {dayParams} from '#/hooks/visit';
import {useWater} from '#/hooks/water';

export function WaterCard({day}: {day: Day}) {
  const {t} = useTranslation('water');
  const navigation = useNavigation();
  const {entries, totalMl, goalMl, leftMl, addCup} = useWater(day);
  return (
    <MetricCard
      testID="water-card"
      icon={Droplet}
      tone="water"
      title={t('title')}
      figure={t('cups', {count: entries.length})}
      note={
        totalMl === 0
          ? t('left', {value: leftMl})
          : t(leftMl > 0 ? 'totalAndLeft' : 'totalAndReached', {
              total: totalMl,
              left: leftMl,
            })
      }
      share={totalMl / goalMl}
      onPress={() => navigation.navigate('Water', dayParams(day))}
      button={
        <IconButton
          testID="add-cup"
          round
          repeats
          variant="water"
          icon={Plus}
          label={t('addCup')}
          onPress={addCup}
        />
      }
    />
  );
}
