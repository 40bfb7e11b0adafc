import { formatDay } from '../../../services/dates/dayFormat';
import type { Day } from '../../../services/dates/days';
import { getPropertyKind, type PropertyKind } from '../../../services/property';
import type { PermissionLevel, Property } from '../../../types';
import type { PropertyOverview } from './pickerItems';

const KIND_LABELS: Record<PropertyKind, string> = {
  domain: 'Domain',
  urlPrefix: 'URL prefix',
  profile: 'Profile',
};

const PERMISSION_LABELS: Record<PermissionLevel, string> = {
  owner: 'Owner',
  full: 'Full',
  restricted: 'Restricted',
  unverified: 'Unverified',
};

/** Returns a text such as "Domain · Owner". */
function describeProperty({ siteUrl, permissionLevel }: Property): string {
  return `${KIND_LABELS[getPropertyKind(siteUrl)]} · ${
    PERMISSION_LABELS[permissionLevel]
  }`;
}

/** Returns false for a failure that the account's heading already shows. */
export function hasOwnFailure({ failure }: PropertyOverview): boolean {
  return (
    failure !== undefined &&
    failure.code !== 'offline' &&
    failure.code !== 'reconnect_required'
  );
}

function describeStatus(
  overview: PropertyOverview,
  periodEndDate: Day | undefined,
  locale: string,
): string | undefined {
  const { summary } = overview;
  if (summary && summary.clicks === undefined) {
    return 'No data for these dates';
  }
  if (summary && summary.range.endDate !== periodEndDate) {
    return `Data through ${formatDay(summary.range.endDate, locale)}`;
  }
  if (hasOwnFailure(overview)) {
    return summary ? 'Couldn’t update' : 'Couldn’t load';
  }
  return undefined;
}

/** The texts name the last day of figures that do not end on `periodEndDate`. */
export function describeOverview(
  overview: PropertyOverview,
  periodEndDate: Day | undefined,
  locale: string,
): { subtitle: string; spokenText: string } {
  const { property, summary, isActive } = overview;
  const lines = [
    describeProperty(property) + (isActive ? ' · Current' : ''),
    describeStatus(overview, periodEndDate, locale),
  ];
  const spokenParts = [
    property.name,
    ...lines,
    summary?.clicks !== undefined &&
      `${summary.valueText} ${summary.clicks === 1 ? 'click' : 'clicks'}`,
    summary?.change?.spokenText,
  ];
  return {
    subtitle: lines.filter(Boolean).join('\n'),
    spokenText: spokenParts.filter(Boolean).join(', '),
  };
}
