import {platesOf, sittingsOf, totalNutrients, type Day} from '@wellness/core';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Target from 'lucide-react-native/icons/target';
import Utensils from 'lucide-react-native/icons/utensils';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Card,
  EmptyState,
  Heading,
  Row,
  RowGroup,
  Screen,
  Text,
} from '#/components';
import {useLogged} from '#/hooks/diary';
import {useMealTypeLabel} from '#/hooks/fasting';
import {useFormats} from '#/hooks/language';
import {syncNow} from '#/hooks/sync';
import {useVisitedDay} from '#/hooks/visit';
import type {ScreenProps} from '#/navigation/routes';
import {AddMealButton} from './components/day/AddMealButton';
import {CalorieSummary} from './components/day/CalorieSummary';
import {PlateRow} from './components/day/PlateRow';
import {WeekAverageRow} from './components/day/WeekAverageRow';

export function MealsScreen({
  route,
  navigation,
}: ScreenProps<{day?: Day} | undefined>) {
  const [day] = useVisitedDay(route.params?.day);
  const {t} = useTranslation(['mealList', 'foods', 'target', 'common']);
  const meals = useLogged(day, 'meals');
  const labelOf = useMealTypeLabel(day);
  return (
    <Screen
      title={useFormats().day(day)}
      onRefresh={syncNow}
      footer={<AddMealButton day={day} />}>
      <Card main>
        <CalorieSummary day={day} />
      </Card>
      {meals.length === 0 && (
        <Card>
          <EmptyState
            icon={Utensils}
            title={t('empty')}
            message={t('emptyHint')}
          />
        </Card>
      )}
      {sittingsOf(meals).map(({mealType, meals: eaten}) => (
        <View
          key={mealType}
          testID={`meals-${mealType}`}
          className="overflow-hidden rounded-card bg-card pb-1.5">
          <View className="flex-row flex-wrap items-center justify-between px-4 pb-1 pt-3.5">
            <Heading>{labelOf(mealType)}</Heading>
            <Text variant="label" tone="quiet">
              {t('common:units.kcal', {value: totalNutrients(eaten).kcal})}
            </Text>
          </View>
          {platesOf(eaten).map(plate => (
            <PlateRow key={plate[0]!.plateId ?? plate[0]!.id} plate={plate} />
          ))}
        </View>
      ))}
      <RowGroup>
        <WeekAverageRow day={day} />
        <Row
          icon={Target}
          label={t('target:title')}
          detail={t('target:how')}
          onPress={() => navigation.navigate('Target', {day})}
        />
        <Row
          icon={CookingPot}
          label={t('foods:own.title')}
          detail={t('foods:own.holds')}
          onPress={() => navigation.navigate('MyFoods')}
        />
      </RowGroup>
    </Screen>
  );
}
