import { formatRefundDestination, formatRefundValue } from '../../utils/orders/refunds';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';

const ICONS_BY_METHOD = {
  pack: 'ticket-confirmation-outline',
  voucher: 'gift-outline',
  credit: 'wallet-outline',
  card: 'credit-card-outline',
};

/**
 * What a cancellation returns or, unless `isRefundable`, forfeits.
 *
 * @param {object} props
 * @param {object[]} props.refunds The items of a `CancellationPreview`.
 * @param {number} props.currencyDigits Those of the booking's business, which need not be active.
 */
export function RefundRows({ refunds, isRefundable, currencyDigits }) {
  return (
    <RowGroup>
      {refunds.map((refund, index) => (
        <ListRow
          key={index}
          icon={ICONS_BY_METHOD[refund.method]}
          tone={isRefundable ? 'success' : 'error'}
          title={formatRefundValue(refund, currencyDigits)}
          subtitle={`${isRefundable ? 'Back to' : 'Not returned to'} ${formatRefundDestination(refund)}`}
        />
      ))}
    </RowGroup>
  );
}
