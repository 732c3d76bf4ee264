package checkin

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"passfold/server/internal/booking"
	"passfold/server/internal/business"
	"passfold/server/internal/database"
)

// MarkNoShows gives the status no_show to each confirmed booking whose check-in window has closed.
func MarkNoShows(ctx context.Context, db *database.DB, now time.Time) error {
	dueBookings, err := booking.ListDueNoShows(db.WithContext(ctx), now)
	if err != nil {
		return err
	}
	var errs []error
	for _, due := range dueBookings {
		errs = append(errs, db.Transact(ctx, func(tx *gorm.DB) error {
			return markNoShow(tx, due.BusinessID, due.ID, now)
		}))
	}
	return errors.Join(errs...)
}

func markNoShow(tx *gorm.DB, businessID, bookingID uuid.UUID, now time.Time) error {
	owner, err := business.Get(tx, businessID)
	if err != nil {
		return err
	}
	record, err := booking.Lock(tx, owner, bookingID)
	if err != nil {
		return err
	}
	// The booking or its session may have changed since it was listed.
	if record.Status != booking.StatusConfirmed || !record.HasCheckinClosed(now) {
		return nil
	}
	record.Status = booking.StatusNoShow
	return booking.Save(tx, record)
}
