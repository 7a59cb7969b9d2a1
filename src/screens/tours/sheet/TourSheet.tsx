import { type ReactNode, useCallback, useState } from 'react';

import { type Tour, useTourDetail } from '../../../api/tours';
import { QuerySheet } from '../../common/QuerySheet';
import { EditTourForm } from '../form/EditTourForm';
import { NewTourForm } from '../form/NewTourSheet';
import { AssignStep } from './AssignStep';
import { CancelStep } from './CancelStep';
import { NoteStep } from './NoteStep';
import { OutcomeStep } from './OutcomeStep';
import type { TourStep } from './steps';
import { TourDetail } from './TourDetail';

export type OpenTour = (tour: Tour, step: TourStep) => void;

interface Selection {
  /** The list row, which is shown until the tour's detail has loaded. */
  row: Tour;
  firstStep: TourStep;
}

function TourSteps({ row, firstStep, onClose }: Selection & { onClose: () => void }): ReactNode {
  const detail = useTourDetail(row);
  const tour = detail.data ?? row;
  // A form keeps the tour that it was opened with, so a colleague's later change is a conflict.
  const [{ step, openedTour }, setPosition] = useState({ step: firstStep, openedTour: row });
  const openStep = (nextStep: TourStep): void => setPosition({ step: nextStep, openedTour: tour });
  const onBack = firstStep === 'detail' ? () => openStep('detail') : undefined;
  const formProps = { tour: openedTour, onBack, onDone: onBack ?? onClose };

  switch (step) {
    case 'detail':
      return <TourDetail tour={tour} query={detail} onOpenStep={openStep} onClose={onClose} />;
    case 'note':
      return <NoteStep {...formProps} />;
    case 'assign':
      return <AssignStep {...formProps} />;
    case 'edit':
      return <EditTourForm {...formProps} />;
    case 'outcome':
      return <OutcomeStep {...formProps} onDone={onClose} />;
    case 'cancel':
      return <CancelStep {...formProps} onDone={onClose} />;
    case 'bookAgain':
      return <NewTourForm previousTour={openedTour} onBack={onBack} onCreated={onClose} />;
  }
}

/** Render `tourSheet` once in the screen; it stays open when its row leaves the list. */
export function useTourSheet(): { openTour: OpenTour; tourSheet: ReactNode } {
  const [selection, setSelection] = useState<Selection | null>(null);
  const close = (): void => setSelection(null);
  const openTour = useCallback<OpenTour>((row, firstStep) => setSelection({ row, firstStep }), []);
  return {
    openTour,
    tourSheet: selection && (
      <QuerySheet label={`Tour of ${selection.row.prospectName}`} onClose={close}>
        <TourSteps {...selection} onClose={close} />
      </QuerySheet>
    ),
  };
}
