import type * as Native from '.';

const nothing = () => Promise.resolve();

// A browser cannot ring while it is closed. It only edits the settings, which sync to the phone.
export const {
  CAN_REMIND,
  reminderPermission,
  askToRemindOnce,
  allowReminders,
  scheduleReminders,
  cancelAllReminders,
  onReminderTap,
}: typeof Native = {
  CAN_REMIND: false,
  reminderPermission: () => Promise.resolve({allowed: false, muted: []}),
  askToRemindOnce: nothing,
  allowReminders: nothing,
  scheduleReminders: nothing,
  cancelAllReminders: nothing,
  onReminderTap: () => () => {},
};
