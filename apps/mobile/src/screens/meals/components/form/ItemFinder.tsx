import {usePreventRemove} from '@react-navigation/native';
import {
  manualItem,
  presetServing,
  servingItem,
  type PlateItem,
} from '@wellness/core';
import {useFormats} from '#/hooks/language';
import {FoodFinder} from '../FoodFinder';

interface Props {
  title: string;
  onFound: (item: PlateItem) => void;
  onBack: () => void;
}

/** Search in place of the form. Every kind of Back returns to the form. */
export function ItemFinder({title, onFound, onBack}: Props) {
  const {editable} = useFormats();
  usePreventRemove(true, onBack);
  return (
    <FoodFinder
      title={title}
      onPick={({foods: [food] = [], name}) =>
        onFound(
          food
            ? servingItem(presetServing(food, []), editable)
            : manualItem(name),
        )
      }
    />
  );
}
