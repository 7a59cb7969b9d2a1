import type { Tour } from '../../../api/tours';

export type TourStep = 'detail' | 'outcome' | 'note' | 'assign' | 'edit' | 'cancel' | 'bookAgain';

export interface StepProps {
  tour: Tour;
  /** Returns to the detail. Absent when the sheet was opened at this step. */
  onBack?: () => void;
  onDone: () => void;
}
