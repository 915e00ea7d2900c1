import {useEffect, useRef} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Has a phone's screen reader say `words` when they appear or change. A browser goes by the element's role. */
export function useAnnouncement(
  words: string | null | undefined,
  {changesOnly = false} = {},
) {
  const said = useRef(changesOnly ? words : undefined);
  useEffect(() => {
    if (words && words !== said.current)
      AccessibilityInfo.announceForAccessibility(words);
    said.current = words;
  }, [words]);
}
