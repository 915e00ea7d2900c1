import {useNavigation} from '@react-navigation/native';
import type {Day} from '@wellness/core';
import {Card, Touchable} from '#/components';
import {dayParams} from '#/hooks/visit';
import {AddMealButton} from './components/day/AddMealButton';
import {CalorieSummary} from './components/day/CalorieSummary';
import {MealsInBrief} from './components/day/MealsInBrief';

export function CalorieCard({day}: {day: Day}) {
  const navigation = useNavigation();
  return (
    <Card main>
      <Touchable
        testID="calorie-card"
        onPress={() => navigation.navigate('Meals', dayParams(day))}>
        <CalorieSummary day={day} />
        <MealsInBrief day={day} />
      </Touchable>
      <AddMealButton day={day} />
    </Card>
  );
}
