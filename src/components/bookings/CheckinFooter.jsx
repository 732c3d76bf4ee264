import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useCheckIn } from '../../hooks/bookings/useBookings';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServerTime } from '../../hooks/useServerTime';
import { getCheckinWindowState } from '../../utils/bookings/bookingRules';
import { describeCheckinWindow } from '../../utils/bookings/bookingText';
import { Button } from '../Button';
import { ErrorNotice } from '../ErrorNotice';
import { ScreenFooter } from '../ScreenFooter';

import { UnsignedWaiversSheet } from './UnsignedWaiversSheet';

/**
 * Self check-in for the booker. When a waiver blocks it, the user is sent to the form, which comes
 * back with the route parameter `shouldCheckIn` to repeat the request.
 */
export function CheckinFooter({ booking }) {
  const navigation = useNavigation();
  const { shouldCheckIn } = useRoute().params;
  const isOnline = useIsOnline();
  const now = useServerTime(1_000);
  const checkinMutation = useCheckIn(booking.id);
  const isBlockedByWaiver = checkinMutation.error?.code === 'waiver_unsigned';

  const resumeCheckin = useEffectEvent(() => {
    navigation.setParams({ shouldCheckIn: false });
    checkinMutation.mutate();
  });

  useEffect(() => {
    if (shouldCheckIn) {
      resumeCheckin();
    }
  }, [shouldCheckIn]);

  function openWaiverForm(waiverId) {
    checkinMutation.reset();
    navigation.navigate('WaiverForm', { waiverId, checkinBookingId: booking.id });
  }

  return (
    <ScreenFooter
      caption={isOnline ? describeCheckinWindow(booking, now) : 'Self check-in needs a connection'}
    >
      {isBlockedByWaiver ? (
        <UnsignedWaiversSheet
          waiverIds={checkinMutation.error.details.waiverIds}
          booking={booking}
          onSign={openWaiverForm}
          onClose={checkinMutation.reset}
        />
      ) : (
        <ErrorNotice error={checkinMutation.error} />
      )}
      <Button
        label="Check in"
        isLoading={checkinMutation.isPending}
        isDisabled={!isOnline || getCheckinWindowState(booking, now) !== 'open'}
        onPress={() => checkinMutation.mutate()}
      />
    </ScreenFooter>
  );
}
