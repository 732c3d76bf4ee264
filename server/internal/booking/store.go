package booking

import (
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"passfold/server/internal/apperror"
	"passfold/server/internal/business"
	"passfold/server/internal/database"
	"passfold/server/internal/realtime"
)

// Get returns a booking of owner, or a NotFound or Forbidden error.
func Get(db *gorm.DB, owner business.Business, bookingID uuid.UUID) (*Booking, error) {
	return getOwned(selectBookings(db), owner, bookingID)
}

// GetForParticipant is Get for a booking that the scope's user may see.
func GetForParticipant(db *gorm.DB, scope business.Scope, bookingID uuid.UUID) (*Booking, error) {
	booking, err := Get(db, scope.Business, bookingID)
	if err != nil {
		return nil, err
	}
	_, err = booking.AuthorizeParticipant(scope.UserID)
	return booking, err
}

// GetSessionID returns the id of a booking's session, or a NotFound error.
func GetSessionID(db *gorm.DB, bookingID uuid.UUID) (uuid.UUID, error) {
	booking, err := database.GetByID[Booking](db.Select("session_id"), "booking", bookingID)
	return booking.SessionID, err
}

// GetByPaymentToken returns the booking that issued a payment link, or a NotFound error.
func GetByPaymentToken(db *gorm.DB, token string) (*Booking, error) {
	query := selectBookings(db).Where("bookings.id = (SELECT booking_id FROM participants WHERE payment_token = ?)", token)
	return takeBooking(query, "no payment link has this token")
}

// FindNextPaymentDeadline returns the earliest PaymentDueAt in a session, or nil.
func FindNextPaymentDeadline(db *gorm.DB, sessionID uuid.UUID) (*time.Time, error) {
	var earliest Booking
	err := db.Select("min(payment_due_at) AS payment_due_at").Where("session_id = ?", sessionID).Find(&earliest).Error
	return earliest.PaymentDueAt, err
}

// RequireNotBooked returns an AlreadyBooked error when the user is a payer in the session.
func RequireNotBooked(db *gorm.DB, sessionID, userID uuid.UUID) error {
	var bookingIDs []uuid.UUID
	err := db.Model(&Participant{}).
		Where("user_id = ? AND session_id = ?", userID, sessionID).
		Where("order_id IS NOT NULL AND cancellation_reason IS NULL").
		Pluck("booking_id", &bookingIDs).Error
	if err != nil || len(bookingIDs) == 0 {
		return err
	}
	return apperror.New(apperror.AlreadyBooked, "the user already has a booking for session %s", sessionID).
		WithDetail("bookingId", bookingIDs[0])
}

// Create inserts a hold with its participants.
func Create(tx *gorm.DB, hold *Booking) error {
	if err := tx.Create(hold).Error; err != nil {
		return err
	}
	publishChange(tx, hold)
	return tx.Create(hold.Participants).Error
}

// Save stores a booking that tx has locked, and tells its participants' open apps.
func Save(tx *gorm.DB, booking *Booking) error {
	if err := tx.Select("*").Updates(booking).Error; err != nil {
		return err
	}
	publishChange(tx, booking)
	// Names and emails are left out, so that a concurrent EraseUser is not undone.
	return tx.Clauses(clause.OnConflict{
		Columns: []clause.Column{{Name: "id"}},
		DoUpdates: clause.AssignmentColumns([]string{
			"session_id", "pays_own", "payment_status", "payment_token", "order_id", "cancellation_reason",
		}),
	}).Create(booking.Participants).Error
}

func publishChange(tx *gorm.DB, booking *Booking) {
	for _, participant := range booking.Participants {
		if participant.IsBooker() || (participant.UserID != nil && !booking.IsHold()) {
			realtime.PublishAfterCommit(tx, realtime.Event{
				Type:       realtime.TypeBooking,
				BusinessID: booking.BusinessID,
				UserID:     *participant.UserID,
				SessionID:  booking.SessionID,
			})
		}
	}
}

// selectBookings loads each booking with its participants and its session, whose alias is "Session".
func selectBookings(db *gorm.DB) *gorm.DB {
	return preloadParticipants(db).InnerJoins("Session")
}

func preloadParticipants(db *gorm.DB) *gorm.DB {
	return db.Preload("Participants", func(query *gorm.DB) *gorm.DB { return query.Order("party_index") })
}

func getOwned(query *gorm.DB, owner business.Business, bookingID uuid.UUID) (*Booking, error) {
	booking, err := database.GetByID[Booking](query, "booking", bookingID)
	if err != nil {
		return nil, err
	}
	return &booking, owner.RequireOwnership(booking.BusinessID)
}

func takeBooking(query *gorm.DB, notFoundMessage string) (*Booking, error) {
	var booking Booking
	err := query.Take(&booking).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, apperror.New(apperror.NotFound, "%s", notFoundMessage)
	}
	return &booking, err
}

func findBookings(query *gorm.DB) ([]*Booking, error) {
	var bookings []*Booking
	err := query.Find(&bookings).Error
	return bookings, err
}
