import { millisecondsInWeek } from 'date-fns/constants';
import { Fragment } from 'react';

import { useUpcomingBookings } from '../../hooks/businesses/useBusinesses';
import { useOpenBusiness } from '../../hooks/businesses/useOpenBusiness';
import { useServerTime } from '../../hooks/useServerTime';
import { formatDayTime } from '../../utils/dateTime';
import { ErrorNotice } from '../ErrorNotice';
import { RowGroup } from '../RowGroup';
import { SectionHeading } from '../SectionHeading';
import { SessionSummary } from '../SessionSummary';

function groupByWeek(bookings, now) {
  const isWithinWeek = ({ session }) => Date.parse(session.startsAt) < now + millisecondsInWeek;
  return [
    { title: 'Next 7 days', bookings: bookings.filter(isWithinWeek) },
    { title: 'Later', bookings: bookings.filter((booking) => !isWithinWeek(booking)) },
  ].filter((group) => group.bookings.length > 0);
}

/** The user's upcoming bookings at all `businesses`. Each opens in its own business. */
export function CrossBusinessBookings({ businesses }) {
  const { data: bookings = [], error, refetch } = useUpcomingBookings();
  const openBusiness = useOpenBusiness();
  const now = useServerTime();
  const businessesById = new Map(businesses.map((business) => [business.id, business]));
  const linkedBookings = bookings.filter(({ businessId }) => businessesById.has(businessId));

  function openBooking({ id, businessId }) {
    openBusiness(businessesById.get(businessId), {
      name: 'BookingDetail',
      params: { bookingId: id },
    });
  }

  return (
    <>
      <ErrorNotice
        error={error}
        title="We couldn’t load your bookings"
        actionLabel="Retry"
        onAction={() => refetch()}
      />
      {groupByWeek(linkedBookings, now).map((group) => (
        <Fragment key={group.title}>
          <SectionHeading variant="title" title={group.title} />
          <RowGroup>
            {group.bookings.map((booking) => (
              <SessionSummary
                key={booking.id}
                session={booking.session}
                subtitle={`${formatDayTime(booking.session.startsAt, now)}\n${booking.businessName}`}
                onPress={() => openBooking(booking)}
              />
            ))}
          </RowGroup>
        </Fragment>
      ))}
    </>
  );
}
