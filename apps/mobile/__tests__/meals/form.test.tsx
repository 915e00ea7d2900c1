import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Provider} from 'react-redux';
import {Surface} from '../../src/components';
import {diary} from '../../src/diary';
import {storage} from '../../src/lib/storage';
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

test('when the phone cannot store a meal the form keeps it, and Save works again', async () => {
  await diary.open([]);
  await diary.claimFor('owner');
  render(
    <Provider store={store}>
      <Surface>
        <NavigationContainer initialState={{routes}}>
          <Stack.Navigator>
            <Stack.Screen name="Tabs" component={Home} />
            <Stack.Screen name="NewMeal" component={NewMealScreen as any} />
          </Stack.Navigator>
        </NavigationContainer>
      </Surface>
    </Provider>,
  );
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
