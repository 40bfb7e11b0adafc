import type { GoogleAccount } from '../../../services/account';
import {
  matchesSearchText,
  normalizePropertyName,
} from '../../../services/property';
import type { Failure, Property, PropertySort } from '../../../types';
import type { ClickSummary } from './clickSummary';

export interface PropertyOverview {
  key: string;
  property: Property;
  isActive: boolean;
  isPinned: boolean;
  /** Undefined until the property has a stored history. */
  summary: ClickSummary | undefined;
  /** Why the history could not be updated. */
  failure: Failure | undefined;
}

export type PickerItem = { key: string } & (
  | { type: 'pinnedHeading' }
  | { type: 'account'; account: GoogleAccount }
  | {
      type: 'property';
      overview: PropertyOverview;
      isFirst: boolean;
      isLast: boolean;
    }
);

const nameCollator = new Intl.Collator();

function getSortValue(
  { summary }: PropertyOverview,
  sort: PropertySort,
): number | undefined {
  switch (sort) {
    case 'clicks':
      return summary?.clicks === undefined ? undefined : -summary.clicks;
    case 'fall':
      return summary?.changeRatio;
    case 'name':
      return undefined;
  }
}

/** Properties without a value come last, and ties are ordered by name. */
export function sortOverviews(
  overviews: PropertyOverview[],
  sort: PropertySort,
): PropertyOverview[] {
  return [...overviews].sort((first, second) => {
    const firstValue = getSortValue(first, sort);
    const secondValue = getSortValue(second, sort);
    if (firstValue === secondValue) {
      return nameCollator.compare(
        normalizePropertyName(first.property.name),
        normalizePropertyName(second.property.name),
      );
    }
    if (firstValue === undefined || secondValue === undefined) {
      return firstValue === undefined ? 1 : -1;
    }
    return firstValue - secondValue;
  });
}

function createPropertyItems(overviews: PropertyOverview[]): PickerItem[] {
  return overviews.map((overview, index) => ({
    type: 'property',
    key: overview.key,
    overview,
    isFirst: index === 0,
    isLast: index === overviews.length - 1,
  }));
}

/**
 * Lists the pinned properties, then each account with its other properties.
 * While searching, an account without a match is omitted.
 */
export function createPickerItems(
  accounts: GoogleAccount[],
  overviews: PropertyOverview[],
  searchText: string,
): PickerItem[] {
  const isSearching = normalizePropertyName(searchText) !== '';
  const matches = overviews.filter(({ property }) =>
    matchesSearchText(property, searchText),
  );
  const pinnedItems = createPropertyItems(
    matches.filter(overview => overview.isPinned),
  );
  const accountItems = accounts.flatMap((account): PickerItem[] => {
    const items = createPropertyItems(
      matches.filter(
        ({ property, isPinned }) =>
          property.accountId === account.id && !isPinned,
      ),
    );
    return isSearching && items.length === 0
      ? []
      : [{ type: 'account', key: account.id, account }, ...items];
  });
  return pinnedItems.length === 0
    ? accountItems
    : [
        { type: 'pinnedHeading', key: 'pinned' },
        ...pinnedItems,
        ...accountItems,
      ];
}
