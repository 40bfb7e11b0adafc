import type { ReactElement } from 'react';
import { AppButton, type AppButtonProps } from '../../../components/AppButton';
import { useActiveProperty } from '../../../hooks/useActiveProperty';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import type { Inspection } from '../../../types';
import { createOverviewLink } from '../../../services/searchConsoleLinks';

interface SearchConsoleButtonProps {
  inspection: Inspection;
  variant: AppButtonProps['variant'];
}

/** Google's API cannot request indexing, so this opens Search Console. */
export function SearchConsoleButton({
  inspection,
  variant,
}: SearchConsoleButtonProps): ReactElement {
  const { siteUrl } = useActiveProperty();
  const openUrl = useOpenUrl();
  return (
    <AppButton
      variant={variant}
      icon="open-in-new"
      label="Request indexing"
      accessibilityLabel="Request indexing in Search Console"
      onPress={() =>
        openUrl(inspection.searchConsoleUrl ?? createOverviewLink(siteUrl))
      }
    />
  );
}
