import type { ReactElement } from 'react';
import { AppIcon } from '../../../components/AppIcon';
import { ListRow } from '../../../components/ListRow';
import { SectionTitle } from '../../../components/SectionTitle';
import { useActiveProperty } from '../../../hooks/useActiveProperty';
import { useDependencies } from '../../../hooks/useDependencies';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import { useTimeFormatter } from '../../../hooks/useTimeFormatter';
import type { ChildSitemap } from '../../../types';
import { summarizeChild } from '../services/sitemapCounts';
import { describeFailedCount } from '../services/sitemapFailures';
import { formatUrlInProperty } from '../services/urlFormat';
import { createStyles } from '../styles/CoverageBar.styles';
import { useExpandableList } from '../viewmodel/useExpandableList';
import { CoverageBar } from './CoverageBar';
import { ExpandableCard } from './ExpandableCard';

const INITIAL_CHILD_COUNT = 10;

interface ChildSitemapsProps {
  files: ChildSitemap[];
  onPress: (childPath: string) => void;
}

export function ChildSitemaps({
  files,
  onPress,
}: ChildSitemapsProps): ReactElement | null {
  const styles = useThemedStyles(createStyles);
  const { siteUrl } = useActiveProperty();
  const { locale } = useDependencies();
  const timeFormatter = useTimeFormatter();
  const list = useExpandableList(files, INITIAL_CHILD_COUNT);

  function renderChild(child: ChildSitemap): ReactElement {
    return (
      <ListRow
        key={child.path}
        title={formatUrlInProperty(child.path, siteUrl)}
        subtitle={[
          summarizeChild(child, locale),
          describeFailedCount(child, timeFormatter)?.message,
        ]
          .filter(Boolean)
          .join(' · ')}
        trailing={
          child.failure ? (
            <AppIcon name="alert-outline" color="warning" />
          ) : (
            <CoverageBar counts={child} style={styles.short} />
          )
        }
        onPress={() => onPress(child.path)}
      />
    );
  }

  if (files.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title="Sitemaps in this index" />
      <ExpandableCard list={list} renderItem={renderChild} />
    </>
  );
}
