import { type ReactElement, useState } from 'react';
import { useSearchType } from '../hooks/useReportOptions';
import { SEARCH_TYPE_LABELS, SEARCH_TYPES } from '../services/searchTypes';
import type { SearchType } from '../types';
import type { IconName } from './AppIcon';
import { Chip } from './Chip';
import { MenuButton } from './MenuButton';
import { OptionSheet } from './overlay/OptionSheet';

const OPTION_DETAILS: Record<
  SearchType,
  { icon: IconName; description: string }
> = {
  web: { icon: 'web', description: 'Google’s main search results' },
  image: { icon: 'image-outline', description: 'The Images tab' },
  video: { icon: 'play-circle-outline', description: 'The Videos tab' },
  news: { icon: 'newspaper-variant-outline', description: 'The News tab' },
  discover: {
    icon: 'compass-outline',
    description: 'Google’s feed, without queries or positions',
  },
};

const OPTIONS = SEARCH_TYPES.map(value => ({
  value,
  label: SEARCH_TYPE_LABELS[value],
  ...OPTION_DETAILS[value],
}));

interface SearchTypeButtonProps {
  variant?: 'chip' | 'menu';
}

/** Shows and changes the search type of the Dashboard and all lists. */
export function SearchTypeButton({
  variant = 'chip',
}: SearchTypeButtonProps): ReactElement {
  const [searchType, chooseSearchType] = useSearchType();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const label = SEARCH_TYPE_LABELS[searchType];
  const buttonProps = {
    label,
    accessibilityLabel: `Search type: ${label}`,
    onPress: () => setIsSheetVisible(true),
  };
  return (
    <>
      {variant === 'chip' ? (
        <Chip {...buttonProps} trailingIcon="chevron-down" />
      ) : (
        <MenuButton {...buttonProps} />
      )}
      <OptionSheet
        isVisible={isSheetVisible}
        title="Search type"
        options={OPTIONS}
        value={searchType}
        onSelect={chooseSearchType}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
