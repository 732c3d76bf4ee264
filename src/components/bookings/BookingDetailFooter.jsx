import { useNavigation } from '@react-navigation/native';

import { useOpenSchedule } from '../../hooks/schedule/useOpenSchedule';
import { useIsOnline } from '../../hooks/useIsOnline';
import { findUnpaidCaller, isBookingUpcoming } from '../../utils/bookings/bookingRules';
import { getCheckoutParams } from '../../utils/checkout/checkoutParams';
import { formatDeadline } from '../../utils/dateTime';
import { Button } from '../Button';
import { ScreenFooter } from '../ScreenFooter';

import { CheckinFooter } from './CheckinFooter';

const OFFLINE_CAPTION = 'Paying needs a connection';

/** The main action of a `booking`: pay, check in or book again. */
export function BookingDetailFooter({ booking, now }) {
  const navigation = useNavigation();
  const openSchedule = useOpenSchedule();
  const isOnline = useIsOnline();
  const unpaidCaller = findUnpaidCaller(booking);

  if (booking.status === 'pending_payment') {
    return (
      <ScreenFooter caption={!isOnline && OFFLINE_CAPTION}>
        <Button
          label="Finish checkout"
          isDisabled={!isOnline}
          onPress={() => navigation.navigate('Checkout', getCheckoutParams(booking))}
        />
      </ScreenFooter>
    );
  }
  if (unpaidCaller) {
    const token = unpaidCaller.paymentUrl.split('/').at(-1);
    const deadline = formatDeadline(unpaidCaller.paymentDueAt, now);
    return (
      <ScreenFooter caption={isOnline ? `Held for you until ${deadline}` : OFFLINE_CAPTION}>
        <Button
          label="Pay for your place"
          isDisabled={!isOnline}
          onPress={() => navigation.navigate('Pay', { token })}
        />
      </ScreenFooter>
    );
  }
  if (!isBookingUpcoming(booking, now)) {
    return (
      <ScreenFooter>
        <Button label="Book again" onPress={() => openSchedule(booking.session.category)} />
      </ScreenFooter>
    );
  }
  return booking.isBooker && booking.status === 'confirmed' ? (
    <CheckinFooter booking={booking} />
  ) : null;
}
