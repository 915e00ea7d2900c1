import Activity from 'lucide-react-native/icons/activity';
import Bike from 'lucide-react-native/icons/bike';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Footprints from 'lucide-react-native/icons/footprints';
import Shoe from 'lucide-react-native/icons/sport-shoe';
import Ball from 'lucide-react-native/icons/volleyball';
import Pool from 'lucide-react-native/icons/waves-ladder';

export const SPORT_ICONS = {
  walk: Footprints,
  run: Shoe,
  gym: Dumbbell,
  football: Ball,
  swim: Pool,
  cycle: Bike,
  other: Activity,
};
