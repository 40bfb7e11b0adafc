/** The titles that are known before a screen has mounted, by route name. */
export const SCREEN_TITLES = {
  Account: 'Account',
  Alerts: 'Alerts',
  Breakdown: 'Breakdown',
  Inspection: 'URL inspection',
  PastAlerts: 'Past alerts',
  Privacy: 'Privacy',
  PropertyPicker: 'Properties',
  ReportLinks: 'Active links',
  Settings: 'Settings',
  ShareReport: 'Share report',
  SpeedReport: 'Speed report',
  Tools: 'Page speed',
  VerificationGuide: 'Verify a property',
  Widget: 'Widget',
};
