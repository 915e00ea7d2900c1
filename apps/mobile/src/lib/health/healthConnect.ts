import {addDays, localMoment} from '@wellness/core';
import {Linking} from 'react-native';
import {
  aggregateGroupByPeriod,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';
import type {HealthStore} from './contract';

const {SDK_AVAILABLE, SDK_UNAVAILABLE} = SdkAvailabilityStatus;
const STORE_PAGE =
  'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';

export const healthConnect: HealthStore = {
  name: 'healthConnect',

  async permission() {
    const status = await getSdkStatus();
    if (status === SDK_UNAVAILABLE) return 'unsupported';
    if (status !== SDK_AVAILABLE) return 'notInstalled';
    await initialize();
    const granted = await getGrantedPermissions();
    return granted.some(({recordType}) => recordType === 'Steps')
      ? 'granted'
      : 'withheld';
  },

  askToRead: () =>
    requestPermission([{accessType: 'read', recordType: 'Steps'}]),

  async dailySteps(from, to) {
    // Every bucket starts at the first one's hour, so a day whose midnight a clock change skipped cannot lead.
    const first = localMoment(from).getHours() === 0 ? from : addDays(from, -1);
    const buckets = await aggregateGroupByPeriod({
      recordType: 'Steps',
      timeRangeFilter: {
        operator: 'between',
        startTime: localMoment(first).toISOString(),
        endTime: localMoment(addDays(to, 1)).toISOString(),
      },
      timeRangeSlicer: {period: 'DAYS', length: 1},
    });
    // A bucket's start comes back as local time, with no zone.
    return buckets
      .map(({startTime, result}) => ({
        date: startTime.slice(0, 10),
        steps: result.COUNT_TOTAL,
      }))
      .filter(({date}) => date >= from && date <= to);
  },

  async openSettings() {
    // Opening Health Connect when it is missing would crash the app.
    if ((await getSdkStatus()) === SDK_AVAILABLE) openHealthConnectSettings();
    else await Linking.openURL(STORE_PAGE);
  },
};
