import { useActiveProperty } from '../../../hooks/useActiveProperty';
import { useCachedResult } from '../../../hooks/useCachedResult';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import {
  useListReportLinksQuery,
  zReportLinkList,
} from '../../../repositories/reportLinkRepository';
import type { ReportLink, Resource } from '../../../types';

/** The unexpired links of the active property's account, newest first. */
export function useReportLinks(): Resource<ReportLink[]> {
  const { accountId } = useActiveProperty();
  const currentTime = useCurrentTime();
  const query = useListReportLinksQuery(
    { accountId },
    { refetchOnMountOrArgChange: true },
  );
  const list = useCachedResult(query, zReportLinkList);
  return {
    ...list,
    data: list.data?.links.filter(
      link => Date.parse(link.expiresAt) > currentTime,
    ),
  };
}
