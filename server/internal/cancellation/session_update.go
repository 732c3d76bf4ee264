package cancellation

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"passfold/server/internal/apperror"
	"passfold/server/internal/availability"
	"passfold/server/internal/booking"
	"passfold/server/internal/business"
	"passfold/server/internal/notification"
	"passfold/server/internal/schedule"
	"passfold/server/internal/waitlist"
)

// sessionChange is an update that participants and waiting users are told about.
type sessionChange struct {
	notice       booking.Notice
	isTimeChange bool
}

// UpdateSession stores the details as edit leaves them. It moves every deadline to a new time, tells
// users of a new time, resource or instructor, and offers added capacity to the waitlist.
func (s *Service) UpdateSession(
	ctx context.Context, owner business.Business, sessionID uuid.UUID, edit func(details *schedule.Details) error,
) (schedule.Session, error) {
	return s.changeSession(ctx, owner, sessionID, func(tx *gorm.DB, session *availability.LockedSession, now time.Time) error {
		if session.Status == schedule.StatusCancelled {
			return apperror.New(apperror.InvalidState, "session %s is cancelled", sessionID)
		}
		previous, edited := session.Details, session.Details
		if err := edit(&edited); err != nil {
			return err
		}
		updated, err := schedule.ApplyDetails(tx, session.Session, edited)
		if err != nil {
			return err
		}
		session.Session = updated

		if change := findSessionChange(owner, previous, updated.Details); change != nil {
			if err := change.applyToBookings(tx, session, now); err != nil {
				return err
			}
			if err := change.applyToWaitlist(tx, session, now); err != nil {
				return err
			}
		}
		return session.Save(tx, now)
	})
}

// findSessionChange returns nil when the time, resource and instructor are as they were.
func findSessionChange(owner business.Business, previous, current schedule.Details) *sessionChange {
	var sentences []string
	isTimeChange := !current.HasSameTime(previous)
	if isTimeChange {
		sentences = append(sentences, fmt.Sprintf("It is now on %s, until %s.",
			owner.FormatTime(current.StartsAt), owner.ToLocalTime(current.EndsAt).Format("15:04")))
	}
	if current.ResourceName != previous.ResourceName {
		sentences = append(sentences, fmt.Sprintf("It has moved to %s.", current.ResourceName))
	}
	switch current.InstructorName {
	case previous.InstructorName:
	case "":
		sentences = append(sentences, fmt.Sprintf("It is no longer with %s.", previous.InstructorName))
	default:
		sentences = append(sentences, fmt.Sprintf("It is now with %s.", current.InstructorName))
	}
	if len(sentences) == 0 {
		return nil
	}
	return &sessionChange{
		isTimeChange: isTimeChange,
		notice: booking.Notice{
			Type:  notification.TypeChange,
			Title: previous.Describe(owner) + " has changed",
			Body:  strings.Join(sentences, " "),
		},
	}
}

func (c sessionChange) applyToBookings(tx *gorm.DB, session *availability.LockedSession, now time.Time) error {
	bookings, err := booking.LockUncancelled(tx, session.Session)
	if err != nil {
		return err
	}
	for _, record := range bookings {
		notice := c.notice
		if c.isTimeChange {
			if err := session.UpdateBooking(tx, record, func() { record.FollowTimeChange(now) }); err != nil {
				return err
			}
			if err := booking.ScheduleReminders(tx, record.ID, now); err != nil {
				return err
			}
			if record.IsRefundable(now) {
				notice.Body += " If that doesn’t suit, the booking can be cancelled for free until it starts."
			}
		}
		if err := booking.NotifyParty(tx, record, notice, now); err != nil {
			return err
		}
	}
	return nil
}

func (c sessionChange) applyToWaitlist(tx *gorm.DB, session *availability.LockedSession, now time.Time) error {
	entries, err := waitlist.ListQueue(tx, session.Session)
	if err != nil {
		return err
	}
	for _, entry := range entries {
		if c.isTimeChange {
			if err := session.UpdateEntry(tx, entry, func() { entry.FollowTimeChange(session.Business) }); err != nil {
				return err
			}
		}
		if err := waitlist.Notify(tx, entry, c.notice.Type, c.notice.Title, c.notice.Body, now); err != nil {
			return err
		}
	}
	return nil
}
