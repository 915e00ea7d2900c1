import {usePreventRemove} from '@react-navigation/native';
import type {ReactNode} from 'react';

/** A page that stands in place of the form. Every kind of Back returns to the form. */
export function InnerPage({
  onBack,
  children,
}: {
  onBack: () => void;
  children: ReactNode;
}) {
  usePreventRemove(true, onBack);
  return children;
}
