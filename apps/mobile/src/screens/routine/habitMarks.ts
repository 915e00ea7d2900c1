import Droplet from 'lucide-react-native/icons/droplet';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Face from 'lucide-react-native/icons/face-slightly-smiling';
import Footprints from 'lucide-react-native/icons/footprints';
import Utensils from 'lucide-react-native/icons/utensils';

export const HABIT_MARKS = {
  water: {of: Droplet, tone: 'water'},
  meals: {of: Utensils, tone: 'clay'},
  mood: {of: Face, tone: 'ochre'},
  steps: {of: Footprints, tone: 'olive'},
  workouts: {of: Dumbbell, tone: 'clay'},
} as const;
