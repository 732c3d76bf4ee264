package booking

import (
	"gorm.io/gorm"

	"passfold/server/internal/business"
	"passfold/server/internal/schedule"
)

// LoadView returns the booking as viewer may see it, for reading only. A companion who is no longer in
// the party sees neither its check-in nor a session that it was rescheduled to afterwards.
func LoadView(db *gorm.DB, owner business.Business, booking *Booking, viewer *Participant) (*Booking, error) {
	if viewer.IsBooker() || viewer.IsActive() {
		return booking, nil
	}
	view := *booking
	view.CheckedInAt = nil
	if viewer.SessionID == booking.SessionID {
		return &view, nil
	}
	session, err := schedule.Get(db, owner, viewer.SessionID)
	view.Session, view.SessionID, view.StartsAt = session, session.ID, session.StartsAt
	return &view, err
}
