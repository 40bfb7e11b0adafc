import { type ReactNode, useDeferredValue } from 'react';

interface DeferredContentProps {
  /** Must hold no controlled text field, whose value would lag behind typing. */
  children: ReactNode;
}

/** Updates `children` after the control that changed them has painted. */
export function DeferredContent({ children }: DeferredContentProps): ReactNode {
  return useDeferredValue(children);
}
