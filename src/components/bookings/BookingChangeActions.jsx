import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { canRescheduleBooking } from '../../utils/bookings/bookingRules';
import { describeChangeTerms } from '../../utils/bookings/bookingText';
import { Button } from '../Button';
import { Text } from '../Text';
import { TextLink } from '../TextLink';

import { CancellationSheet } from './CancellationSheet';

/** The controls that move, cancel or leave a `booking` that has not started, with their terms. */
export function BookingChangeActions({ booking, now }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      {canRescheduleBooking(booking, now) && (
        <Button
          label="Move booking"
          icon="calendar-sync-outline"
          variant="secondary"
          isDisabled={!isOnline}
          onPress={() => navigation.navigate('Reschedule', { bookingId: booking.id })}
        />
      )}
      <View>
        <TextLink
          label={booking.isBooker ? 'Cancel booking' : 'Leave booking'}
          color="onErrorContainer"
          isDisabled={!isOnline}
          onPress={() => setIsSheetOpen(true)}
        />
        <Text variant="caption" color="textSecondary" align="center">
          {isOnline ? describeChangeTerms(booking, now) : 'Changes need a connection'}
        </Text>
      </View>
      {isSheetOpen && <CancellationSheet booking={booking} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
