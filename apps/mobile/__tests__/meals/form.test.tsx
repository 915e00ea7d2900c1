import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {emptyRecipe} from '@wellness/core';
import {Provider} from 'react-redux';
import {Surface} from '../../src/components';
import {diary} from '../../src/diary';
import {storage} from '../../src/lib/storage';
import {RecipeForm} from '../../src/screens/meals/components/own/RecipeForm';
import {NewMealScreen} from '../../src/screens/meals/NewMealScreen';
import {store} from '../../src/state/store';

jest.mock('../../src/session/syncing');
jest.mock('../../src/hooks/catalogue');

const Stack = createNativeStackNavigator();
const day = '2027-02-10';
const routes = [{name: 'Tabs'}, {name: 'NewMeal', params: {day}}];
const Home = () => null;
const logged = () => diary.view.logs['2027-02']?.[day]?.meals ?? [];
const tapSave = () =>
  act(async () => {
    await fireEvent.press(screen.getByTestId('save-meal'));
    // Reads take their turn after the write.
    await diary.read(['2027-01']);
  });

function show(Form: any) {
  render(
    <Provider store={store}>
      <Surface>
        <NavigationContainer initialState={{routes}}>
          <Stack.Navigator>
            <Stack.Screen name="Tabs" component={Home} />
            <Stack.Screen name="NewMeal" component={Form} />
          </Stack.Navigator>
        </NavigationContainer>
      </Surface>
    </Provider>,
  );
}

beforeAll(async () => {
  await diary.open([]);
  await diary.claimFor('owner');
});

test('when the phone cannot store a meal the form keeps it, and Save works again', async () => {
  show(NewMealScreen);
  fireEvent.changeText(screen.getByTestId('meal-name'), 'Ful');
  fireEvent.changeText(screen.getByTestId('meal-kcal'), '٣٠٠');

  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  jest.spyOn(storage, 'setMany').mockRejectedValueOnce(new Error('Disk full'));
  await tapSave();
  expect(logged()).toEqual([]);
  expect(screen.getByTestId('meal-kcal')).toHaveDisplayValue('٣٠٠');

  await tapSave();
  expect(logged()).toMatchObject([{name: 'Ful', kcal: 300}]);
  expect(screen.queryByTestId('save-meal')).toBeNull();
});

test('the recipe form has no text outside a Text, which a phone cannot draw', () => {
  show(() => (
    <RecipeForm
      title="Recipe"
      id="new"
      start={emptyRecipe}
      ourRecipe={() => undefined}
    />
  ));
  const strayIn = (node: any): string[] =>
    typeof node === 'string'
      ? [node]
      : node.type === 'Text'
        ? []
        : (node.children ?? []).flatMap(strayIn);
  expect(screen.getByTestId('add-ingredient')).toBeOnTheScreen();
  expect([screen.toJSON()].flat().flatMap(strayIn)).toEqual([]);
});
