import type { ReactElement } from 'react';
import { IconButton } from '../../../components/IconButton';
import { SectionTitle } from '../../../components/SectionTitle';
import { StatusMessage } from '../../../components/StatusMessage';
import type { Sitemap } from '../../../types';
import type { ExpandableList } from '../viewmodel/useExpandableList';
import { ExpandableCard } from './ExpandableCard';
import { SitemapRow } from './SitemapRow';

const SUBMIT_LABEL = 'Submit a sitemap';

interface SitemapSectionProps {
  sitemaps: ExpandableList<Sitemap>;
  onSubmit: () => void;
  onDelete: (path: string) => void;
}

export function SitemapSection({
  sitemaps,
  onSubmit,
  onDelete,
}: SitemapSectionProps): ReactElement {
  if (sitemaps.shownItems.length === 0) {
    return (
      <StatusMessage
        icon="file-tree-outline"
        title="No sitemaps yet"
        message="A sitemap tells Google which pages you have, so new ones get found sooner."
        action={{ label: SUBMIT_LABEL, icon: 'plus', onPress: onSubmit }}
      />
    );
  }
  return (
    <>
      <SectionTitle
        title="Sitemaps"
        action={
          <IconButton
            icon="plus"
            variant="tonal"
            label={SUBMIT_LABEL}
            onPress={onSubmit}
          />
        }
      />
      <ExpandableCard
        list={sitemaps}
        renderItem={sitemap => (
          <SitemapRow
            key={sitemap.path}
            sitemap={sitemap}
            onDelete={() => onDelete(sitemap.path)}
          />
        )}
      />
    </>
  );
}
