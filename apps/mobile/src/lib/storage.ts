import {createAsyncStorage} from '@react-native-async-storage/async-storage';

/** The app's only store, so one `clear()` erases everything. A named store writes atomically. */
export const storage = createAsyncStorage('rifq');

export function storedValue<Value>(key: string) {
  return {
    read: async () =>
      JSON.parse((await storage.getItem(key)) ?? 'null') as Value | null,
    write: (value: Value) => storage.setItem(key, JSON.stringify(value)),
    remove: () => storage.removeItem(key),
  };
}
