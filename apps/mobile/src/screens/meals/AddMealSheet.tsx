import type {Day} from '@wellness/core';

export function AddMealSheet(_: {
  day: Day;
  open: boolean;
  onClose: () => void;
}) {
  return null;
}
