package reservation

import (
	"slices"
	"strings"
	"time"

	"gorm.io/gorm"

	"passfold/server/internal/apperror"
	"passfold/server/internal/auth"
	"passfold/server/internal/booking"
	"passfold/server/internal/business"
)

// A transaction that locks several users takes them by ascending email, because a companion's user
// may not exist yet and so has no id to order by.

// lockNewParty locks the users of a booker and their companions. It normalizes each companion's Email
// and sets their UserID, creating a user that the email's first sign-in will find.
func lockNewParty(tx *gorm.DB, scope business.Scope, companions []booking.Companion, now time.Time) error {
	var members []*booking.Companion
	for index := range companions {
		companion := &companions[index]
		if companion.Email = auth.NormalizeEmail(companion.Email); companion.Email != "" {
			members = append(members, companion)
		}
	}
	if len(members) > 0 {
		// The booker is sorted with the companions.
		members = append(members, &booking.Companion{Email: scope.UserEmail})
	}
	slices.SortFunc(members, func(a, b *booking.Companion) int { return strings.Compare(a.Email, b.Email) })
	for _, member := range members {
		user, err := auth.FindOrCreateUser(tx, member.Email, now)
		if err != nil {
			return err
		}
		member.UserID = &user.ID
	}
	return auth.LockUser(tx, scope.UserID)
}

// lockParty locks the users of a booking's participants, so that none of them starts a command on
// the booking or its sessions.
func lockParty(tx *gorm.DB, record *booking.Booking) error {
	participants := record.ListParticipants(func(participant *booking.Participant) bool { return participant.Email != "" })
	slices.SortFunc(participants, func(a, b *booking.Participant) int { return strings.Compare(a.Email, b.Email) })
	for _, participant := range participants {
		// A user who has just been deleted has already left the party or cancelled the booking.
		if err := auth.LockUser(tx, *participant.UserID); err != nil && !apperror.HasCode(err, apperror.Unauthenticated) {
			return err
		}
	}
	return nil
}
