import type { ReactElement } from 'react';
import { SectionTitle } from '../../../components/SectionTitle';
import { useDependencies } from '../../../hooks/useDependencies';
import { useTimeFormatter } from '../../../hooks/useTimeFormatter';
import type { Sitemap } from '../../../types';
import { listSitemapFacts } from '../services/sitemapFacts';
import { FactCard } from './FactCard';

interface SitemapDetailsProps {
  sitemap: Sitemap | undefined;
  countedAt: string | undefined;
}

export function SitemapDetails({
  sitemap,
  countedAt,
}: SitemapDetailsProps): ReactElement {
  const { locale } = useDependencies();
  const timeFormatter = useTimeFormatter();
  const googleFacts = sitemap
    ? listSitemapFacts(sitemap, timeFormatter, locale)
    : [];
  const countFact = {
    label: 'Counted by Rankline',
    value: countedAt
      ? timeFormatter.formatDateTime(Date.parse(countedAt))
      : 'Not yet',
  };
  return (
    <>
      <SectionTitle title="Details" />
      <FactCard facts={[...googleFacts, countFact]} />
    </>
  );
}
