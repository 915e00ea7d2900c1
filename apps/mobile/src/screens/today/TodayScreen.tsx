import {View} from 'react-native';
import {Screen} from '#/components';
import {refreshSteps} from '#/hooks/steps';
import {syncNow} from '#/hooks/sync';
import {useToday} from '#/hooks/today';
import {StepsCard} from '#/screens/activity/StepsCard';
import {FastCard} from '#/screens/fasting/FastCard';
import {GuidanceCard} from '#/screens/routine/GuidanceCard';
import {StreakCard} from '#/screens/routine/StreakCard';
import {CareNote} from '#/screens/target/CareNote';
import {WorkoutOfferCard} from '#/screens/workouts/WorkoutOfferCard';
import {CalorieCard} from '#/screens/meals/CalorieCard';
import {DayHeader} from './components/DayHeader';
import {MoodCard} from '#/screens/mood/MoodCard';
import {RefusalNotes} from './components/SyncNotes';
import {WaterCard} from '#/screens/water/WaterCard';
import {useOpenedDay} from './useOpenedDay';

export function TodayScreen() {
  const today = useToday();
  const [day, openDay] = useOpenedDay();
  const isToday = day === today;
  return (
    <Screen onRefresh={() => Promise.all([syncNow(), refreshSteps()])}>
      <DayHeader day={day} today={today} onOpen={openDay} />
      <RefusalNotes />
      {isToday && <FastCard />}
      {isToday && <GuidanceCard />}
      {isToday && <CareNote />}
      <CalorieCard day={day} />
      <View className="flex-row flex-wrap gap-2.5">
        <WaterCard day={day} />
        <StepsCard day={day} />
      </View>
      <MoodCard day={day} isToday={isToday} />
      {isToday && <WorkoutOfferCard />}
      {isToday && <StreakCard />}
    </Screen>
  );
}
