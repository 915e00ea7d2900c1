import {act, renderHook} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {useOverlayTurns} from '../../src/screens/meals/overlayTurns';

function swapSheetForDialog(system: 'ios' | 'android') {
  Platform.OS = system;
  const {result, rerender} = renderHook(useOverlayTurns<string>, {
    initialProps: 'sheet',
  });
  rerender('dialog');
  return {
    shown: () => ['sheet', 'dialog'].filter(name => result.current(name).open),
    sheetLeaves: () => act(() => result.current('sheet').onGone()),
  };
}

test('on iOS the dialog waits until the sheet has left', () => {
  const {shown, sheetLeaves} = swapSheetForDialog('ios');
  expect(shown()).toEqual([]);
  sheetLeaves();
  expect(shown()).toEqual(['dialog']);
});

test('Android, which never reports that, swaps them at once', () => {
  expect(swapSheetForDialog('android').shown()).toEqual(['dialog']);
});
