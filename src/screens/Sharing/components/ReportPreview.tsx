import type { ComponentProps, ReactElement, RefObject } from 'react';
import { View } from 'react-native';
import { FontScalingContext } from '../../../components/AppText';
import { SectionCard } from '../../../components/SectionCard';
import { ThemeContext } from '../../../hooks/useAppTheme';
import { lightTheme } from '../../../theme';
import { ReportImage } from './ReportImage';

interface ReportPreviewProps extends ComponentProps<typeof ReportImage> {
  imageRef: RefObject<View | null>;
}

/** Frames the view that is captured. That view ignores the theme and the font scale. */
export function ReportPreview({
  imageRef,
  ...imageProps
}: ReportPreviewProps): ReactElement {
  return (
    <SectionCard hasDividers>
      <View ref={imageRef} collapsable={false}>
        <ThemeContext value={lightTheme}>
          <FontScalingContext value={false}>
            <ReportImage {...imageProps} />
          </FontScalingContext>
        </ThemeContext>
      </View>
    </SectionCard>
  );
}
