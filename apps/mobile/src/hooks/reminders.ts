export function useReminderUpkeep(): void {}
