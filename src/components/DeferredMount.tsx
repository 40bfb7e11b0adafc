import { type ReactNode, useDeferredValue } from 'react';

interface DeferredMountProps {
  placeholder?: ReactNode;
  children: ReactNode;
}

/** Paints `placeholder` first, then mounts `children` without blocking input. */
export function DeferredMount({
  placeholder,
  children,
}: DeferredMountProps): ReactNode {
  return useDeferredValue(true, false) ? children : placeholder;
}
