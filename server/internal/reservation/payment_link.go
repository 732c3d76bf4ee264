package reservation

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"passfold/server/internal/apperror"
	"passfold/server/internal/auth"
	"passfold/server/internal/availability"
	"passfold/server/internal/booking"
	"passfold/server/internal/business"
	"passfold/server/internal/database"
)

// LinkStatus is the state of a payment link.
type LinkStatus string

// The values of PaymentLink.status in openapi.yaml.
const (
	LinkAwaiting  LinkStatus = "awaiting"
	LinkPaid      LinkStatus = "paid"
	LinkExpired   LinkStatus = "expired"
	LinkCancelled LinkStatus = "cancelled"
)

// PaymentLink is a self-paying companion's invitation.
type PaymentLink struct {
	Business  business.Business
	Booking   *booking.Booking
	Companion *booking.Participant
}

// GetStatus returns LinkPaid also when the link has expired and the booker of a private hire covers it.
func (l PaymentLink) GetStatus() LinkStatus {
	switch {
	case l.Companion.PaymentStatus == booking.PaymentExpired:
		return LinkExpired
	case !l.Companion.IsActive():
		return LinkCancelled
	case l.Companion.PaymentStatus == booking.PaymentPaid:
		return LinkPaid
	default:
		return LinkAwaiting
	}
}

// GetPrice returns the companion's share at the list price.
func (l PaymentLink) GetPrice() int64 {
	return l.Booking.GetItem(l.Companion).Price
}

// GetPaymentLink returns the link with the given token, or a NotFound error.
func (s *Service) GetPaymentLink(ctx context.Context, token string) (PaymentLink, error) {
	record, err := availability.GetCurrent(ctx, s.DB, s.Clock.Now(), func(db *gorm.DB) (*booking.Booking, error) {
		return booking.GetByPaymentToken(db, token)
	})
	if err != nil {
		return PaymentLink{}, err
	}
	companion := record.FindParticipant(func(candidate booking.Participant) bool {
		return candidate.PaymentToken != nil && *candidate.PaymentToken == token
	})
	owner, err := business.Get(s.DB.WithContext(ctx), record.BusinessID)
	if err != nil {
		return PaymentLink{}, err
	}
	view, err := booking.LoadView(s.DB.WithContext(ctx), owner, record, companion)
	return PaymentLink{Business: owner, Booking: view, Companion: companion}, err
}

// AcceptPaymentLink links the invited user to the business and creates their pending order.
// A repeat returns the booking with the same order.
func (s *Service) AcceptPaymentLink(ctx context.Context, link PaymentLink, userID uuid.UUID) (*booking.Booking, error) {
	if !link.Companion.IsUser(userID) {
		return nil, apperror.New(apperror.Forbidden, "the payment link was sent to another email")
	}
	return database.TransactWithResult(ctx, s.DB, func(tx *gorm.DB) (*booking.Booking, error) {
		now := s.Clock.Now()
		if err := auth.LockUser(tx, userID); err != nil {
			return nil, err
		}
		scope, err := business.Link(tx, link.Business.ID, userID, now)
		if err != nil {
			return nil, err
		}
		session, record, err := availability.LockBooking(tx, link.Business, link.Booking.ID, now)
		if err != nil || record.FindUser(userID).IsPayer() {
			return record, err
		}
		return record, addPayer(tx, scope, session, record, now)
	})
}

func addPayer(
	tx *gorm.DB, scope business.Scope, session *availability.LockedSession, record *booking.Booking, now time.Time,
) error {
	companion := record.FindUser(scope.UserID)
	if err := record.RequirePayable(companion, now); err != nil {
		return err
	}
	if err := booking.RequireNotBooked(tx, session.ID, scope.UserID); err != nil {
		return err
	}
	if err := createOrder(tx, scope, record, companion, now); err != nil {
		return err
	}
	if err := booking.Save(tx, record); err != nil {
		return err
	}
	if err := session.SupersedeEntry(tx, scope.UserID, record.ID); err != nil {
		return err
	}
	return session.Save(tx, now)
}
