import type { ReactNode } from 'react';

import { useStaff } from '../../../api/staffContext';
import { usePhoneMatches } from '../../../api/tours';
import { Notice } from '../../../components/Notice';
import { useToday } from '../../../hooks/useClubClock';
import { formatDayAndTime } from '../../../utils/clubTime';
import { joinDetails } from '../../../utils/text';
import { describeFollowUp } from '../labels';

/** Advisory only: households share numbers, so a match or a failed lookup never blocks saving. */
export function PhoneWarnings({ phone, tourId }: { phone: string; tourId?: string }): ReactNode {
  const { user, club } = useStaff();
  const today = useToday();
  const { data } = usePhoneMatches(phone.trim());
  if (!data) return null;
  return (
    <>
      {data.tours
        .filter(({ id }) => id !== tourId)
        .map((tour) => {
          const tourClub = user.clubs.find(({ id }) => id === tour.clubId) ?? club;
          return (
            <Notice
              key={tour.id}
              tone="warning"
              icon="alert-outline"
              title={`This number already has an open ${tour.followUpDate ? 'follow-up' : 'tour'}`}
              detail={joinDetails(
                tour.prospectName,
                tour.followUpDate
                  ? describeFollowUp(tour.followUpDate, today).text
                  : formatDayAndTime(tour.startsAt, tourClub.timezone, today),
                tourClub.id !== club.id && tourClub.name,
              )}
            />
          );
        })}
      {data.members.map(({ id, fullName, status }) => (
        <Notice
          key={id}
          tone="warning"
          icon="card-account-details-outline"
          title={`This number belongs to a ${status === 'cancelled' ? 'former member' : 'member'}`}
          detail={fullName}
        />
      ))}
    </>
  );
}
