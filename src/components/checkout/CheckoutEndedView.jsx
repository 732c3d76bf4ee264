import { useNavigation } from '@react-navigation/native';

import { useActiveBusiness } from '../../hooks/useActiveBusiness';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { describeCheckoutEnding } from '../../utils/checkout/checkoutEnding';
import { EmptyView } from '../EmptyView';

/** Replaces a checkout whose `order` can no longer be paid with the cause and the way forward. */
export function CheckoutEndedView({ order, booking }) {
  const navigation = useNavigation();
  const business = useActiveBusiness();
  const { route, ...ending } = describeCheckoutEnding(order, booking, business.name);
  useAnnouncement(ending.title);

  return (
    <EmptyView
      {...ending}
      tone="warning"
      onAction={() => navigation.popTo(route.name, route.params)}
    />
  );
}
