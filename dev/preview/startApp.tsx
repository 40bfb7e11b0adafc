import { Fragment } from 'react';
import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { serviceUrlsSchema } from '../serviceUrls';
import { createPreviewHandle, type PreviewHandle } from './previewHandle';
import { FramedSafeAreaProvider } from './standIns/FramedSafeAreaProvider';

export async function startApp(
  container: HTMLElement,
  isFramed: boolean,
): Promise<PreviewHandle> {
  const [response] = await Promise.all([
    fetch('/service-urls.json'),
    // A phone has its fonts before the first layout.
    ...Array.from(document.fonts, font => font.load()),
  ]);
  const preview = createPreviewHandle(
    serviceUrlsSchema.parse(await response.json()),
  );
  const Frame = isFramed ? FramedSafeAreaProvider : Fragment;
  createRoot(container).render(
    <Frame>
      <App runtime={preview.runtime} />
    </Frame>,
  );
  return preview;
}
