export function useAchievementAwards(): void {}
