package checkout

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"passfold/server/internal/booking"
	"passfold/server/internal/business"
	"passfold/server/internal/notification"
	"passfold/server/internal/order"
	"passfold/server/internal/reservation"
)

// payableLoader is reservation.GetPayable or reservation.LockPayable.
type payableLoader func(*gorm.DB, business.Scope, order.Order, time.Time) (reservation.Payable, error)

func loadBookingPurchase(
	tx *gorm.DB, scope business.Scope, pending order.Order, loadPayable payableLoader, now time.Time,
) (purchase, error) {
	payable, err := loadPayable(tx, scope, pending, now)
	if err != nil {
		return purchase{}, err
	}
	found := purchase{order: pending, basket: payable.Basket}
	if payable.AdvanceOrderID != nil {
		found.refundedOrderIDs = []uuid.UUID{*payable.AdvanceOrderID}
	}
	found.fulfil = func(paid *order.Order) error {
		if err := reservation.Confirm(tx, scope, payable, *paid, now); err != nil {
			return err
		}
		if payable.AdvanceOrderID == nil {
			return nil
		}
		return refundAdvance(tx, scope.Business, *payable.AdvanceOrderID, payable.GetPayer(), now)
	}
	return found, nil
}

// refundAdvance gives the booker of a private hire back the share that a companion has now paid.
func refundAdvance(
	tx *gorm.DB, seller business.Business, advanceOrderID uuid.UUID, companion *booking.Participant, now time.Time,
) error {
	refunds, err := order.RefundLine(tx, advanceOrderID, companion.ID, now)
	if err != nil || len(refunds) == 0 {
		return err
	}
	advance, err := order.GetUnscoped(tx, advanceOrderID)
	if err != nil {
		return err
	}
	return notification.Send(tx, notification.Message{
		UserID:     advance.UserID,
		BusinessID: seller.ID,
		Type:       notification.TypeConfirmation,
		Title:      companion.GetDisplayName() + " paid their share",
		Body:       fmt.Sprintf("You had covered it for %s, so we’re returning %s.", advance.Title, refunds.Describe(seller.Currency)),
		Mention:    companion.ToMention(),
		BookingID:  advance.BookingID,
	}, now)
}
