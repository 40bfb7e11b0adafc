import { type RefObject, useState } from 'react';
import type { View } from 'react-native';
import { useActiveProperty } from '../../../hooks/useActiveProperty';
import {
  type AsyncAction,
  useAsyncAction,
} from '../../../hooks/useAsyncAction';
import { useCsvSharing } from '../../../hooks/useCsvSharing';
import { useDependencies } from '../../../hooks/useDependencies';
import { useFailureToast } from '../../../hooks/useToast';
import { createReportLink } from '../../../repositories/reportLinkRepository';
import { createExportTitle, createFileName } from '../../../services/fileName';
import { useAppDispatch } from '../../../store/hooks';
import { createDailyTable, type Report } from '../services/report';
import { useLinkSharing } from './useLinkSharing';

interface ShareActions {
  imageSharing: AsyncAction<[]>;
  shareCsv: () => void;
  isLinkDialogVisible: boolean;
  openLinkDialog: () => void;
  closeLinkDialog: () => void;
  linkCreation: AsyncAction<[]>;
}

/** `imageRef` refers to the view that shows `report`. */
export function useShareActions(
  report: Report,
  imageRef: RefObject<View | null>,
): ShareActions {
  const dispatch = useAppDispatch();
  const { sharing, viewCapture } = useDependencies();
  const { accountId } = useActiveProperty();
  const csvSharing = useCsvSharing();
  const shareLink = useLinkSharing();
  const [isLinkDialogVisible, setIsLinkDialogVisible] = useState(false);
  const scope = { searchType: report.searchType, range: report.periods.range };

  const imageSharing = useAsyncAction(async () => {
    const { base64 } = await viewCapture.captureView(imageRef);
    const name = createFileName(
      report.propertyName,
      `${createExportTitle('report', scope)}.png`,
    );
    await sharing.shareFile({ name, mimeType: 'image/png', base64 });
  });
  useFailureToast(imageSharing.failure);

  const linkCreation = useAsyncAction(async () => {
    const image = await viewCapture.captureView(imageRef);
    const link = await dispatch(createReportLink(accountId, image, report));
    setIsLinkDialogVisible(false);
    shareLink(link);
  });

  return {
    imageSharing,
    shareCsv: () =>
      csvSharing.runAction({
        title: createExportTitle('days', scope),
        loadTable: () => createDailyTable(report),
      }),
    isLinkDialogVisible,
    openLinkDialog() {
      linkCreation.clearFailure();
      setIsLinkDialogVisible(true);
    },
    closeLinkDialog() {
      // Closing would not stop the upload, so the report would still be published.
      if (!linkCreation.isPending) {
        setIsLinkDialogVisible(false);
      }
    },
    linkCreation,
  };
}
