import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useFontScale } from '../../hooks/useFontScale';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { spacing } from '../../theme';
import { hasUsableCode } from '../../utils/bookings/bookingRules';
import { formatDay, formatTimeRange } from '../../utils/dateTime';
import { joinDetails } from '../../utils/text';
import { SessionSummary } from '../SessionSummary';
import { Ticket } from '../Ticket';

import { BookingStatusTag } from './BookingStatusTag';
import { BookingTicketBody } from './BookingTicketBody';

// Beyond either limit, a tag beside the title would leave the title a narrow column.
const MAX_TITLE_LENGTH_BESIDE_TAG = 24;
const MIN_WIDTH_BESIDE_TAG = 360;

/** A booking's session and status, and its check-in code. */
export function BookingTicket({ booking, now }) {
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const isShortWindow = useIsShortWindow();
  const { title, startsAt, endsAt, resourceName, instructorName } = booking.session;
  const time = `${formatDay(startsAt, now)}, ${formatTimeRange(startsAt, endsAt)}`;
  const isTagBesideTitle =
    title.length <= MAX_TITLE_LENGTH_BESIDE_TAG && width >= MIN_WIDTH_BESIDE_TAG * fontScale;
  const tag = <BookingStatusTag booking={booking} />;
  const summary = (
    <SessionSummary
      session={booking.session}
      subtitle={`${time}\n${joinDetails(resourceName, instructorName)}`}
      trailing={isTagBesideTitle && tag}
    >
      {!isTagBesideTitle && <View style={styles.tagLine}>{tag}</View>}
    </SessionSummary>
  );
  const body = <BookingTicketBody booking={booking} now={now} />;

  // Below the summary, the code could not be scanned without scrolling.
  if (isShortWindow && hasUsableCode(booking)) {
    return (
      <Ticket header={<View style={styles.leadingCode}>{body}</View>} style={styles.reversedTicket}>
        {summary}
      </Ticket>
    );
  }
  return <Ticket header={summary}>{body}</Ticket>;
}

const styles = StyleSheet.create({
  tagLine: { alignItems: 'flex-start', marginTop: spacing.xxs },
  leadingCode: { paddingVertical: spacing.s },
  reversedTicket: { paddingBottom: spacing.xxs },
});
