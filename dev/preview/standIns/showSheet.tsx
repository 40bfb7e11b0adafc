import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';

/**
 * Shows a system sheet over the app. Resolves to the value that the content
 * passes to `closeSheet`, or to null when the user cancels.
 */
export function showSheet<Result>(
  title: string,
  renderContent: (closeSheet: (result: Result) => void) => ReactNode,
): Promise<Result | null> {
  const dialog = document.body.appendChild(document.createElement('dialog'));
  dialog.className = 'sheet';
  dialog.ariaLabel = title;
  dialog.showModal();
  const root = createRoot(dialog);

  return new Promise<Result | null>(resolve => {
    dialog.addEventListener('close', () => resolve(null));
    root.render(
      <>
        <header>
          <button onClick={() => resolve(null)}>Close</button>
          {title}
        </header>
        {renderContent(resolve)}
      </>,
    );
  }).finally(() => {
    root.unmount();
    dialog.remove();
  });
}
