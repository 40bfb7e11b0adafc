import { render, screen } from '@testing-library/react-native';
import { NativeStaticPage } from '../../../src/platform/native/NativeStaticPage';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const onLinkPress = jest.fn();

function requestNavigation(url) {
  return screen.root.props.onShouldStartLoadWithRequest({ url });
}

beforeEach(() => {
  onLinkPress.mockClear();
  render(<NativeStaticPage html="<h1>Guide</h1>" onLinkPress={onLinkPress} />);
});

test('shows the document without scripts, cookies or storage', () => {
  expect(screen.root.props).toMatchObject({
    source: { html: '<h1>Guide</h1>' },
    javaScriptEnabled: false,
    domStorageEnabled: false,
    thirdPartyCookiesEnabled: false,
    incognito: true,
  });
});

test.each(['about:blank', 'about:blank#dns'])('loads %s', url => {
  expect(requestNavigation(url)).toBe(true);
});

test('reports an https link instead of loading it', () => {
  expect(requestNavigation('https://example.com/help')).toBe(false);
  expect(onLinkPress).toHaveBeenCalledWith('https://example.com/help');
});

test.each(['file:///guide.html', 'tel:5550100'])('ignores %s', url => {
  expect(requestNavigation(url)).toBe(false);
  expect(onLinkPress).not.toHaveBeenCalled();
});
