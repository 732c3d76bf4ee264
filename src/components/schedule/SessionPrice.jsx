import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { describeSessionPrice } from '../../utils/schedule/sessionText';
import { Price } from '../Price';

/** What the user pays for their own line: the list price, the member rate or "Included". */
export function SessionPrice({ session }) {
  const { formatCompactMoney } = useMoneyFormat();

  return <Price {...describeSessionPrice(session, formatCompactMoney)} />;
}
