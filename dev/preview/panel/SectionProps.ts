import type { PreviewHandle } from '../previewHandle';

export interface SectionProps {
  preview: PreviewHandle;
}
