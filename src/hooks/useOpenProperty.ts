import { useCallback } from 'react';
import { useAppDispatch } from '../store/hooks';
import { propertyActivated } from '../store/settingsSlice';
import type { PropertyRef } from '../types';

/** Makes a property active, which closes all screens and opens its Dashboard. */
export function useOpenProperty(): (property: PropertyRef) => void {
  const dispatch = useAppDispatch();
  return useCallback(
    property => dispatch(propertyActivated(property)),
    [dispatch],
  );
}
