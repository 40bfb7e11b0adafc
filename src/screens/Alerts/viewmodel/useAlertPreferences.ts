import {
  type AlertPreferences,
  alertPreferencesChanged,
} from '../../../store/alertPreferencesSlice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';

interface PreferencesViewModel extends AlertPreferences {
  changePreferences: (changes: Partial<AlertPreferences>) => void;
}

export function useAlertPreferences(): PreferencesViewModel {
  const dispatch = useAppDispatch();
  return {
    ...useAppSelector(state => state.alertPreferences),
    changePreferences: changes => dispatch(alertPreferencesChanged(changes)),
  };
}
