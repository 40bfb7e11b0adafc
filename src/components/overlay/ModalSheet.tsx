import type { ReactElement } from 'react';
import { Overlay } from './Overlay';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

interface ModalSheetProps extends SheetPanelProps {
  /** `children` are unmounted while false. */
  isVisible: boolean;
}

export function ModalSheet({
  isVisible,
  ...panelProps
}: ModalSheetProps): ReactElement | null {
  if (!isVisible) {
    return null;
  }
  return (
    <Overlay variant="sheet" onClose={panelProps.onClose}>
      <SheetPanel {...panelProps} />
    </Overlay>
  );
}
