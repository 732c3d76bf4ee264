package availability

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"passfold/server/internal/business"
	"passfold/server/internal/database"
	"passfold/server/internal/notification"
	"passfold/server/internal/waitlist"
)

// LeaveQueue locks a session and ends the user's active entry in it, if there is one.
func LeaveQueue(tx *gorm.DB, owner business.Business, sessionID, userID uuid.UUID, now time.Time) error {
	session, err := Lock(tx, owner, sessionID, now)
	if err != nil {
		return err
	}
	entry, err := waitlist.FindActive(tx, sessionID, userID)
	if err != nil || entry == nil {
		return err
	}
	if err := session.UpdateEntry(tx, entry, entry.Leave); err != nil {
		return err
	}
	return session.Save(tx, now)
}

// Enqueue adds a party to the end of the session's waitlist and returns the entry's id.
func (s *LockedSession) Enqueue(tx *gorm.DB, userID uuid.UUID, partySize int) (uuid.UUID, error) {
	entry := &waitlist.Entry{
		ID:        database.NewID(),
		SessionID: s.ID,
		Session:   s.Session,
		UserID:    userID,
		PartySize: partySize,
		Status:    waitlist.StatusWaiting,
	}
	s.addDeadline(entry.GetDeadline())
	return entry.ID, waitlist.Create(tx, entry)
}

// UpdateEntry calls change, which alters an active entry, and stores the result. It adjusts the
// session's counts.
func (s *LockedSession) UpdateEntry(tx *gorm.DB, entry *waitlist.Entry, change func()) error {
	previousCounts := entry.GetCounts()
	change()
	s.replaceCounts(previousCounts, entry.GetCounts())
	s.addDeadline(entry.GetDeadline())
	if !entry.IsActive() {
		s.isQueueShorter = true
	}
	return waitlist.Save(tx, entry)
}

// SupersedeEntry ends the user's active entry, if there is one, because they are a payer in bookingID.
func (s *LockedSession) SupersedeEntry(tx *gorm.DB, userID, bookingID uuid.UUID) error {
	entry, err := waitlist.FindActive(tx, s.ID, userID)
	if err != nil || entry == nil {
		return err
	}
	return s.UpdateEntry(tx, entry, func() { entry.Supersede(bookingID) })
}

// advanceQueue makes an offer to every waiting party that fits, by position, and tells the others
// when their position may have changed.
func (s *LockedSession) advanceQueue(tx *gorm.DB, now time.Time) error {
	entries, err := waitlist.ListQueue(tx, s.Session)
	if err != nil {
		return err
	}
	for _, entry := range entries {
		if entry.Status == waitlist.StatusWaiting && s.HasCapacityFor(entry.PartySize) {
			if err := s.makeOffer(tx, entry, now); err != nil {
				return err
			}
		} else if s.isQueueShorter {
			waitlist.PublishChange(tx, entry)
		}
	}
	return nil
}

func (s *LockedSession) makeOffer(tx *gorm.DB, entry *waitlist.Entry, now time.Time) error {
	if err := s.UpdateEntry(tx, entry, func() { entry.Offer(s.Business, now) }); err != nil {
		return err
	}
	title, party := "A place opened up", "you"
	if entry.PartySize > 1 {
		title, party = fmt.Sprintf("%d places opened up", entry.PartySize), fmt.Sprintf("your party of %d", entry.PartySize)
	}
	body := fmt.Sprintf("%s has room for %s. Claim it by %s.",
		s.Describe(s.Business), party, s.formatDeadline(*entry.OfferExpiresAt, now))
	return waitlist.Notify(tx, entry, notification.TypeWaitlist, title, body, now)
}

// formatDeadline leaves out the date of a deadline that is today.
func (s *LockedSession) formatDeadline(deadline, now time.Time) string {
	localDeadline := s.Business.ToLocalTime(deadline)
	if localDeadline.YearDay() == s.Business.ToLocalTime(now).YearDay() {
		return localDeadline.Format("15:04")
	}
	return s.Business.FormatTime(deadline)
}
