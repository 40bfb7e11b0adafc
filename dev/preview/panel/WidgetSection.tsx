import { type ReactElement, useSyncExternalStore } from 'react';
import { Pressable, useColorScheme } from 'react-native';
import { ThemeContext } from '../../../src/hooks/useAppTheme';
import { WidgetPreview } from '../../../src/screens/Widget/components/WidgetPreview';
import { darkTheme, lightTheme } from '../../../src/theme';
import type { SectionProps } from './SectionProps';

export function WidgetSection({ preview }: SectionProps): ReactElement {
  const { deepLinks, homeWidget } = preview.standIns;
  const snapshot = useSyncExternalStore(
    homeWidget.subscribe,
    homeWidget.getSnapshot,
  );
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return (
    <section>
      <h2>Home screen widget</h2>
      <ThemeContext value={theme}>
        <Pressable
          role="link"
          onPress={() => snapshot && deepLinks.openUrl(snapshot.deepLink)}
        >
          <WidgetPreview size="medium" snapshot={snapshot} />
        </Pressable>
      </ThemeContext>
      <p>The snapshot that the app published. Click it to open its property.</p>
    </section>
  );
}
