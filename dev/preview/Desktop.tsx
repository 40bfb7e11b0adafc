import { type ReactElement, useState } from 'react';
import { ControlPanel } from './panel/ControlPanel';
import { ThemeSection } from './panel/ThemeSection';
import type { PreviewHandle } from './previewHandle';

/**
 * The phone frame and the control panel. The app runs in an iframe, so that
 * its window size and its modals match the frame.
 */
export function Desktop(): ReactElement {
  const [preview, setPreview] = useState<PreviewHandle>();
  return (
    <main className="desktop">
      <iframe
        className="phone-frame"
        title="Phone"
        src="/?framed"
        onLoad={event =>
          event.currentTarget.contentWindow?.preview.then(setPreview)
        }
      />
      <aside className="panel" aria-label="Preview controls">
        <header>
          <img src="/logo.svg" alt="" width="40" height="40" />
          <div>
            <h1>Rankline</h1>
            <p>The phone app, running against a fake Google</p>
          </div>
        </header>
        <ThemeSection />
        {preview && <ControlPanel preview={preview} />}
      </aside>
    </main>
  );
}
