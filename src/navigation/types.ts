import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  DimensionFilter,
  PageIndexState,
  ReportPeriod,
  RowSort,
  SearchType,
} from '../types';

/** Replaces the period and search type that all tabs share, for one route. */
export interface FixedReport {
  searchType: SearchType;
  range: ReportPeriod;
  compareRange: ReportPeriod;
}

/** Every tab has a stack of these routes, so a detail opens inside any tab. */
export type TabStackParamList = {
  Dashboard: undefined;
  Queries: undefined;
  Index: undefined;
  /** Starts a speed test of `url`. */
  Tools: { url?: string } | undefined;
  SpeedReport: { runId: string };
  Settings: undefined;
  Widget: undefined;
  Alerts: undefined;
  PastAlerts: undefined;
  Breakdown: {
    dimension: DimensionFilter['dimension'];
    filters: DimensionFilter[];
    sort?: RowSort;
    fixedReport?: FixedReport;
  };
  /** The last filter is the detail's subject; the others narrow it. */
  DimensionDetail: {
    filters: DimensionFilter[];
    fixedReport?: FixedReport;
    /** Leads with the queries for which the page nearly ranks. */
    isQuickWin?: boolean;
  };
  /** The queries and pages that gained or lost clicks between two periods. */
  ClickChanges: {
    range: ReportPeriod;
    compareRange: ReportPeriod;
    direction: 'rising' | 'falling';
    /** The default is Web. */
    searchType?: SearchType;
  };
  /** Inspects `url` unless its stored result is newer than `maxAgeMs`, by default a day. */
  Inspection: { url: string; maxAgeMs?: number };
  Sitemap: { path: string; childPath?: string };
  SitemapPages: {
    path: string;
    childPath?: string;
    state: PageIndexState;
    coverageState?: string;
  };
};

export type MainTabParamList = Record<
  'DashboardTab' | 'QueriesTab' | 'IndexTab' | 'ToolsTab' | 'SettingsTab',
  NavigatorScreenParams<TabStackParamList> | undefined
>;

export type RootStackParamList = {
  Welcome: undefined;
  Main: NavigatorScreenParams<MainTabParamList> | undefined;
  PropertyPicker: undefined;
  VerificationGuide: { propertyName: string } | undefined;
  Account: { accountId: string };
  ShareReport: undefined;
  ReportLinks: undefined;
  Paywall: undefined;
  Privacy: undefined;
};

export type AppParamList = RootStackParamList &
  MainTabParamList &
  TabStackParamList;
