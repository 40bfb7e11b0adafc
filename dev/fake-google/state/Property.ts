import type { Model } from '../analytics/model';
import type { SearchType } from '../analytics/request';
import { DAY_MS, getCalendar, MINUTE_MS } from '../calendar';
import type { PermissionLevel } from '../control/protocol';
import type { Site } from '../sites/Site';
import { Quota } from './Quota';

const DEFAULT_SUBMITTED_DAYS_AGO = 41;
const DOWNLOAD_AGE_MS = 0.8 * DAY_MS;

export interface Submission {
  submittedAt: Date;
  downloadedAt?: Date;
  isPending: boolean;
}

/** One account's changeable view of a site. */
export class Property {
  /** The submitted sitemaps, by absolute URL. */
  readonly submissions = new Map<string, Submission>();
  readonly serviceAccountEmails = new Set<string>();
  readonly queriesPerMinute = new Quota(1200, MINUTE_MS);
  readonly inspectionsPerMinute = new Quota(600, MINUTE_MS);
  readonly inspectionsPerDay = new Quota(2000, DAY_MS);
  /** Replaces the site's web model until the Pacific day ends. */
  changedWebModel?: Model;

  constructor(readonly site: Site, public permissionLevel: PermissionLevel) {
    const now = Date.now();
    for (const {
      path,
      status,
      submittedDaysAgo = DEFAULT_SUBMITTED_DAYS_AGO,
    } of site.spec.sitemaps) {
      if (status !== 'unsubmitted') {
        const isPending = status === 'pending';
        this.submissions.set(site.baseUrl + path, {
          submittedAt: new Date(now - submittedDaysAgo * DAY_MS),
          downloadedAt: isPending ? undefined : new Date(now - DOWNLOAD_AGE_MS),
          isPending,
        });
      }
    }
  }

  getModel(searchType: SearchType): Model {
    const calendar = getCalendar(Date.now());
    return searchType === 'web' &&
      this.changedWebModel?.calendar.today === calendar.today
      ? this.changedWebModel
      : this.site.getModel(searchType, calendar);
  }
}
