import html2canvas from 'html2canvas-pro';
import { fromUint8Array } from 'js-base64';
import type { ViewCapture } from '../../../src/platform/ViewCapture';
import { lightTheme } from '../../../src/theme';
import { createBlobImage } from '../../../test/fakes/fakeViewCapture';

const PHONE_PIXEL_RATIO = 3;

/** html2canvas draws an SVG as a separate image, which cannot use the page's fonts. */
async function createEmbeddedFontStyle(): Promise<string> {
  const family = lightTheme.fonts.regular;
  const response = await fetch(`/fonts/${family}.ttf`);
  const base64 = fromUint8Array(new Uint8Array(await response.arrayBuffer()));
  return `<style>@font-face { font-family: ${family}; src: url(data:font/ttf;base64,${base64}); }</style>`;
}

export const viewCapture: ViewCapture = {
  async captureView({ current: view }) {
    if (!(view instanceof HTMLElement)) {
      throw new Error('viewRef must refer to a mounted view');
    }
    const fontStyle = await createEmbeddedFontStyle();
    const canvas = await html2canvas(view, {
      scale: PHONE_PIXEL_RATIO,
      logging: false,
      onclone(_document, clone) {
        clone
          .querySelectorAll('svg:has(text)')
          .forEach(svg => svg.insertAdjacentHTML('afterbegin', fontStyle));
        // A canvas has no tabular figures, so the layout must not assume them.
        clone
          .querySelectorAll('div')
          .forEach(div => div.style.setProperty('font-variant', 'normal'));
      },
    });
    return createBlobImage(canvas.toDataURL().replace(/^data:.*,/, ''));
  },
};
