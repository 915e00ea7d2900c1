import type * as Native from './deviceName';

// Each one's user agent also names those after it.
const BROWSERS = {
  Edge: /Edg/,
  Firefox: /Firefox|FxiOS/,
  Chrome: /Chrome|CriOS/,
  Safari: /Safari/,
};
const SYSTEMS = {
  iPhone: /iPhone/,
  iPad: /iPad/,
  Android: /Android/,
  Windows: /Windows/,
  Mac: /Mac/,
  Linux: /Linux/,
};

const firstOf = (names: Record<string, RegExp>) =>
  Object.keys(names).find(name => names[name]!.test(navigator.userAgent)) ?? [];

export const deviceName: typeof Native.deviceName = () =>
  [BROWSERS, SYSTEMS].flatMap(firstOf).join(' · ') || 'Web';
