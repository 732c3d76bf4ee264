import { PackCard } from './PackCard';
import { PassCard } from './PassCard';
import { VoucherCard } from './VoucherCard';

const CARDS_BY_TYPE = {
  pack: PackCard,
  pass: PassCard,
  membership: PassCard,
  voucher: VoucherCard,
};

/** The card for an `entitlement` of any type. With `onPress` it can be pressed. */
export function EntitlementCard({ entitlement, onPress }) {
  const TypedCard = CARDS_BY_TYPE[entitlement.type];
  return <TypedCard entitlement={entitlement} onPress={onPress} />;
}
