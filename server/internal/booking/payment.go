package booking

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"passfold/server/internal/apperror"
	"passfold/server/internal/pricing"
	"passfold/server/internal/publicurl"
)

// GetBasket returns what payer's order is for. The booker pays for the companions without paysOwn
// and, in a private hire, advances the shares of the others.
func (b *Booking) GetBasket(payer *Participant) pricing.Basket {
	ownItem := b.GetItem(payer)
	ownItem.IsOwn = true
	basket := pricing.Basket{Items: []pricing.Item{ownItem}, Category: b.Session.Category, StartsAt: b.Session.StartsAt}
	if !payer.IsBooker() {
		return basket
	}
	for _, companion := range b.Participants[1:] {
		if b.Session.IsPrivateHire() || (companion.IsActive() && !companion.PaysOwn) {
			item := b.GetItem(&companion)
			item.IsAdvance = companion.PaysOwn
			basket.Items = append(basket.Items, item)
		}
	}
	return basket
}

// GetItem returns one participant's list price and member price.
func (b *Booking) GetItem(participant *Participant) pricing.Item {
	terms := b.GetTerms()
	item := pricing.Item{ParticipantID: participant.ID, Price: b.getShare(terms.Price, participant)}
	if terms.MemberPrice != nil {
		item.MemberPrice = new(b.getShare(*terms.MemberPrice, participant))
	}
	return item
}

// getShare splits a private hire's price across the original party, with the remainder on the booker.
func (b *Booking) getShare(price int64, participant *Participant) int64 {
	if !b.Session.IsPrivateHire() {
		return price
	}
	shareCount := int64(len(b.Participants))
	if participant.IsBooker() {
		return price/shareCount + price%shareCount
	}
	return price / shareCount
}

// ListOrderIDs returns the orders that pay for the booking as it stands. The order of a companion
// who has left a private hire is one of them.
func (b *Booking) ListOrderIDs() []uuid.UUID {
	return b.listOrderIDs(func(participant *Participant) bool {
		return participant.IsActive() || (b.Session.IsPrivateHire() && participant.PaymentStatus == PaymentPaid)
	})
}

// ListPendingOrderIDs returns the orders that can still be paid.
func (b *Booking) ListPendingOrderIDs() []uuid.UUID {
	return b.listOrderIDs((*Participant).IsAwaitingPayment)
}

func (b *Booking) listOrderIDs(matches func(*Participant) bool) []uuid.UUID {
	var orderIDs []uuid.UUID
	for _, participant := range b.ListParticipants(matches) {
		if participant.OrderID != nil {
			orderIDs = append(orderIDs, *participant.OrderID)
		}
	}
	return orderIDs
}

// RequirePayable returns an InvalidState, BookingCancelled or HoldExpired error unless payer can still pay.
func (b *Booking) RequirePayable(payer *Participant, now time.Time) error {
	if payer.IsAwaitingPayment() && now.Before(*b.PaymentDueAt) {
		return nil
	}
	if payer.IsPayer() && payer.PaymentStatus == PaymentPaid {
		return apperror.New(apperror.InvalidState, "order %s is already paid", *payer.OrderID)
	}
	cancellationReasons := []CancellationReason{CancelledByBooker, CancelledByBusiness, CompanionLeft}
	if reason := payer.CancellationReason; reason != nil && slices.Contains(cancellationReasons, *reason) {
		return apperror.New(apperror.BookingCancelled, "booking %s has cancellationReason %s", b.ID, *reason)
	}
	return apperror.New(apperror.HoldExpired, "booking %s no longer awaits this payment", b.ID)
}

// GetPaymentURL returns the payment link of a companion who has a PaymentToken.
func (p *Participant) GetPaymentURL(ctx context.Context) string {
	return publicurl.Resolve(ctx, "/pay/"+*p.PaymentToken)
}
