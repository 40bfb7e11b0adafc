import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { Billing } from './Billing';
import type { DeepLinks } from './DeepLinks';
import type {
  BackgroundTask,
  Clock,
  Haptics,
  NetworkStatus,
  SplashScreen,
} from './device';
import type { HomeWidget } from './HomeWidget';
import type { Notifications } from './Notifications';
import type { PushGateway } from './PushGateway';
import type { Sharing } from './Sharing';
import type { KeyValueStorage, SecureStorage } from './storage';
import type { SystemBrowser } from './SystemBrowser';
import type { ViewCapture } from './ViewCapture';
import type { PlatformViews } from './views';

/** Everything that the app needs from outside. Each entry point builds one. */
export interface AppDependencies {
  /** The server's address, without a trailing slash. */
  apiBaseUrl: string;
  fetch: (url: string, options: RequestInit) => Promise<Response>;
  clock: Clock;
  /** A BCP 47 language tag, such as `en-US`. */
  locale: string;
  secureStorage: SecureStorage;
  /** The user's own data. The system backup includes it. */
  userStorage: KeyValueStorage;
  /** Copies of server responses. The system backup excludes them. */
  cacheStorage: KeyValueStorage;
  browser: SystemBrowser;
  network: NetworkStatus;
  billing: Billing;
  pushGateway: PushGateway;
  notifications: Notifications;
  backgroundTask: BackgroundTask;
  haptics: Haptics;
  sharing: Sharing;
  viewCapture: ViewCapture;
  splashScreen: SplashScreen;
  homeWidget: HomeWidget;
  deepLinks: DeepLinks;
  views: PlatformViews;
  /** How a stack navigator presents a pushed screen. */
  screenPresentation: NativeStackNavigationOptions['presentation'];
}
