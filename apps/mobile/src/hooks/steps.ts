export function useStepUpkeep(): void {}
export async function refreshSteps(): Promise<void> {}
