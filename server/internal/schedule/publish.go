package schedule

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"passfold/server/internal/apperror"
	"passfold/server/internal/business"
	"passfold/server/internal/database"
	"passfold/server/internal/realtime"
	"passfold/server/internal/waiver"
)

// Create publishes a session.
func Create(tx *gorm.DB, owner business.Business, details Details) (Session, error) {
	details, err := normalizeDetails(tx, owner.ID, details)
	if err != nil {
		return Session{}, err
	}
	session := Session{ID: database.NewID(), BusinessID: owner.ID, Status: StatusOpen, Details: details, Revision: 1}
	if err := tx.Create(&session).Error; err != nil {
		return Session{}, err
	}
	PublishChange(tx, session)
	return session, nil
}

// ApplyDetails returns session with new details, if its bookings, holds and offers allow them.
// It stores nothing.
func ApplyDetails(db *gorm.DB, session Session, details Details) (Session, error) {
	details, err := normalizeDetails(db, session.BusinessID, details)
	if err != nil {
		return Session{}, err
	}
	usedCapacity := session.BookedCount + session.HeldCount
	if details.Capacity < usedCapacity {
		return Session{}, apperror.New(apperror.InvalidState,
			"capacity %d is below bookedCount + heldCount %d", details.Capacity, usedCapacity)
	}
	if details.PricingUnit != session.PricingUnit && usedCapacity > 0 {
		return Session{}, apperror.New(apperror.InvalidState,
			"pricingUnit cannot change while bookedCount + heldCount is %d", usedCapacity)
	}

	session.Details = details
	// The party of a private hire takes the added capacity too.
	if session.IsPrivateHire() && session.BookedCount > 0 {
		session.BookedCount = session.Capacity
	}
	if session.IsPrivateHire() && session.HeldCount > 0 {
		session.HeldCount = session.Capacity
	}
	return session, nil
}

// PublishChange tells connected clients that staff have added, changed or cancelled session.
func PublishChange(tx *gorm.DB, session Session) {
	realtime.PublishAfterCommit(tx, realtime.Event{
		Type:       realtime.TypeSchedule,
		BusinessID: session.BusinessID,
		SessionID:  session.ID,
	})
}

// normalizeDetails validates details and returns them as PostgreSQL will store them.
func normalizeDetails(db *gorm.DB, businessID uuid.UUID, details Details) (Details, error) {
	details.StartsAt = details.StartsAt.Truncate(time.Microsecond)
	details.EndsAt = details.EndsAt.Truncate(time.Microsecond)
	if details.PricingUnit == "" {
		details.PricingUnit = PerParticipant
	}
	if details.WaiverIDs == nil {
		details.WaiverIDs = []uuid.UUID{}
	}
	if !details.EndsAt.After(details.StartsAt) {
		return Details{}, apperror.NewInvalidField("endsAt", "must be after startsAt")
	}
	return details, waiver.RequireInBusiness(db, businessID, details.WaiverIDs)
}
