import {useNavigation} from '@react-navigation/native';
import Award from 'lucide-react-native/icons/award';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Sprout from 'lucide-react-native/icons/sprout';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon, Text, Touchable} from '#/components';

const DOORS = [
  ['Streaks', 'streaks.title', {of: Sprout, tone: 'olive'}],
  ['Achievements', 'achievements.title', {of: Award, tone: 'ochre'}],
  ['WeeklyReport', 'reports:week.title', {of: ChartColumn, tone: 'clay'}],
  ['Months', 'reports:month.title', {of: CalendarDays, tone: 'water'}],
] as const;

/** The rest of Progress, each part one tap away. */
export function Doors() {
  const {t} = useTranslation(['progress', 'reports']);
  const navigation = useNavigation();
  return (
    <View className="flex-row flex-wrap gap-2.5">
      {DOORS.map(([route, title, mark]) => (
        <Touchable
          key={route}
          onPress={() => navigation.navigate(route)}
          className="grow basis-words-128 flex-row items-center gap-2 rounded-card bg-card py-3.5 pe-1 ps-3">
          <Icon {...mark} size={20} />
          <Text variant="label" weight="medium" className="flex-1">
            {t(title)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
