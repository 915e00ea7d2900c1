import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../navigation/routes';
import {FoodFinder} from './components/FoodFinder';

export function FoodSearchScreen({
  route,
  navigation,
}: ScreenProps<'FoodSearch'>) {
  const {day} = route.params;
  const {t} = useTranslation('meals');
  return (
    <FoodFinder
      title={t('sheet.search')}
      onPick={food => navigation.navigate('NewMeal', {day, food})}
      onManual={name => navigation.navigate('NewMeal', {day, name})}
    />
  );
}
