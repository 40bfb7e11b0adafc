import type { ReactElement } from 'react';
import { Badge } from '../../../components/Badge';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { SectionCard } from '../../../components/SectionCard';
import { useDependencies } from '../../../hooks/useDependencies';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import type { SpeedFix } from '../../../types';
import { describeSavings } from '../services/runText';
import { createStyles } from '../styles/FixesCard.styles';

interface FixesCardProps {
  fixes: SpeedFix[];
}

export function FixesCard({ fixes }: FixesCardProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { locale } = useDependencies();
  const openUrl = useOpenUrl();

  function renderFix(fix: SpeedFix): ReactElement {
    const { title, description, guideUrl } = fix;
    return (
      <ListRow
        key={title}
        title={title}
        titleLineCount={3}
        subtitle={description}
        footer={
          <Badge
            label={describeSavings(fix, locale)}
            tone="accent"
            style={styles.savings}
          />
        }
        action={
          guideUrl !== undefined && (
            <IconButton
              icon="open-in-new"
              label={`Open the guide: ${title}`}
              size={20}
              color="secondary"
              onPress={() => openUrl(guideUrl)}
            />
          )
        }
      />
    );
  }

  return (
    <SectionCard hasDividers>
      {fixes.map(renderFix)}
      {fixes.length === 0 && (
        <ListRow
          icon="check-circle-outline"
          iconTone="positive"
          title="Nothing to fix"
          subtitle="Google found no change that would save time or data."
        />
      )}
    </SectionCard>
  );
}
