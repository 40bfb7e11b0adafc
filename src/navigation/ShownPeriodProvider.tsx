import { useIsFocused } from '@react-navigation/native';
import {
  type PropsWithChildren,
  type ReactElement,
  useDeferredValue,
  useState,
} from 'react';
import { ShownPeriodContext, usePeriodChoice } from '../hooks/useReportOptions';

/** A covered screen keeps its period, so it neither renders nor loads another. */
export function ShownPeriodProvider({
  children,
}: PropsWithChildren): ReactElement {
  const [latestChoice] = usePeriodChoice();
  const [choice, setChoice] = useState(latestChoice);
  if (useIsFocused() && choice !== latestChoice) {
    setChoice(latestChoice);
  }
  const shownChoice = useDeferredValue(choice);
  return (
    <ShownPeriodContext value={shownChoice}>{children}</ShownPeriodContext>
  );
}
