import type { ReactElement } from 'react';
import { AppButton } from '../../../components/AppButton';
import { StatusMessage } from '../../../components/StatusMessage';
import { useActiveProperty } from '../../../hooks/useActiveProperty';
import { getPropertyRootUrl } from '../../../services/property';
import type { SpeedFormViewModel } from '../viewmodel/useSpeedFormViewModel';

interface NoRunsMessageProps {
  form: SpeedFormViewModel;
}

export function NoRunsMessage({ form }: NoRunsMessageProps): ReactElement {
  const homeUrl = getPropertyRootUrl(useActiveProperty().siteUrl);
  return (
    <StatusMessage
      icon="speedometer"
      title="How fast are your pages?"
      message="Google loads any public page, scores it from 0 to 100 and tells you what to fix first."
    >
      {homeUrl && (
        <AppButton
          variant="tonal"
          label="Test my home page"
          isDisabled={!form.isOnline}
          onPress={() => form.testUrl(homeUrl.href)}
        />
      )}
    </StatusMessage>
  );
}
