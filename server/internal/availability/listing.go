package availability

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"passfold/server/internal/booking"
	"passfold/server/internal/business"
	"passfold/server/internal/database"
	"passfold/server/internal/schedule"
	"passfold/server/internal/waitlist"
)

// Listing is a session with one user's active booking and waitlist entry in it, if they have any.
// A payment link that the user has not accepted is not a booking.
type Listing struct {
	schedule.Session
	BookingID       *uuid.UUID
	BookingStatus   *booking.Status
	WaitlistEntryID *uuid.UUID
	WaitlistStatus  *waitlist.Status
}

// NeedsLock reports whether the user's new hold depends on other records than the session's row.
func (l Listing) NeedsLock(now time.Time) bool {
	return l.HasDueExpiry(now) || l.BookingID != nil || l.WaitlistEntryID != nil
}

// GetListing returns one session in one query, or a NotFound or Forbidden error.
func GetListing(db *gorm.DB, scope business.Scope, sessionID uuid.UUID) (Listing, error) {
	listing, err := database.GetByID[Listing](selectListings(db, scope.UserID), "session", sessionID)
	if err != nil {
		return Listing{}, err
	}
	return listing, scope.Business.RequireOwnership(listing.BusinessID)
}

// FindListings returns the business's open sessions that match query, by start time, in one query.
func FindListings(query *gorm.DB, scope business.Scope) ([]Listing, error) {
	var listings []Listing
	err := selectListings(query, scope.UserID).
		Where("sessions.business_id = ? AND sessions.status = 'open'", scope.Business.ID).
		Order("sessions.starts_at, sessions.id").
		Find(&listings).Error
	return listings, err
}

func selectListings(db *gorm.DB, userID uuid.UUID) *gorm.DB {
	return db.Table("sessions").
		Select(`sessions.*, own_booking.id AS booking_id, own_booking.status AS booking_status,
			own_entry.id AS waitlist_entry_id, own_entry.status AS waitlist_status`).
		Joins(`LEFT JOIN LATERAL (
			SELECT bookings.id, bookings.status
			FROM participants JOIN bookings ON bookings.id = participants.booking_id
			WHERE participants.user_id = ? AND participants.session_id = sessions.id
				AND participants.cancellation_reason IS NULL
				AND (participants.order_id IS NOT NULL OR participants.payment_status = 'paid')
			ORDER BY participants.order_id NULLS LAST
			LIMIT 1
		) AS own_booking ON true`, userID).
		Joins(`LEFT JOIN waitlist_entries AS own_entry
			ON own_entry.user_id = ? AND own_entry.session_id = sessions.id AND own_entry.status IN ('waiting', 'offered')`,
			userID)
}
