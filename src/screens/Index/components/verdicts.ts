import type { IconName } from '../../../components/AppIcon';
import type { InspectionVerdict } from '../../../types';

interface VerdictAppearance {
  label: string;
  title: string;
  tone: 'positive' | 'warning' | 'negative';
  icon: IconName;
}

export const VERDICTS: Record<InspectionVerdict, VerdictAppearance> = {
  PASS: {
    label: 'Indexed',
    title: 'This page is indexed',
    tone: 'positive',
    icon: 'check-circle',
  },
  NEUTRAL: {
    label: 'Not indexed',
    title: 'This page isn’t indexed',
    tone: 'warning',
    icon: 'alert-circle',
  },
  FAIL: {
    label: 'Error',
    title: 'This page has an error',
    tone: 'negative',
    icon: 'close-circle',
  },
};
