import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { describeLinePrice } from '../../utils/checkout/coverage';
import { isPrivateHire } from '../../utils/schedule/sessionState';
import { ListRow } from '../ListRow';
import { Price } from '../Price';
import { RowGroup } from '../RowGroup';
import { Tag } from '../Tag';

function getLineTitle({ label, isOwnLine, participantName }, booking) {
  return booking && isOwnLine ? 'You' : (participantName ?? label);
}

/** In a private hire they have a line instead, which the booker advances. */
function listSeparatePayers(booking) {
  if (!booking?.isBooker || isPrivateHire(booking.session)) {
    return [];
  }
  return booking.participants.filter(({ paysOwn, isCaller }) => paysOwn && !isCaller);
}

/** The priced `lines` of a quote, then the companions of `booking` who pay for themselves. */
export function QuoteLines({ lines, booking }) {
  const { formatMoney } = useMoneyFormat();

  return (
    <RowGroup>
      {lines.map((line, index) => (
        <ListRow
          key={index}
          accessible
          title={getLineTitle(line, booking)}
          subtitle={describeLinePrice(line, booking?.session)}
          trailing={
            <Price value={formatMoney(line.amount)} originalValue={formatMoney(line.listPrice)} />
          }
        />
      ))}
      {listSeparatePayers(booking).map(({ id, name }) => (
        <ListRow
          key={id}
          accessible
          title={name}
          trailing={<Tag label="Pays their own" tone="info" />}
        />
      ))}
    </RowGroup>
  );
}
