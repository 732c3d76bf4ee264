package reservation

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"passfold/server/internal/availability"
	"passfold/server/internal/booking"
	"passfold/server/internal/business"
	"passfold/server/internal/order"
	"passfold/server/internal/pricing"
)

// Payable is the hold or the self-paying companion that a pending booking order pays for.
type Payable struct {
	Basket pricing.Basket
	// AdvanceOrderID is set for a companion in a private hire. It is the booker's order, whose line
	// for that companion is refunded when the companion pays.
	AdvanceOrderID *uuid.UUID

	booking *booking.Booking
	payer   *booking.Participant
	session *availability.LockedSession
}

// GetPayer returns the participant who pays.
func (p Payable) GetPayer() *booking.Participant {
	return p.payer
}

// GetPayable returns what the scope's booking order pays for, or the error of RequirePayable.
func GetPayable(db *gorm.DB, scope business.Scope, bookingOrder order.Order, now time.Time) (Payable, error) {
	record, err := booking.Get(db, scope.Business, *bookingOrder.BookingID)
	if err != nil {
		return Payable{}, err
	}
	return newPayable(record, bookingOrder.UserID, now)
}

// LockPayable is GetPayable with the session and the booking locked, as Confirm requires.
// After an apperror, tx is consistent and can commit.
func LockPayable(tx *gorm.DB, scope business.Scope, bookingOrder order.Order, now time.Time) (Payable, error) {
	session, record, err := availability.LockBooking(tx, scope.Business, *bookingOrder.BookingID, now)
	if err != nil {
		return Payable{}, err
	}
	payable, err := newPayable(record, bookingOrder.UserID, now)
	payable.session = session
	return payable, err
}

// Confirm confirms the booking or the companion that paidOrder has just paid for.
func Confirm(tx *gorm.DB, scope business.Scope, payable Payable, paidOrder order.Order, now time.Time) error {
	record, payer := payable.booking, payable.payer
	err := payable.session.UpdateBooking(tx, record, func() {
		if payer.IsBooker() {
			record.Confirm(now)
		} else {
			record.ConfirmCompanion(payer)
		}
	})
	if err != nil {
		return err
	}
	if payer.IsBooker() {
		if err := booking.ScheduleReminders(tx, record.ID, now); err != nil {
			return err
		}
	}
	if err := notifyPayment(tx, scope.Business, record, payer, paidOrder, now); err != nil {
		return err
	}
	return payable.session.Save(tx, now)
}

func newPayable(record *booking.Booking, payerID uuid.UUID, now time.Time) (Payable, error) {
	payer := record.FindUser(payerID)
	if err := record.RequirePayable(payer, now); err != nil {
		return Payable{}, err
	}
	payable := Payable{Basket: record.GetBasket(payer), booking: record, payer: payer}
	if record.Session.IsPrivateHire() && !payer.IsBooker() {
		payable.AdvanceOrderID = record.GetBooker().OrderID
	}
	return payable, nil
}
