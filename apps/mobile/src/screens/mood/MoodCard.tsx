import {useNavigation} from '@react-navigation/native';
import type {Day} from '@wellness/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon, Text, Touchable} from '#/components';
import {ClearMood} from './components/ClearMood';
import {MoodPicker} from './components/MoodPicker';

export function MoodCard({day, isToday}: {day: Day; isToday: boolean}) {
  const {t} = useTranslation('mood');
  const navigation = useNavigation();
  return (
    <View testID="mood-card" className="rounded-card bg-card px-4 pb-3.5 pt-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Touchable
          onPress={() =>
            navigation.navigate('Mood', isToday ? undefined : {day})
          }
          className="shrink grow basis-words-144 flex-row items-center gap-1">
          <Text variant="subheading" className="shrink">
            {t(isToday ? 'askToday' : 'askPast')}
          </Text>
          <Icon of={ChevronRight} tone="quiet" size={18} mirror />
        </Touchable>
        <ClearMood day={day} />
      </View>
      <MoodPicker day={day} />
    </View>
  );
}
