import type {Day} from '@wellness/core';
import {useState} from 'react';
import {View} from 'react-native';
import {Screen} from '#/components';
import {refreshSteps} from '#/hooks/steps';
import {syncNow} from '#/hooks/sync';
import {useToday} from '#/hooks/today';
import {StepsCard} from '#/screens/activity/StepsCard';
import {GuidanceCard} from '#/screens/routine/GuidanceCard';
import {StreakCard} from '#/screens/routine/StreakCard';
import {WorkoutOfferCard} from '#/screens/workouts/WorkoutOfferCard';
import {CalorieCard} from '#/screens/meals/CalorieCard';
import {DayHeader} from './components/DayHeader';
import {MoodCard} from '#/screens/mood/MoodCard';
import {SetAsideNote} from './components/SyncNotes';
import {WaterCard} from '#/screens/water/WaterCard';

export function TodayScreen() {
  const today = useToday();
  // A day that was opened yesterday is let go at midnight, so new entries never land on it by surprise.
  const [opened, setOpened] = useState<{day: Day; on: Day} | null>(null);
  const day = opened?.on === today ? opened.day : today;
  const isToday = day === today;
  return (
    <Screen onRefresh={() => Promise.all([syncNow(), refreshSteps()])}>
      <DayHeader
        day={day}
        today={today}
        onOpen={chosen => setOpened({day: chosen, on: today})}
      />
      <SetAsideNote />
      {isToday && <GuidanceCard />}
      <CalorieCard day={day} />
      <View className="flex-row flex-wrap gap-2.5">
        <WaterCard day={day} isToday={isToday} />
        <StepsCard day={day} />
      </View>
      <MoodCard day={day} isToday={isToday} />
      {isToday && <WorkoutOfferCard />}
      {isToday && <StreakCard />}
    </Screen>
  );
}
