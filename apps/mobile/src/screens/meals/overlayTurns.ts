import {useState} from 'react';
import {Platform} from 'react-native';

/** Gives each overlay its props so that one shows at a time: iOS cannot present one while another is leaving. */
export function useOverlayTurns<Name extends string>(wanted: Name | null) {
  const [onScreen, setOnScreen] = useState(wanted);
  if (onScreen !== wanted && (onScreen === null || Platform.OS !== 'ios'))
    setOnScreen(wanted);
  return (name: Name) => ({
    open: wanted === name && onScreen === name,
    onGone: () => setOnScreen(current => (current === name ? null : current)),
  });
}
