import { StyleSheet, View } from 'react-native';

import { useSessionActions } from '../../hooks/schedule/useSessionActions';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { spacing } from '../../theme';
import { describeBookingError } from '../../utils/party/partyErrors';
import { describePriceBasis, describeSessionPrice } from '../../utils/schedule/sessionText';
import { NamePromptSheet } from '../account/NamePromptSheet';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { ScreenFooter } from '../ScreenFooter';
import { Text } from '../Text';

const BUTTONS_BY_ACTION = {
  book: { label: 'Book', hasPrice: true, sendsRequest: true },
  join_waitlist: { label: 'Join waitlist', hasPrice: true, sendsRequest: true },
  resume_checkout: { label: 'Continue to checkout', sendsRequest: true },
  view_booking: { label: 'View booking' },
  view_offer: { label: 'See your offer' },
  view_waitlist: { label: 'View waitlist' },
  open_schedule: { label: 'Find another time' },
};

/** The price and the main `action`, with the reason when that action has failed or is disabled. */
export function SessionFooter({ session, action, companions, partySize }) {
  const isOnline = useIsOnline();
  const { formatMoney } = useMoneyFormat();
  const { runAction, isPending, error, namePromptProps } = useSessionActions({
    session,
    companions,
    partySize,
  });
  const { label, hasPrice = false, sendsRequest = false } = BUTTONS_BY_ACTION[action];
  const isDisabled = sendsRequest && !isOnline;
  const price = describeSessionPrice(session, formatMoney);

  return (
    <ScreenFooter caption={isDisabled && 'Booking needs a connection'}>
      {sendsRequest && error && (
        <Notice tone="error" {...describeBookingError(error, companions)} />
      )}
      <View style={styles.row}>
        {hasPrice && (
          <View accessible style={styles.price}>
            <Text variant="title" color={price.color}>
              {price.value}
            </Text>
            <Text variant="caption" color="textSecondary" numberOfLines={2}>
              {describePriceBasis(session, partySize)}
            </Text>
          </View>
        )}
        <Button
          label={label}
          isLoading={isPending}
          isDisabled={isDisabled}
          onPress={() => runAction(action)}
          style={styles.button}
        />
      </View>
      <NamePromptSheet {...namePromptProps} />
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.s },
  price: { flex: 5 },
  button: { flex: 5 },
});
