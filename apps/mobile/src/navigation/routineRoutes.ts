import {LookBackScreen} from '../screens/progress/LookBackScreen';
import {FastingScreen} from '../screens/routine/FastingScreen';
import {RoutineScreen} from '../screens/routine/RoutineScreen';

export type RoutineRoutes = Record<
  'Routine' | 'Fasting' | 'LookBack',
  undefined
>;

export const routineScreens = {
  Routine: RoutineScreen,
  Fasting: FastingScreen,
  LookBack: LookBackScreen,
};
