import { StyleSheet } from 'react-native';

import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { useServerTime } from '../../hooks/useServerTime';
import { formatDay, formatDeadline, formatTimeRange } from '../../utils/dateTime';
import { getBookerLabel } from '../../utils/paymentLinks/paymentLinkText';
import { isPrivateHire } from '../../utils/schedule/sessionState';
import { joinDetails } from '../../utils/text';
import { BusinessLogo } from '../BusinessLogo';
import { HeroCard } from '../HeroCard';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';
import { Text } from '../Text';
import { TotalRow } from '../TotalRow';

/** What an awaiting payment `link` is for: the session, the business, the deadline and the price. */
export function PaymentInvitation({ link }) {
  const { business, session, price, paymentDueAt } = link;
  const { formatMoney } = useMoneyFormat(business);
  const now = useServerTime();

  return (
    <>
      <HeroCard category={session.category} style={styles.hero}>
        <Text
          variant="overline"
          color="onBrandAccent"
        >{`${getBookerLabel(link)} invited you`}</Text>
        <Text role="heading" aria-level={2} variant="title" color="onBrand">
          {session.title}
        </Text>
        <Text color="onBrand">{`${formatDay(session.startsAt, now)}\n${formatTimeRange(session.startsAt, session.endsAt)}`}</Text>
      </HeroCard>
      <RowGroup>
        <ListRow
          leading={<BusinessLogo business={business} />}
          title={business.name}
          subtitle={joinDetails(session.resourceName, business.town)}
        />
        <ListRow
          icon="timer-sand"
          title={`Pay by ${formatDeadline(paymentDueAt, now)}`}
          subtitle={
            isPrivateHire(session)
              ? `${getBookerLabel(link)} has covered your share for now`
              : 'Your place is held until then'
          }
        />
      </RowGroup>
      <TotalRow label="Your place" value={formatMoney(price)} />
      <Text variant="caption" color="textSecondary" align="center">
        Your packs and member rate apply at checkout.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  hero: { minHeight: 170, justifyContent: 'center' },
});
