import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';

interface ToastAction {
  label: string;
  onPress: () => unknown;
  /** The toast went without being pressed. */
  onLapse?: () => unknown;
}

export interface ToastNote {
  id: number;
  text: string;
  action?: ToastAction;
}

const MOST_SHOWN = 3;

let notes: ToastNote[] = [];
let lastId = 0;

function show(next: ToastNote[]) {
  notes = next;
  if (notes.length === 0) return Toast.hide();
  const props = {notes: notes.slice(-MOST_SHOWN)};
  Toast.show({type: 'notes', autoHide: false, props});
}

/** A toast replaces any plain one. Those with an action stay for their time, so each Undo can be used. */
export function showToast(text: string, action?: ToastAction): void {
  const id = ++lastId;
  const timer = setTimeout(() => end(action?.onLapse), action ? 7000 : 4000);
  function end(outcome?: () => unknown) {
    clearTimeout(timer);
    if (!notes.some(note => note.id === id)) return;
    show(notes.filter(note => note.id !== id));
    outcome?.();
  }
  show([
    ...notes.filter(note => note.action),
    {
      id,
      text,
      action: action && {...action, onPress: () => end(action.onPress)},
    },
  ]);
  AccessibilityInfo.announceForAccessibility(text);
}
