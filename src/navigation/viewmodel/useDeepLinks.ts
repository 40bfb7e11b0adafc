import { useEffect } from 'react';
import { useDependencies } from '../../hooks/useDependencies';
import { openPropertyLink } from '../../repositories/widgetRepository';
import { useAppDispatch } from '../../store/hooks';

/**
 * Opens the property of a tapped widget. Android can start the process long
 * before a screen, so the launch URL is read on mount and not by the runtime.
 */
export function useDeepLinks(): void {
  const dispatch = useAppDispatch();
  const { deepLinks } = useDependencies();
  useEffect(
    () => deepLinks.subscribeToUrls(url => dispatch(openPropertyLink(url))),
    [deepLinks, dispatch],
  );
}
