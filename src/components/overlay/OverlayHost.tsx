import {
  createContext,
  type ReactElement,
  type ReactNode,
  useMemo,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { type OverlayProps, OverlayView } from './OverlayView';
import { ToastHost } from './ToastHost';

interface OverlayActions {
  /** Opens the overlay `id` above the others, or updates it. */
  showOverlay: (id: string, props: OverlayProps) => void;
  /** The overlay keeps its last props until its exit animation has ended. */
  closeOverlay: (id: string) => void;
}

export const OverlayContext = createContext<OverlayActions | null>(null);

interface OverlayEntry {
  id: string;
  props: OverlayProps;
  isClosing: boolean;
}

function upsertEntry(
  entries: OverlayEntry[],
  newEntry: OverlayEntry,
): OverlayEntry[] {
  return entries.some(entry => entry.id === newEntry.id)
    ? entries.map(entry => (entry.id === newEntry.id ? newEntry : entry))
    : [...entries, newEntry];
}

function closeEntry(entries: OverlayEntry[], id: string): OverlayEntry[] {
  return entries.map(entry =>
    entry.id === id ? { ...entry, isClosing: true } : entry,
  );
}

interface OverlayHostProps {
  children: ReactNode;
}

/** Renders sheets, dialogs and toasts above `children`. */
export function OverlayHost({ children }: OverlayHostProps): ReactElement {
  const [entries, setEntries] = useState<OverlayEntry[]>([]);
  const topId = entries.filter(entry => !entry.isClosing).at(-1)?.id;
  const isCovered = topId !== undefined;
  const actions = useMemo<OverlayActions>(
    () => ({
      showOverlay: (id, props) =>
        setEntries(current =>
          upsertEntry(current, { id, props, isClosing: false }),
        ),
      closeOverlay: id => setEntries(current => closeEntry(current, id)),
    }),
    [],
  );

  function removeEntry(id: string): void {
    setEntries(current => current.filter(entry => entry.id !== id));
  }

  return (
    <OverlayContext value={actions}>
      <ToastHost>
        <View
          collapsable={false}
          accessibilityElementsHidden={isCovered}
          importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
          style={StyleSheet.absoluteFill}
        >
          {children}
        </View>
        {entries.map(({ id, props, isClosing }) => (
          <OverlayView
            key={id}
            {...props}
            isOnTop={id === topId}
            isClosing={isClosing}
            onExitEnd={() => removeEntry(id)}
          />
        ))}
      </ToastHost>
    </OverlayContext>
  );
}
