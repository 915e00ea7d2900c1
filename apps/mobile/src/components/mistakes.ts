import {
  createContext,
  useContext,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import type {ScrollView, Text, View} from 'react-native';

// Room for the field and its label above the message.
const ABOVE_MESSAGE = 120;

/** The error messages that a screen now shows. */
export const MistakesContext = createContext<Set<Text> | null>(null);

export function useMistakeMark(shown: boolean) {
  const mistakes = useContext(MistakesContext);
  const mark = useRef<Text>(null);
  useLayoutEffect(() => {
    const message = mark.current;
    if (!message) return;
    mistakes?.add(message);
    return () => void mistakes?.delete(message);
  }, [mistakes, shown]);
  return mark;
}

const topOf = (message: Text, content: View) =>
  new Promise<number>(resolve =>
    message.measureLayout(
      content,
      (_, top) => resolve(top),
      () => resolve(Infinity),
    ),
  );

/** Scrolls to the first mistake each time `failedSaves` rises. */
export function useScrollToMistake(failedSaves = 0) {
  const [mistakes] = useState(() => new Set<Text>());
  const scroller = useRef<ScrollView & {getInnerViewRef(): View}>(null);
  useEffect(() => {
    if (failedSaves === 0 || mistakes.size === 0) return;
    const content = scroller.current!.getInnerViewRef();
    void Promise.all([...mistakes].map(one => topOf(one, content))).then(tops =>
      scroller.current?.scrollTo({
        y: Math.max(0, Math.min(...tops) - ABOVE_MESSAGE),
        animated: false,
      }),
    );
  }, [failedSaves, mistakes]);
  return {mistakes, scroller};
}
