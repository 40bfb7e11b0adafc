import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Tile } from '../../../components/Tile';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import { createStyles } from '../styles/NumberedStep.styles';

interface NumberedStepProps extends PropsWithChildren {
  number: number;
  text: string;
}

export function NumberedStep({
  number,
  text,
  children,
}: NumberedStepProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.step}>
      <Tile size={26} backgroundColor={useAppTheme().tones.accent.background}>
        <AppText
          size="label"
          weight="bold"
          color="accent"
          allowFontScaling={false}
        >
          {number}
        </AppText>
      </Tile>
      <View style={styles.content}>
        <AppText size="item">{text}</AppText>
        {children}
      </View>
    </View>
  );
}
