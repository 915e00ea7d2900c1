import {render, screen} from '@testing-library/react-native';
import {App} from '../src/App';
import {diary} from '../src/diary';
import {openApp, settle, TODAY} from './support/app';

test('a keychain entry that cannot be decrypted leads to Welcome, with the diary kept', async () => {
  await openApp({kind: 'water', record: {id: 'cup', date: TODAY, ml: 250}});
  const unsent = await diary.readUnsent();
  screen.unmount();

  jest
    .spyOn(jest.requireMock('react-native-keychain'), 'getGenericPassword')
    .mockRejectedValue(new Error('E_STORAGE_ACCESS_ERROR'));
  render(<App />);
  await settle();
  expect(screen.getByText(/Your diary is still on this phone/)).toBeTruthy();
  expect(unsent).not.toEqual([]);
  expect(await diary.readUnsent()).toEqual(unsent);
});
