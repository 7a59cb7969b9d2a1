import type { ReactNode } from 'react';

import { useTourAssignees } from '../../../api/tours';
import { Avatar } from '../../../components/Avatar';
import { IconTile } from '../../../components/IconTile';
import { OptionList } from '../../../components/OptionList';
import { QueryState } from '../../common/QueryState';
import { useTourChanges } from '../useTourChanges';
import { StepHeader } from './StepHeader';
import type { StepProps } from './steps';

export function AssignStep({ tour, onBack, onDone }: StepProps): ReactNode {
  const query = useTourAssignees();
  const { saveChange, isPending } = useTourChanges(tour);

  const assignTour = async (assignedStaffId: string | null): Promise<void> => {
    if ((await saveChange({ assignedStaffId })) !== 'failed') onDone();
  };

  return (
    <>
      <StepHeader title="Assign to" subtitle={tour.prospectName} onBack={onBack} />
      <QueryState compact query={query} subject="the team">
        {(assignees) => (
          <OptionList
            options={[
              ...assignees.map(({ id, name }) => ({
                value: id,
                title: name,
                leading: <Avatar name={name} size={38} />,
              })),
              {
                value: null,
                title: 'Unassigned',
                leading: <IconTile icon="account-off-outline" tone="neutral" />,
              },
            ]}
            value={tour.assignedStaffId}
            loading={isPending}
            onSelect={assignTour}
          />
        )}
      </QueryState>
    </>
  );
}
