import type { ReactElement } from 'react';
import { FreshnessBanner } from '../../../components/FreshnessBanner';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { useRecoveryAction } from '../../../components/viewmodel/useRecoveryAction';
import { useActiveProperty } from '../../../hooks/useActiveProperty';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDependencies } from '../../../hooks/useDependencies';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { useTimeFormatter } from '../../../hooks/useTimeFormatter';
import { describeFailure } from '../../../services/failure';
import type { Resource, Sitemap, SitemapCoverage } from '../../../types';
import { createSitemapsLink } from '../../../services/searchConsoleLinks';
import { describeGoogleFindings } from '../services/sitemapFacts';
import { describeFailedCount } from '../services/sitemapFailures';

interface SitemapNoticesProps {
  sitemap: Sitemap | undefined;
  coverage: Resource<SitemapCoverage>;
  onRecount: () => Promise<unknown>;
}

/** Reports a failed request, a failed count, and Google's own findings. */
export function SitemapNotices({
  sitemap,
  coverage,
  onRecount,
}: SitemapNoticesProps): ReactElement {
  const { siteUrl } = useActiveProperty();
  const { locale } = useDependencies();
  const timeFormatter = useTimeFormatter();
  const openUrl = useOpenUrl();
  const recoveryAction = useRecoveryAction(coverage);
  const recount = useAsyncAction(onRecount);
  const { data, failure } = coverage;
  const failedCount = data && describeFailedCount(data, timeFormatter);
  const findings = sitemap && describeGoogleFindings(sitemap, locale);
  return (
    <>
      <FreshnessBanner resource={coverage} />
      {failure && !data && (
        <NoticeBanner
          message={describeFailure(failure)}
          action={recoveryAction}
        />
      )}
      {failedCount && (
        <NoticeBanner
          {...failedCount}
          action={{
            label: 'Retry',
            isLoading: recount.isPending,
            onPress: recount.runAction,
          }}
        />
      )}
      {findings !== undefined && (
        <NoticeBanner
          tone={sitemap?.errors ? 'negative' : 'warning'}
          message={findings}
          detail="See Search Console for details."
          action={{
            label: 'Open',
            onPress: () => openUrl(createSitemapsLink(siteUrl)),
          }}
        />
      )}
    </>
  );
}
