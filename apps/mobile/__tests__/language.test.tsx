import {screen} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';
import {i18n} from '../src/i18n';
import {openApp, press} from './support/app';

jest.mock('react-native-localize', () => ({
  findBestLanguageTag: () => ({languageTag: 'ar', isRTL: true}),
  getCountry: () => 'EG',
  uses24HourClock: () => false,
}));

function directionAround(element) {
  const style =
    typeof element.type === 'string' && StyleSheet.flatten(element.props.style);
  return style?.direction ?? directionAround(element.parent);
}

test('an Arabic phone starts in Arabic, and runs left to right once the app is set to English', async () => {
  await openApp();
  await press('حسابي');
  expect(directionAround(screen.getByText('المتجر'))).toBe('rtl');

  await press(/English/);
  expect(directionAround(screen.getByText('Shop'))).toBe('ltr');
  expect(screen.getByText('Shop')).toHaveStyle({
    textAlign: 'left',
    writingDirection: 'ltr',
  });
});

test('Arabic has all six plural forms with only the Intl that Hermes has', () => {
  const forms = [0, 1, 2, 3, 11, 100].map(count =>
    i18n
      .t('reports:counts.workouts', {count, lng: 'ar'})
      .replace(/\p{N}+ /u, ''),
  );
  expect(forms).toEqual([
    'لا تمارين',
    'تمرين واحد',
    'تمرينان',
    'تمارين',
    'تمرينًا',
    'تمرين',
  ]);
});
