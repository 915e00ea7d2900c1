import {useNavigation} from '@react-navigation/native';
import {daysKept, IDEAS, type Idea} from '@wellness/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon, Text, Touchable} from '#/components';
import {useDayLogs} from '#/hooks/diary';
import {useIdeaWords} from '#/hooks/ideas';
import {useToday} from '#/hooks/today';
import {useWorkoutCatalogue} from '#/hooks/workouts';
import {AREA_MARKS} from '../habitMarks';

export function WeekStep({idea}: {idea: Idea}) {
  const {t} = useTranslation('ideas');
  const navigation = useNavigation();
  const today = useToday();
  const logs = useDayLogs(today, today) ?? [];
  const workouts = useWorkoutCatalogue().data?.workouts ?? [];
  const {area, needsWholeDay} = IDEAS[idea.kind];
  const done = !needsWholeDay && daysKept(idea, logs, {workouts}) > 0;
  return (
    <Touchable
      testID="suggestion-weekStep"
      onPress={() => navigation.navigate('LookBack')}
      className="flex-row items-center gap-3 pe-1.5">
      {done ? (
        <Icon of={CircleCheck} tone="olive" />
      ) : (
        <Icon {...AREA_MARKS[area]} />
      )}
      <View className="flex-1">
        <Text weight="medium">{useIdeaWords().step(idea)}</Text>
        <Text variant="label" tone="quiet">
          {t(done ? 'doneToday' : 'thisWeek')}
        </Text>
      </View>
      <Icon of={ChevronRight} tone="quiet" size={18} mirror />
    </Touchable>
  );
}
