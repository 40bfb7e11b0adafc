import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { SectionCard } from '../../../components/SectionCard';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import type { Fact } from '../services/fact';
import { createStyles } from '../styles/FactCard.styles';

interface FactCardProps {
  facts: Fact[];
}

export function FactCard({ facts }: FactCardProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <SectionCard hasDividers>
      {facts
        .filter(({ value }) => value !== undefined)
        .map(({ label, value, tone }) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label}: ${value}`}
            style={styles.row}
          >
            <AppText size="label" color="secondary" style={styles.label}>
              {label}
            </AppText>
            <AppText
              size="label"
              weight="medium"
              color={tone}
              selectable
              style={styles.value}
            >
              {value}
            </AppText>
          </View>
        ))}
    </SectionCard>
  );
}
