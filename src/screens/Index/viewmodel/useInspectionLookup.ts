import { useEffect, useEffectEvent, useState } from 'react';
import { useActivePropertyRef } from '../../../hooks/useActiveProperty';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { fetchStoredInspection } from '../../../repositories/inspectionRepository';
import { isUrlInProperty } from '../../../services/propertyUrl';
import { useAppDispatch } from '../../../store/hooks';

interface InspectionLookupOptions {
  url: string;
  /** Read only at mount. */
  isNeeded: boolean;
  onFound: () => void;
}

/**
 * Asks the server once, when online, for its stored result of `url`. Returns
 * whether that request is pending.
 */
export function useInspectionLookup({
  url,
  isNeeded,
  onFound,
}: InspectionLookupOptions): boolean {
  const dispatch = useAppDispatch();
  const property = useActivePropertyRef();
  const isOnline = useIsOnline();
  const [isDue, setIsDue] = useState(isNeeded);
  const isPending = isDue && isOnline && isUrlInProperty(url, property.siteUrl);

  const runLookup = useEffectEvent(async () => {
    if (await dispatch(fetchStoredInspection(property, url))) {
      onFound();
    }
    setIsDue(false);
  });
  useEffect(() => {
    if (isPending) {
      runLookup();
    }
  }, [isPending]);

  return isPending;
}
