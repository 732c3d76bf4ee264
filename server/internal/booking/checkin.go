package booking

import (
	"time"

	"gorm.io/gorm"

	"passfold/server/internal/business"
	"passfold/server/internal/shortcode"
)

const (
	checkinCodeLength  = 8
	checkinGracePeriod = 15 * time.Minute
)

// GetCheckinWindow returns the first and the last instant at which the party can check in.
func (b *Booking) GetCheckinWindow(owner business.Business) (opensAt, closesAt time.Time) {
	return b.Session.StartsAt.Add(-time.Duration(owner.CheckinWindowMin) * time.Minute), b.getCheckinEnd()
}

// HasCheckinClosed reports whether now is after the check-in window.
func (b *Booking) HasCheckinClosed(now time.Time) bool {
	return now.After(b.getCheckinEnd())
}

func (b *Booking) getCheckinEnd() time.Time {
	return b.Session.StartsAt.Add(checkinGracePeriod)
}

// LockByCheckinCode is Lock for a code as staff type it. Another business's code is NotFound.
func LockByCheckinCode(tx *gorm.DB, owner business.Business, code string) (*Booking, error) {
	query := lockWithSession(tx).Where("checkin_code = ? AND business_id = ?", shortcode.Normalize(code), owner.ID)
	return takeBooking(query, "no booking has this code")
}

// ListDueNoShows returns the ID and BusinessID of each confirmed booking whose check-in has closed.
func ListDueNoShows(db *gorm.DB, now time.Time) ([]*Booking, error) {
	return findBookings(db.Select("id", "business_id").
		Where("status = 'confirmed' AND starts_at < ?", now.Add(-checkinGracePeriod)))
}
