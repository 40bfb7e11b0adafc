import { useIsFocused } from '@react-navigation/native';
import {
  type PropsWithChildren,
  type ReactElement,
  useDeferredValue,
  useState,
} from 'react';
import {
  ShownOptionsContext,
  useReportOptions,
} from '../hooks/useReportOptions';

/** A covered screen keeps its options, so it neither renders nor loads another report. */
export function ShownOptionsProvider({
  children,
}: PropsWithChildren): ReactElement {
  const latestOptions = useReportOptions();
  const [options, setOptions] = useState(latestOptions);
  if (useIsFocused() && options !== latestOptions) {
    setOptions(latestOptions);
  }
  const shownOptions = useDeferredValue(options);
  return (
    <ShownOptionsContext value={shownOptions}>{children}</ShownOptionsContext>
  );
}
