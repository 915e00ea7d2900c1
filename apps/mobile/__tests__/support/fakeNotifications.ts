const [NOT_DETERMINED, DENIED, AUTHORIZED] = [-1, 0, 1];

/** Notifee's native module, written from its source. */
export function fakeNotifications() {
  const state = {
    userAllows: true,
    authorizationStatus: NOT_DETERMINED,
    prompts: 0,
    pending: {} as Record<string, {notification: any; trigger: any}>,
    blockedChannels: [] as string[],
    /** The notification whose tap started the app. */
    launchedBy: null,
    settingsOpened: 0,
    batteryLimited: false,
    /** While set, scheduling waits for it. */
    slowness: null as Promise<void> | null,
  };
  const settings = async () => ({
    authorizationStatus: state.authorizationStatus,
  });
  const cancel = async (ids = Object.keys(state.pending)) =>
    ids.forEach(id => delete state.pending[id]);

  const NotifeeApiModule = {
    ANDROID_API_LEVEL: 36,
    addListener() {},
    removeListeners() {},
    getNotificationSettings: settings,
    requestPermission() {
      if (state.authorizationStatus === NOT_DETERMINED) {
        state.prompts++;
        state.authorizationStatus = state.userAllows ? AUTHORIZED : DENIED;
      }
      return settings();
    },
    async createChannels() {},
    isChannelBlocked: async id => state.blockedChannels.includes(id),
    async createTriggerNotification(notification, trigger) {
      await state.slowness;
      state.pending[notification.id] = {notification, trigger};
    },
    getTriggerNotifications: async () => Object.values(state.pending),
    cancelAllNotifications: cancel,
    cancelAllNotificationsWithIds: cancel,
    cancelTriggerNotificationsWithIds: cancel,
    getInitialNotification: async () =>
      state.launchedBy && {notification: state.launchedBy},
    openNotificationSettings: async () => void state.settingsOpened++,
    isBatteryOptimizationEnabled: async () => state.batteryLimited,
    openBatteryOptimizationSettings: async () => void state.settingsOpened++,
  };

  return {state, modules: {NotifeeApiModule}};
}
