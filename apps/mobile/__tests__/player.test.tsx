import Speech from '@mhpdev/react-native-speech';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {queryClient} from '../src/api/queryCache';
import {diary} from '../src/diary';
import {chooseLocale} from '../src/hooks/language';
import {findVoice} from '../src/lib/voice';
import {openApp, press, settle, TODAY} from './support/app';

const WORKOUT = {
  id: 's1-warmup-1',
  season: 1,
  level: 'warmup',
  order: 1,
  titleEn: 'A short film',
  videoUrl: 'film.mp4',
  posterUrl: null,
  durationSec: 10,
  segments: [],
};

jest.mock('react-native-video', () => {
  const {Component} = require('react');
  const Host = 'Video';
  return class extends Component {
    seek() {}
    render() {
      return <Host {...this.props} testID="video" />;
    }
  };
});

async function playThrough() {
  for (const currentTime of [2, 4, 6, 8, 10]) {
    await act(() => jest.advanceTimersByTimeAsync(2000));
    fireEvent(screen.getByTestId('video'), 'progress', {currentTime});
  }
  fireEvent(screen.getByTestId('video'), 'end');
  await settle();
}

test('a workout done twice in a row counts twice, and never takes the sound from other apps', async () => {
  chooseLocale('en');
  queryClient.setQueryData(['catalogue', 'workouts'], {
    workouts: [WORKOUT],
    moves: [],
  });
  await openApp();
  await press('Workouts');
  await press(WORKOUT.titleEn);
  expect(screen.getByTestId('video').props).toMatchObject({
    muted: false,
    mixWithOthers: 'mix',
    disableFocus: true,
  });
  await playThrough();
  await press('Play');
  await playThrough();
  expect(diary.view.logs['2027-02'][TODAY].workouts).toHaveLength(2);
});

test('only a voice on the device speaks', async () => {
  const voice = (identifier, quality) => ({
    identifier,
    quality,
    language: 'ar',
  });
  const online = voice('ar-xa-x-arc-network', 'Enhanced');
  jest
    .spyOn(Speech, 'getAvailableVoices')
    .mockResolvedValueOnce([online])
    .mockResolvedValueOnce([online, voice('ar-xa-x-arc-local', 'Default')]);
  const speak = jest.spyOn(Speech, 'speak');

  expect(await findVoice('ar')).toBeUndefined();
  (await findVoice('ar')).say('راحة');
  expect(speak).toHaveBeenCalledWith(
    'راحة',
    expect.objectContaining({voice: 'ar-xa-x-arc-local'}),
  );
});
