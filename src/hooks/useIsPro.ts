import { useAppSelector } from '../store/hooks';
import { selectIsPro } from '../store/selectors';

export function useIsPro(): boolean {
  return useAppSelector(selectIsPro);
}
