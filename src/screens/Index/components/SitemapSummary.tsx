import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppIcon } from '../../../components/AppIcon';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import type { Sitemap } from '../../../types';
import type { Figure } from '../services/sitemapCounts';
import { createStyles } from '../styles/SitemapRow.styles';
import { useSitemapSummaryViewModel } from '../viewmodel/useSitemapSummaryViewModel';
import { CoverageBar } from './CoverageBar';

function FigureText({ value, label }: Figure): ReactElement {
  return (
    <AppText size="label" color="secondary">
      {value !== undefined && (
        <AppText size="label" weight="semibold">{`${value} `}</AppText>
      )}
      {label}
    </AppText>
  );
}

interface SitemapSummaryProps {
  sitemap: Sitemap;
}

/** The content of a SitemapRow. */
export function SitemapSummary({ sitemap }: SitemapSummaryProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { title, subtitle, badge, counts, isCounting, indexed, total, note } =
    useSitemapSummaryViewModel(sitemap);
  return (
    <>
      <View>
        <View style={styles.header}>
          <AppText
            size="item"
            weight="medium"
            numberOfLines={2}
            style={styles.title}
          >
            {title}
          </AppText>
          <Badge {...badge} />
          <AppIcon name="chevron-right" style={styles.chevron} />
        </View>
        <AppText size="caption" color="secondary">
          {subtitle}
        </AppText>
      </View>
      <CoverageBar counts={counts} isCounting={isCounting} />
      <View style={styles.figures}>
        <FigureText {...indexed} />
        {total && <FigureText {...total} />}
      </View>
      {note && (
        <AppText size="caption" color={note.tone} style={styles.note}>
          {note.label}
        </AppText>
      )}
    </>
  );
}
