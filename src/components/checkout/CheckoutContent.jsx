import { OfflineNotice } from '../OfflineNotice';

import { CheckoutSubject } from './CheckoutSubject';
import { PaymentFeedback } from './PaymentFeedback';
import { PaymentOptions } from './PaymentOptions';
import { QuoteLines } from './QuoteLines';
import { QuoteNotes } from './QuoteNotes';
import { QuoteTotals } from './QuoteTotals';

function describeKeptHold({ isBooker, participants }) {
  const isParty = isBooker && participants.length > 1;
  return `Nothing was taken. Your ${isParty ? 'places are' : 'place is'} still held.`;
}

/** The body of a loaded `useCheckout`. */
export function CheckoutContent({ checkout }) {
  const { booking, quote, pricing, cardChoice, progress } = checkout;

  return (
    <>
      <OfflineNotice updatedAt={pricing.query.dataUpdatedAt} />
      <PaymentFeedback progress={progress} declineMessage={booking && describeKeptHold(booking)} />
      <CheckoutSubject booking={booking} />
      <QuoteLines lines={quote.lines} booking={booking} />
      <QuoteNotes quote={quote} booking={booking} />
      <PaymentOptions checkout={checkout} />
      <QuoteTotals quote={quote} hasGateway={cardChoice.hasGateway} />
    </>
  );
}
