import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset, useScrollProps } from '../hooks/useScrollProps';
import { useThemedStyles } from '../hooks/useThemedStyles';
import { createStyles } from './styles/ScreenLayout.styles';

interface ScreenLayoutProps {
  /** A TabHeader, PropertyHeader or DetailHeader. */
  header?: ReactNode;
  /** Controls that stay visible between `header` and the content. */
  toolbar?: ReactNode;
  /** Stays visible below the content and above the keyboard. */
  footer?: ReactNode;
  /** Draws a line above `footer`, for content that scrolls behind it. */
  hasFooterDivider?: boolean;
  /**
   * When false, `children` fill the screen without gutters. A LongList gets
   * gutters and pull to refresh from `useScrollProps`.
   */
  isScrollable?: boolean;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

export function ScreenLayout({
  header,
  toolbar,
  footer,
  hasFooterDivider = false,
  isScrollable = true,
  onRefresh,
  children,
}: ScreenLayoutProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const topInset = useSafeAreaInsets().top;
  const bottomInset = useBottomInset();
  const { contentContainerStyle, ...scrollProps } = useScrollProps(onRefresh);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {header ?? <View style={{ height: topInset }} />}
      {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
      {isScrollable ? (
        <ScrollView
          {...scrollProps}
          contentContainerStyle={[
            contentContainerStyle,
            styles.scrollContent,
            Boolean(footer) && styles.contentAboveFooter,
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fixedContent}>{children}</View>
      )}
      {footer && (
        <View
          style={[
            styles.footer,
            hasFooterDivider && styles.footerDivider,
            { marginBottom: bottomInset },
          ]}
        >
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}
