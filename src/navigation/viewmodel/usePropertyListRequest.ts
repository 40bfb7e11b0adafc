import { useEffect } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../store/hooks';

/** Opens the property list above the tabs, if a summary's notification started them. */
export function usePropertyListRequest(): void {
  const navigation = useAppNavigation();
  const isRequested = useAppSelector(
    state => state.navigation.isPropertyListRequested,
  );
  useEffect(() => {
    if (isRequested) {
      navigation.navigate('PropertyPicker');
    }
  }, [isRequested, navigation]);
}
