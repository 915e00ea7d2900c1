import type * as Native from '.';

const nothing = () => Promise.resolve();

// A browser cannot ring while it is closed. It only edits the settings, which sync to the phone.
export const {
  CAN_REMIND,
  reminderPermission,
  askToRemindOnce,
  allowReminders,
  openBatterySettings,
  scheduleReminders,
  cancelAllReminders,
  onReminderTap,
}: typeof Native = {
  CAN_REMIND: false,
  reminderPermission: () =>
    Promise.resolve({allowed: false, muted: [], batteryLimited: false}),
  askToRemindOnce: nothing,
  allowReminders: nothing,
  openBatterySettings: nothing,
  scheduleReminders: nothing,
  cancelAllReminders: nothing,
  onReminderTap: () => () => {},
};
