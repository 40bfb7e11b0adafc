import type { ReactElement } from 'react';
import { ConfirmDialog } from '../../../components/overlay/ConfirmDialog';
import type { SitemapWriteState } from '../viewmodel/useSitemapWrite';

interface WriteConsentDialogProps {
  write: SitemapWriteState;
}

export function WriteConsentDialog({
  write,
}: WriteConsentDialogProps): ReactElement {
  return (
    <ConfirmDialog
      isVisible={write.needsConsent}
      title="Allow changes to sitemaps?"
      message="So far Rankline can only read your data. Google will ask you to let it manage Search Console too. Rankline uses that only when you submit or delete a sitemap."
      confirmLabel="Continue"
      cancelLabel="Not now"
      isLoading={write.isPending}
      onConfirm={write.giveConsent}
      onCancel={write.clearFailure}
    />
  );
}
