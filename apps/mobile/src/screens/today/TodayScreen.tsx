import type {Day} from '@wellness/core';
import {useState} from 'react';
import {View} from 'react-native';
import {Screen} from '../../components';
import {refreshSteps} from '../../hooks/steps';
import {syncNow} from '../../hooks/sync';
import {useToday} from '../../hooks/today';
import {StepsCard} from '../activity/StepsCard';
import {GuidanceCard} from '../routine/GuidanceCard';
import {StreakCard} from '../routine/StreakCard';
import {WorkoutOfferCard} from '../routine/WorkoutOfferCard';
import {CalorieCard} from './components/CalorieCard';
import {DayHeader} from './components/DayHeader';
import {MoodCard} from './components/MoodCard';
import {SetAsideNote} from './components/SyncNotes';
import {WaterCard} from './components/WaterCard';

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
