/**
 * Names of advertising, analytics, attribution, crash-reporting and
 * device-identifier code, as npm, Maven and CocoaPods spell them. A name
 * matches at the start of a word, in any letter case.
 */
export const TRACKER_NAMES = [
  // Advertising
  'admob',
  'ads-identifier',
  'AdServices',
  'AdSupport',
  'advertising-id',
  'applovin',
  'AppTrackingTransparency',
  'chartboost',
  'google-mobile-ads',
  'idfa',
  'inmobi',
  'ironsource',
  'play-services-ads',
  'tracking-transparency',
  'unity-ads',
  'vungle',
  // Analytics
  'amplitude',
  'analytics',
  'aptabase',
  'braze',
  'clevertap',
  'countly',
  'firebase',
  'flurry',
  'fullstory',
  'GoogleAnalytics',
  'GoogleAppMeasurement',
  'logrocket',
  'matomo',
  'mixpanel',
  'onesignal',
  'play-services-measurement',
  'posthog',
  'react-native-clarity',
  'rudderstack',
  'smartlook',
  'uxcam',
  '@segment/',
  // Attribution
  'appsflyer',
  'com.adjust',
  'com.facebook.android',
  'fbsdk',
  'installreferrer',
  'io.branch',
  'kochava',
  'react-native-adjust',
  'react-native-branch',
  // Crash reporting
  'appcenter',
  'bugsnag',
  'crashlytics',
  'datadog',
  'instabug',
  'newrelic',
  'rollbar',
  'sentry',
  // Device identifiers and install telemetry
  'fingerprintjs',
  'play-services-appset',
  'react-native-device-info',
  '@scarf/',
];

/** Maps each allowed name to the reason why it is allowed. */
export type Allowlist = Record<string, string>;

export const ALLOWED_INSTALL_SCRIPTS: Allowlist = {
  esbuild: 'Verifies its binary, which comes from the npm registry.',
  fsevents: 'File watching on macOS. It ships its binary.',
};

/** Android permissions and iOS usage descriptions. */
export const ALLOWED_PERMISSIONS: Allowlist = {
  'android.permission.ACCESS_NETWORK_STATE': 'The offline state.',
  'android.permission.INTERNET': 'Requests to the Rankline server.',
  'android.permission.POST_NOTIFICATIONS': 'Alerts.',
  'android.permission.RECEIVE_BOOT_COMPLETED':
    'Schedules the background task after a restart.',
  'android.permission.VIBRATE': 'Haptic feedback and alerts.',
  'android.permission.WAKE_LOCK': 'Lets the background task finish.',
  NSPhotoLibraryAddUsageDescription: 'Save Image in the share sheet.',
};

const ERROR_LINK = "A documentation link in a library's error message.";

/** The server's address is a native build setting, so no bundle contains it. */
export const ALLOWED_HOSTS: Allowlist = {
  'search.google.com': 'Search Console, opened in the system browser.',
  'support.google.com': "Google's help, opened in the system browser.",
  'www.googleapis.com': 'The names of OAuth scopes. Never requested.',
  'example.com': 'An example address in text. Never requested.',
  www: "The prefix of the user's own domain in a URL field. Never requested.",
  'clients3.google.com':
    "netinfo's default reachability URL. Our adapter turns that check off.",
  'json-schema.org': 'A schema identifier in zod. Never requested.',
  'www.w3.org': 'The SVG namespace. Never requested.',
  'bit.ly': ERROR_LINK,
  'callstack.github.io': ERROR_LINK,
  'dev.to': ERROR_LINK,
  'docs.swmansion.com': ERROR_LINK,
  'github.com': ERROR_LINK,
  'react.dev': ERROR_LINK,
  'reactnavigation.org': ERROR_LINK,
  'redux-toolkit.js.org': ERROR_LINK,
  'redux.js.org': ERROR_LINK,
};
