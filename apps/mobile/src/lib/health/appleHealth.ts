import {addDays, localMoment, type Day} from '@wellness/core';
import {Linking, NativeModules} from 'react-native';
import type {
  AppleHealthKit,
  HealthPermission,
  HealthValue,
} from 'react-native-health';
import type {HealthStore} from './contract';

// The library's own entry copies this module, which loses its methods under the New Architecture.
const kit = NativeModules.AppleHealthKit as AppleHealthKit;

const STEP_COUNT = 'StepCount' as HealthPermission;
// The library slices by minutes, and 1,440 of them are not a day when the clocks change.
const BUCKET_MINUTES = 60;

function answerTo<Result>(
  call: (reply: (error: unknown, result: Result) => void) => void,
) {
  return new Promise<Result>((resolve, reject) =>
    call((cause, result) =>
      cause ? reject(new Error('HealthKit refused', {cause})) : resolve(result),
    ),
  );
}

export const appleHealth: HealthStore = {
  name: 'appleHealth',

  async permission() {
    const available = await answerTo<boolean>(reply => kit.isAvailable(reply));
    return available ? 'undisclosed' : 'unsupported';
  },

  askToRead: () =>
    answerTo(reply =>
      kit.initHealthKit({permissions: {read: [STEP_COUNT], write: []}}, reply),
    ),

  async dailySteps(from, to) {
    const buckets = await answerTo<HealthValue[]>(reply =>
      kit.getDailyStepCountSamples(
        {
          startDate: localMoment(from).toISOString(),
          endDate: localMoment(addDays(to, 1)).toISOString(),
          period: BUCKET_MINUTES,
        },
        reply,
      ),
    );
    const totals = new Map<Day, number>();
    for (const {startDate, value} of buckets) {
      // The start is written in local time. The bucket that begins at the end is included too.
      const date = startDate.slice(0, 10);
      if (date <= to) totals.set(date, (totals.get(date) ?? 0) + value);
    }
    return [...totals].map(([date, steps]) => ({
      date,
      steps: Math.round(steps),
    }));
  },

  // Access is changed in the Health app, not on the app's own page in Settings.
  openSettings: () => Linking.openURL('x-apple-health://'),
};
