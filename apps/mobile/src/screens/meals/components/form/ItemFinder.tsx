import {usePreventRemove} from '@react-navigation/native';
import {foodItem, manualItem, type PlateItem} from '@wellness/core';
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
      onPick={food => onFound(foodItem(food, editable))}
      onManual={name => onFound(manualItem(name))}
    />
  );
}
