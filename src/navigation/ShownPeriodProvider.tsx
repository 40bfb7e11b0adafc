import {
  type PropsWithChildren,
  type ReactElement,
  useDeferredValue,
} from 'react';
import { ShownPeriodContext, usePeriodChoice } from '../hooks/useReportOptions';

export function ShownPeriodProvider({
  children,
}: PropsWithChildren): ReactElement {
  const [choice] = usePeriodChoice();
  const shownChoice = useDeferredValue(choice);
  return (
    <ShownPeriodContext value={shownChoice}>{children}</ShownPeriodContext>
  );
}
