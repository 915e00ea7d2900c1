import {execFileSync} from 'node:child_process';
import {screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import 'react-native-css-interop/dist/runtime/components';
import {injectData} from 'react-native-css-interop/dist/runtime/native/styles';
import palettes from '../src/themes/palettes.json';
import {openApp, press} from './support/app';

// The app's classes, compiled as Metro does for a phone. A browser reads them as CSS instead.
const compiled = JSON.parse(
  execFileSync(process.execPath, [`${__dirname}/support/compileClasses.js`], {
    env: {...process.env, NATIVEWIND_OS: 'ios'},
  }).toString(),
);
injectData(compiled);

test('phones understand every class that the app uses', () => {
  // Tailwind also takes plain words in the code, such as `filter`, for classes.
  const dropped = Object.entries<any>(compiled.rules).filter(
    ([name, rule]) => name.includes('-') && rule.warnings?.length,
  );
  expect(dropped.map(([name]) => name)).toEqual([]);
});

test('colours and type reach native views, and room for words grows with the text size', async () => {
  Dimensions.set({window: {width: 360, height: 720, scale: 3, fontScale: 1.5}});
  await openApp();
  expect(screen.getByTestId('add-meal')).toHaveStyle({
    backgroundColor: palettes.light.colors.clay,
    borderRadius: 14,
    minHeight: 48,
  });
  expect(screen.getByTestId('eaten')).toHaveStyle({
    fontFamily: 'Rubik-SemiBold',
    fontSize: 24,
    lineHeight: 30,
  });

  await press('Add a meal');
  expect(screen.getByTestId('meal-by-hand')).toHaveStyle({
    backgroundColor: palettes.light.colors.tint,
    flexBasis: 132,
  });
});
