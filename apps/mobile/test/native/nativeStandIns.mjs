// What the native half of a phone gives the JavaScript, as far as the first screen needs it.

const nothing = () => {};

/** Has the given members, and any other method does nothing. */
const withAnyMethod = (members = {}, anyMethod = nothing) =>
  new Proxy(members, {
    get: (known, name) =>
      name in known || typeof name === 'symbol' || name === 'then'
        ? known[name]
        : anyMethod,
  });

const SCREEN = {width: 390, height: 844, scale: 1, fontScale: 1};
const FRAME = {x: 0, y: 0, ...SCREEN};
const INSETS = {top: 24, right: 0, bottom: 16, left: 0};

const CONSTANTS = {
  AppState: {initialAppState: 'active'},
  DeviceInfo: {Dimensions: {window: SCREEN, screen: SCREEN}},
  FileAccess: {CacheDir: '/app/Library/Caches', DocumentDir: '/app/Documents'},
  PlatformConstants: {
    Version: 36,
    osVersion: '26.0',
    reactNativeVersion: {major: 0, minor: 86, patch: 0},
  },
  RNCSafeAreaContext: {initialWindowMetrics: {insets: INSETS, frame: FRAME}},
  SourceCode: {scriptURL: 'file:///main.jsbundle'},
};

const METHODS = {
  Appearance: {getColorScheme: () => 'light'},
  FileAccess: {ls: async () => []},
  NativeMicrotasksCxx: {queueMicrotask},
  NativePerformanceCxx: {
    now: () => performance.now(),
    getSupportedPerformanceEntryTypes: () => [],
  },
  RNAsyncStorage: {getValues: async () => []},
  RNCNetInfo: {
    getCurrentState: async () => ({type: 'none', isConnected: false}),
  },
  RNKeychainManager: {getGenericPasswordForOptions: async () => false},
  RNLocalize: {
    getCountry: () => 'EG',
    uses24HourClock: () => false,
    getLocales: () => [
      {
        languageCode: 'ar',
        countryCode: 'EG',
        languageTag: 'ar-EG',
        isRTL: true,
      },
    ],
  },
};

/** `report` is told of each text drawn and each error that reaches the native side. */
export function nativeGlobals(report) {
  const moduleNamed = name =>
    withAnyMethod(
      {getConstants: () => CONSTANTS[name] ?? {}, ...METHODS[name]},
      async () => {},
    );
  let sendEvent;
  const clone = node => ({...node});
  return {
    setTimeout,
    clearTimeout,
    setInterval,
    clearInterval,
    requestAnimationFrame: draw => setTimeout(draw, 16),
    cancelAnimationFrame: clearTimeout,
    HermesInternal: {hasPromise: () => true},
    nativeLoggingHook: report.log,
    RN$Bridgeless: true,
    RN$registerCallableModule: nothing,
    RN$handleException: report.error,
    __nativeComponentRegistry__hasComponent: () => true,
    // Android is asked for each legacy view when it is first drawn. iOS lists them all here.
    RN$LegacyInterop_UIManager_getConstants: () => ({
      BVLinearGradient: {NativeProps: {}},
    }),
    RN$LegacyInterop_UIManager_getDefaultEventTypes: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => ({
      NativeProps: {},
    }),
    nativeModuleProxy: new Proxy(
      {NativeReactNativeFeatureFlagsCxx: withAnyMethod({}, () => false)},
      {
        get: (made, name) =>
          name in made ? made[name] : (made[name] = moduleNamed(name)),
      },
    ),
    nativeFabricUIManager: withAnyMethod({
      registerEventHandler: handler => (sendEvent = handler),
      createNode(_tag, name, _root, props, handle) {
        if (name === 'RNCSafeAreaProvider')
          setTimeout(() =>
            sendEvent(handle, 'topInsetsChange', {
              insets: INSETS,
              frame: FRAME,
            }),
          );
        if (name === 'RCTRawText') report.text(props.text);
        return {name};
      },
      cloneNode: clone,
      cloneNodeWithNewChildren: clone,
      cloneNodeWithNewProps: clone,
      cloneNodeWithNewChildrenAndProps: clone,
    }),
    __workletsModuleProxy: withAnyMethod({}, () => ({})),
    __reanimatedModuleProxy: withAnyMethod(),
    NitroModulesProxy: withAnyMethod({version: '0.37.2'}, () =>
      withAnyMethod({}, async () => withAnyMethod()),
    ),
  };
}
