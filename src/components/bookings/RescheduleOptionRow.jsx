import { findUnavailableReason } from '../../utils/bookings/rescheduleOptions';
import { formatTimeRange } from '../../utils/dateTime';
import { joinDetails } from '../../utils/text';
import { ListRow } from '../ListRow';
import { SelectableRow } from '../SelectableRow';
import { Tag } from '../Tag';

/** A `session` that `booking` could move to: selectable, or tagged with the reason that it is not. */
export function RescheduleOptionRow({ session, booking, ...selectionProps }) {
  const title = formatTimeRange(session.startsAt, session.endsAt);
  const subtitle = joinDetails(session.resourceName, session.instructorName);
  const unavailableReason = findUnavailableReason(session, booking);

  if (unavailableReason) {
    return (
      <ListRow
        accessible
        title={title}
        titleVariant="body"
        subtitle={subtitle}
        trailing={<Tag label={unavailableReason} />}
      />
    );
  }
  return <SelectableRow title={title} subtitle={subtitle} {...selectionProps} />;
}
