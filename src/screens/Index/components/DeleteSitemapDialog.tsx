import type { ReactElement } from 'react';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { ConfirmDialog } from '../../../components/overlay/ConfirmDialog';
import type { SitemapDeletion } from '../viewmodel/useSitemapDeletion';
import { WriteConsentDialog } from './WriteConsentDialog';

interface DeleteSitemapDialogProps {
  deletion: SitemapDeletion;
}

export function DeleteSitemapDialog({
  deletion: { sitemapName, write },
}: DeleteSitemapDialogProps): ReactElement {
  return (
    <>
      <ConfirmDialog
        isVisible={write.isOpen}
        title="Delete this sitemap?"
        message={`${sitemapName} will be removed from Search Console. The file stays on your site, and its pages stay in Google.`}
        confirmLabel="Delete"
        isDestructive
        isLoading={write.isPending}
        isConfirmDisabled={!write.isOnline}
        onConfirm={write.startWrite}
        onCancel={write.closePrompt}
      >
        {write.notice && <NoticeBanner tone="negative" {...write.notice} />}
      </ConfirmDialog>
      <WriteConsentDialog write={write} />
    </>
  );
}
