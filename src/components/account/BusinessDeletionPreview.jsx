import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { describeDeletionRefunds, listWalletLosses } from '../../utils/account/accountDeletion';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';
import { SectionHeading } from '../SectionHeading';
import { SessionSummary } from '../SessionSummary';
import { Text } from '../Text';

/** What account deletion cancels and forfeits at one business. It renders nothing if neither. */
export function BusinessDeletionPreview({ business, bookings, wallet }) {
  const walletLosses = listWalletLosses(wallet, business.currencyDigits);
  if (bookings.length === 0 && walletLosses.length === 0) {
    return null;
  }

  return (
    <>
      <SectionHeading variant="title" title={business.name} />
      {bookings.length > 0 && <SectionHeading title="Will be cancelled" style={styles.heading} />}
      <RowGroup>
        {bookings.map(({ bookingId, session, cancellation }) => (
          <SessionSummary key={bookingId} session={session}>
            {describeDeletionRefunds(cancellation, business.currencyDigits).map(
              ({ isReturned, text }, index) => (
                <Text
                  key={index}
                  variant="captionStrong"
                  color={isReturned ? 'onSuccessContainer' : 'onErrorContainer'}
                >
                  {text}
                </Text>
              ),
            )}
          </SessionSummary>
        ))}
      </RowGroup>
      {walletLosses.length > 0 && <SectionHeading title="Will be lost" style={styles.heading} />}
      <RowGroup>
        {walletLosses.map(({ id, icon, title, subtitle }) => (
          <ListRow key={id} icon={icon} tone="error" title={title} subtitle={subtitle} />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.xxs },
});
