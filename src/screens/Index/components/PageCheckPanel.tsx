import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppButton } from '../../../components/AppButton';
import { AppText } from '../../../components/AppText';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import type { SitemapRef } from '../../../services/pageCheck';
import type { SitemapCoverage } from '../../../types';
import { createStyles } from '../styles/PageCheckPanel.styles';
import { usePageCheckViewModel } from '../viewmodel/usePageCheckViewModel';
import { PageCheckProgress } from './PageCheckProgress';

interface PageCheckPanelProps {
  sitemapRef: SitemapRef;
  coverage: SitemapCoverage;
}

/** Offers to inspect the remaining pages, or shows that check's progress. */
export function PageCheckPanel({
  sitemapRef,
  coverage,
}: PageCheckPanelProps): ReactElement | null {
  const styles = useThemedStyles(createStyles);
  const {
    check,
    otherFileName,
    statusText,
    offer,
    isOnline,
    isLocked,
    startCheck,
    stopCheck,
  } = usePageCheckViewModel(sitemapRef, coverage);
  if (check) {
    return (
      <PageCheckProgress
        check={check}
        fileName={otherFileName}
        statusText={statusText}
        onResume={startCheck}
        onStop={stopCheck}
      />
    );
  }
  if (offer === undefined) {
    return null;
  }
  return (
    <View style={styles.offer}>
      <AppButton
        variant="tonal"
        label={offer.label}
        icon={isLocked ? 'lock-outline' : undefined}
        isDisabled={!isOnline}
        onPress={startCheck}
      />
      {offer.note !== undefined && (
        <AppText size="caption" color="secondary" style={styles.note}>
          {offer.note}
        </AppText>
      )}
    </View>
  );
}
