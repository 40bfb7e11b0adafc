import type { ReactElement } from 'react';
import { WebView, type WebViewNavigation } from 'react-native-webview';
import type { StaticPageProps } from '../views';
import { styles } from './styles/NativeStaticPage.styles';

/** The address that both platforms give to a document loaded from a string. */
const DOCUMENT_URL = 'about:blank';

// The library opens a URL outside this list by itself, whatever its scheme.
// Listing every origin sends each navigation to handleNavigation instead.
const ALL_ORIGINS = ['*'];

export function NativeStaticPage({
  html,
  onLinkPress,
}: StaticPageProps): ReactElement {
  function handleNavigation({ url }: WebViewNavigation): boolean {
    if (url.startsWith('https://')) {
      onLinkPress(url);
    }
    return url.startsWith(DOCUMENT_URL);
  }

  return (
    <WebView
      source={{ html }}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={handleNavigation}
      javaScriptEnabled={false}
      domStorageEnabled={false}
      thirdPartyCookiesEnabled={false}
      cacheEnabled={false}
      incognito
      allowsLinkPreview={false}
      setSupportMultipleWindows={false}
      fraudulentWebsiteWarningEnabled={false}
      style={styles.webView}
    />
  );
}
