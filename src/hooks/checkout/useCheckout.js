import { payOrder } from '../../api/orders';
import { toCardFields } from '../../utils/cards/cards';
import { findPayment } from '../../utils/orders/payments';
import { useBooking } from '../bookings/useBookings';
import { useCardChoice } from '../cards/useCardChoice';
import { getOrderQueryKey, useOrder } from '../orders/useOrders';
import { useBusinessMutation } from '../useApiMutation';
import { useWallet } from '../wallet/useWallet';

import { usePaymentProgress } from './usePaymentProgress';
import { useQuote } from './useQuote';

/**
 * Loads all that Checkout shows for an order, in parallel, and pays it exactly as quoted.
 *
 * @param {{orderId: string, bookingId?: string}} params A product's order has no booking.
 */
export function useCheckout({ orderId, bookingId }) {
  const orderQuery = useOrder(orderId);
  const order = orderQuery.data;
  const bookingQuery = useBooking(bookingId);
  const walletQuery = useWallet();
  const mutation = useBusinessMutation({
    request: (http, payRequest) => payOrder(http, orderId, payRequest),
    getResultQueryKey: () => getOrderQueryKey(orderId),
  });

  const progress = usePaymentProgress({ order, mutation, lastReadAt: orderQuery.dataUpdatedAt });
  const pricing = useQuote(orderId, {
    isEnabled: !order || order.status === 'pending',
    onChange: progress.dismissFailure,
  });
  const cardChoice = useCardChoice({ onChange: progress.dismissFailure });
  const quote = pricing.query.data;
  const cardPayment = quote && findPayment(quote, 'card');

  function refreshQuote({ code }) {
    if (code === 'invalid_voucher') {
      pricing.clearRejectedVoucher();
    } else if (code === 'price_changed') {
      pricing.query.refetch();
    }
  }

  function submitPayment() {
    const cardFields = cardPayment && toCardFields(cardChoice.card);
    mutation.mutate(
      { ...pricing.options, ...cardFields, quoteHash: quote?.quoteHash },
      { onError: refreshQuote },
    );
  }

  const queries = [
    orderQuery,
    ...(bookingId ? [bookingQuery] : []),
    pricing.query,
    walletQuery,
    ...cardChoice.queries,
  ];

  return {
    /** The first query that has no data yet. Without one, every field below is loaded. */
    unloadedQuery: queries.find(({ data }) => data === undefined),
    order,
    booking: bookingQuery.data,
    wallet: walletQuery.data,
    quote,
    cardPayment,
    pricing,
    cardChoice,
    progress,
    submitPayment,
  };
}
