import { type ReactElement, useLayoutEffect } from 'react';
import { z } from 'zod';
import { createPersistentObservable, useObservable } from '../observable';
import { OptionSection } from './OptionSection';

const OPTIONS = [
  { label: 'Automatic', value: 'light dark' },
  { label: 'Light', value: 'light' },
  { label: 'Dark', value: 'dark' },
];

const storedColorScheme = createPersistentObservable(
  'colorScheme',
  z.string(),
  'light dark',
);

export function ThemeSection(): ReactElement {
  const colorScheme = useObservable(storedColorScheme);

  // An iframe's prefers-color-scheme follows its parent's color-scheme.
  useLayoutEffect(() => {
    document.documentElement.style.colorScheme = colorScheme;
  }, [colorScheme]);

  return (
    <OptionSection
      title="System theme"
      options={OPTIONS}
      setting={storedColorScheme}
    />
  );
}
