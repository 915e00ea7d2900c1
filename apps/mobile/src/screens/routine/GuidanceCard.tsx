import {useFocusEffect} from '@react-navigation/native';
import {memo, useCallback, useState} from 'react';
import {View} from 'react-native';
import {useGuidance} from '#/hooks/guidance';
import {useToday} from '#/hooks/today';
import {AddMealSheet} from '#/screens/meals/AddMealSheet';
import {FinishedStep} from './components/FinishedStep';
import {MoodSheet} from '#/screens/mood/MoodSheet';
import {SuggestionOffer, type StepSheet} from './components/SuggestionOffer';
import {WeekStep} from './components/WeekStep';
import {WorkoutDaysSheet} from '#/screens/workouts/WorkoutDaysSheet';

const MealSheet = memo(AddMealSheet);

/** Home's one suggestion. */
export function GuidanceCard() {
  const today = useToday();
  const {suggestion, finished, weekStep, moveOn} = useGuidance();
  const [sheet, setSheet] = useState<StepSheet>();
  const [offerHeight, setOfferHeight] = useState<number>();
  const closeSheet = useCallback(() => setSheet(undefined), []);

  // Leaving Home clears a finished step. One that is done elsewhere shows as finished on return.
  useFocusEffect(useCallback(() => moveOn, [moveOn]));

  return (
    <>
      {(finished ?? suggestion) && (
        <View
          testID="guidance"
          onLayout={({nativeEvent}) =>
            finished ?? setOfferHeight(nativeEvent.layout.height)
          }
          style={{height: finished && offerHeight}}
          className="justify-center rounded-card bg-card pe-2.5 py-2.5 ps-4">
          {finished ? (
            <FinishedStep
              step={finished}
              hasNext={Boolean(suggestion)}
              onMoveOn={moveOn}
            />
          ) : suggestion === 'weekStep' ? (
            <WeekStep idea={weekStep!} />
          ) : (
            <SuggestionOffer suggestion={suggestion!} onOpenSheet={setSheet} />
          )}
        </View>
      )}
      <MealSheet day={today} open={sheet === 'meal'} onClose={closeSheet} />
      {sheet === 'mood' && <MoodSheet day={today} onClose={closeSheet} />}
      {sheet === 'workoutDays' && <WorkoutDaysSheet onClose={closeSheet} />}
    </>
  );
}
