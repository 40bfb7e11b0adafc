import type { ReactElement } from 'react';
import { ListRow } from '../../../components/ListRow';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useTimeFormatter } from '../../../hooks/useTimeFormatter';
import type { SitemapPage } from '../../../types';
import { formatCoverageState } from '../services/coverageReasons';
import { formatRelativeUrl } from '../services/urlFormat';

interface PageRowProps {
  page: SitemapPage;
  /** The sitemap's URL. A page on its host is shown as a path. */
  baseUrl: string;
  isReasonShown: boolean;
}

export function PageRow({
  page: { url, coverageState = '', checkedAt },
  baseUrl,
  isReasonShown,
}: PageRowProps): ReactElement {
  const navigation = useAppNavigation();
  const { formatAge } = useTimeFormatter();
  const age = checkedAt && `Checked ${formatAge(Date.parse(checkedAt))}`;
  return (
    <ListRow
      title={formatRelativeUrl(url, baseUrl)}
      subtitle={isReasonShown ? formatCoverageState(coverageState) : age}
      onPress={() => navigation.navigate('Inspection', { url })}
    />
  );
}
