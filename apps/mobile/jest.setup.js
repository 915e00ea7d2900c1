require('react-native-reanimated').setUpTests();

// Hermes lacks these, so the app and its libraries must manage without them here too.
for (const name of Object.getOwnPropertyNames(Intl)) {
  if (
    !/^(Collator|DateTimeFormat|NumberFormat|getCanonicalLocales)$/.test(name)
  )
    delete Intl[name];
}
delete Array.prototype.toSorted;
delete globalThis.structuredClone;

// Each library's own stand-in for its native half.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@mhpdev/react-native-speech', () =>
  require('@mhpdev/react-native-speech/jest'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-localize', () =>
  require('react-native-localize/mock/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native-keychain', () => {
  let item = false;
  return {
    ACCESSIBLE: {},
    STORAGE_TYPE: {},
    getGenericPassword: async () => item,
    setGenericPassword: async (username, password) =>
      (item = {username, password}),
    resetGenericPassword: async () => (item = false),
  };
});

// These cannot load without a phone. A test that uses one gives its own stand-in.
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('@sentry/react-native', () => ({}));
jest.mock('react-native-date-picker', () => 'DatePicker');
jest.mock('react-native-file-access', () => ({
  Dirs: {CacheDir: '/app/Caches', DocumentDir: '/app/Documents'},
  FileSystem: {ls: async () => [], unlink: async () => {}},
}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-nitro-image', () => ({}));
jest.mock('react-native-video', () => 'Video');
jest.mock('react-native-vision-camera', () => ({}));

// The health and notification libraries run for real, over stand-ins for their native modules.
Object.assign(
  require('react-native').NativeModules,
  require('./__tests__/support/device').nativeModules,
);
