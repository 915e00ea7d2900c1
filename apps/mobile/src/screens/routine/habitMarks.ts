import Droplet from 'lucide-react-native/icons/droplet';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Face from 'lucide-react-native/icons/face-slightly-smiling';
import Footprints from 'lucide-react-native/icons/footprints';
import Moon from 'lucide-react-native/icons/moon';
import Utensils from 'lucide-react-native/icons/utensils';

export const HABIT_MARKS = {
  water: {of: Droplet, tone: 'water'},
  meals: {of: Utensils, tone: 'clay'},
  mood: {of: Face, tone: 'ochre'},
  steps: {of: Footprints, tone: 'olive'},
  workouts: {of: Dumbbell, tone: 'olive'},
} as const;

export const AREA_MARKS = {
  food: HABIT_MARKS.meals,
  water: HABIT_MARKS.water,
  movement: HABIT_MARKS.steps,
  rest: {of: Moon, tone: 'ochre'},
} as const;
