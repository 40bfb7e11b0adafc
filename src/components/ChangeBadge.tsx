import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ChangeLabel } from '../services/changeFormat';
import { AppText } from './AppText';
import { Badge } from './Badge';

interface ChangeBadgeProps {
  /** From `describeChange` or `describePositionMove`. */
  change: ChangeLabel;
  /** `text` has no background, for the second line of a row. */
  variant?: 'badge' | 'text';
}

export function ChangeBadge({
  change: { text, spokenText, tone },
  variant = 'badge',
}: ChangeBadgeProps): ReactElement {
  return (
    <View accessible role="img" aria-label={spokenText}>
      {variant === 'badge' ? (
        <Badge label={text} tone={tone} />
      ) : (
        <AppText size="caption" weight="medium" color={tone}>
          {text}
        </AppText>
      )}
    </View>
  );
}
