import { weakMapMemoize } from '@reduxjs/toolkit';
import type { AppTheme } from '../theme';
import { useAppTheme } from './useAppTheme';

type StyleFactory<Styles> = (theme: AppTheme) => Styles;

const getStyles = weakMapMemoize(
  <Styles>(createStyles: StyleFactory<Styles>, theme: AppTheme): Styles =>
    createStyles(theme),
);

/** Creates a stylesheet once per theme, for all instances of a component. */
export function useThemedStyles<Styles>(
  createStyles: StyleFactory<Styles>,
): Styles {
  return getStyles(createStyles, useAppTheme());
}
