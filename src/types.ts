import type {
  ErrorCode,
  PermissionLevel,
  ReportPeriod,
  SpeedRun,
} from './api/generated/types.gen';

export type * from './api/generated/types.gen';

/** Identifies a property. Two accounts may list the same siteUrl. */
export interface PropertyRef {
  accountId: string;
  siteUrl: string;
}

export interface Property extends PropertyRef {
  /** The name that users see, such as `example.com/blog`. */
  name: string;
  permissionLevel: PermissionLevel;
}

export interface SpeedRunRef {
  accountId: string;
  id: string;
}

/** A failed run has no `failureReason` if the server no longer had it. */
export interface StoredSpeedRun extends SpeedRun, SpeedRunRef {
  /** In epoch milliseconds of the phone's clock, which may differ from the server's. */
  startedAt: number;
}

export type PropertySort = 'name' | 'clicks' | 'fall';

/** The server's error codes, and those of failures that occur on the phone. */
export type FailureCode =
  | ErrorCode
  | 'offline'
  | 'unreachable'
  | 'timeout'
  | 'invalid_response'
  | 'consent_declined'
  | 'account_removed'
  | 'export_too_large'
  | 'free_limit_reached'
  | 'device_failure';

export interface Failure {
  code: FailureCode;
  /** Technical English. `describeFailure` gives the text that users see. */
  message: string;
}

export interface ComparedPeriods {
  range: ReportPeriod;
  compareRange?: ReportPeriod;
}

/** Server data as a screen sees it: the newest copy, fetched or stored. */
export interface Resource<Data> {
  data: Data | undefined;
  /** When `data` was fetched, in epoch milliseconds. */
  fetchedAt: number | undefined;
  /** The dates of `data`, if it was cached before the chosen period moved. */
  earlierPeriods?: ComparedPeriods;
  /** Why `data` is missing or may be stale. */
  failure: Failure | undefined;
  /** True while there is neither `data` nor a `failure` to show. */
  isLoading: boolean;
  /** Fetches again. Never rejects; a failure appears in `failure`. */
  refreshData: () => Promise<void>;
}

export type Unsubscribe = () => void;
