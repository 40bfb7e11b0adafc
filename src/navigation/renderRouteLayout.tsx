import type { ReactElement } from 'react';
import { DeferredMount } from '../components/DeferredMount';
import { HeaderPlaceholder } from './HeaderPlaceholder';
import { ShownOptionsProvider } from './ShownOptionsProvider';

interface RouteLayoutProps {
  route: { name: string };
  children: ReactElement;
}

/**
 * The `screenLayout` of every stack. A route's header paints, and its
 * transition starts, before its screen and view model mount.
 */
export function renderRouteLayout({
  route,
  children,
}: RouteLayoutProps): ReactElement {
  return (
    <DeferredMount placeholder={<HeaderPlaceholder routeName={route.name} />}>
      <ShownOptionsProvider>{children}</ShownOptionsProvider>
    </DeferredMount>
  );
}
