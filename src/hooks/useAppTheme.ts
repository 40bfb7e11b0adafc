import { createContext, useContext } from 'react';
import { type AppTheme, lightTheme } from '../theme';

export const ThemeContext = createContext<AppTheme>(lightTheme);

export function useAppTheme(): AppTheme {
  return useContext(ThemeContext);
}
