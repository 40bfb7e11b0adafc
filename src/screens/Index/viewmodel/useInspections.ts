import { useActivePropertyRef } from '../../../hooks/useActiveProperty';
import { useAppSelector } from '../../../store/hooks';
import { selectRecentInspections } from '../../../store/inspectionsSlice';
import { selectInspectionAllowance } from '../../../store/selectors';
import type { Inspection } from '../../../types';

/** The stored inspections of the active property, newest first. */
export function useRecentInspections(): Inspection[] {
  const property = useActivePropertyRef();
  return useAppSelector(state => selectRecentInspections(state, property));
}

export function useInspectionAllowance(): number {
  return useAppSelector(selectInspectionAllowance);
}
