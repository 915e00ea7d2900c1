import {useNavigation} from '@react-navigation/native';
import type {Day} from '@wellness/core';
import {Card, Touchable} from '#/components';
import {AddMealButton} from './components/day/AddMealButton';
import {CalorieSummary} from './components/day/CalorieSummary';

export function CalorieCard({day}: {day: Day}) {
  const navigation = useNavigation();
  return (
    <Card main>
      <Touchable
        testID="calorie-card"
        onPress={() => navigation.navigate('Meals', {day})}>
        <CalorieSummary day={day} />
      </Touchable>
      <AddMealButton day={day} />
    </Card>
  );
}
