import { useContext, useId, useLayoutEffect } from 'react';
import { OverlayContext } from './OverlayHost';
import type { OverlayProps } from './OverlayView';

/** Shows `children` above the screens for as long as it is mounted. */
export function Overlay(props: OverlayProps): null {
  const host = useContext(OverlayContext);
  if (host === null) {
    throw new Error('Overlay requires an OverlayHost ancestor');
  }
  const id = useId();
  useLayoutEffect(() => host.showOverlay(id, props), [host, id, props]);
  useLayoutEffect(() => () => host.closeOverlay(id), [host, id]);
  return null;
}
