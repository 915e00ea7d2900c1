import dayjs from 'dayjs';

const READ_STEPS = {accessType: 'read', recordType: 'Steps'};
const SHARING_DENIED = 1;

const refusal = (code: string) => Object.assign(new Error(code), {code});

/** The native modules of react-native-health-connect and react-native-health, written from their source. */
export function fakeHealthStore() {
  const state = {
    /** Health Connect: 1 unavailable, 2 needs installing, 3 available. */
    sdkStatus: 3,
    userAllows: true,
    granted: false,
    broken: false,
    /** The store's own total for each day, with overlapping sources counted once. */
    totals: {} as Record<string, number>,
    /** Today's records from every source, overlaps included. */
    rawRecords: [] as number[],
    requests: [] as unknown[],
    settingsOpened: 0,
  };
  let initialised = false;

  function prompt(permissions: unknown) {
    state.requests.push(permissions);
    state.granted = state.userAllows;
  }
  function grantedList() {
    if (!initialised) throw refusal('CLIENT_NOT_INITIALIZED');
    return state.granted ? [READ_STEPS] : [];
  }
  const totalsBetween = (start: string, end: string) =>
    Object.entries(state.totals).filter(
      ([day]) => !dayjs(day).isBefore(start) && dayjs(day).isBefore(end),
    );

  const HealthConnect = {
    getSdkStatus: async () => state.sdkStatus,
    async initialize() {
      if (state.sdkStatus !== 3) throw refusal('SERVICE_UNAVAILABLE');
      return (initialised = true);
    },
    getGrantedPermissions: async () => grantedList(),
    async requestPermission(permissions) {
      prompt(permissions);
      return grantedList();
    },
    readRecords: async () => ({
      records: state.rawRecords.map(count => ({count})),
    }),
    async aggregateGroupByPeriod({timeRangeFilter: {startTime, endTime}}) {
      if (grantedList().length === 0) throw refusal('PERMISSION_ERROR');
      if (state.broken) throw refusal('IO_EXCEPTION');
      if (!startTime.endsWith('Z')) throw refusal('UNKNOWN_ERROR');
      return totalsBetween(startTime, endTime).map(([day, steps]) => ({
        startTime: `${day}T00:00`,
        result: {COUNT_TOTAL: steps, dataOrigins: []},
      }));
    },
    openHealthConnectSettings: () => void state.settingsOpened++,
  };

  const AppleHealthKit = {
    isAvailable: reply => reply(null, state.sdkStatus !== 1),
    initHealthKit({permissions}, reply) {
      prompt(permissions);
      reply(null, true);
    },
    // The status concerns writing alone, so it says "denied" even when reading is allowed.
    getAuthStatus: (_, reply) =>
      reply(null, {permissions: {read: [SHARING_DENIED]}}),
    getSamples: (_, reply) =>
      reply(
        null,
        state.rawRecords.map(quantity => ({quantity})),
      ),
    getDailyStepCountSamples({startDate, endDate}, reply) {
      // The library only logs a query's error, and answers with an empty list.
      const totals =
        state.granted && !state.broken ? totalsBetween(startDate, endDate) : [];
      const hours = totals.flatMap(([day, steps]) =>
        [1, 12, 23].map(hour => ({
          startDate: dayjs(day).hour(hour).format('YYYY-MM-DDTHH:mm:ss.SSSZZ'),
          value: steps / 3,
        })),
      );
      reply(null, hours.reverse());
    },
  };

  return {state, modules: {HealthConnect, AppleHealthKit}};
}
