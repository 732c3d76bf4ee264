package booking

import (
	"cmp"
	"slices"
	"time"

	"github.com/google/uuid"

	"passfold/server/internal/apperror"
	"passfold/server/internal/auth"
	"passfold/server/internal/business"
	"passfold/server/internal/database"
	"passfold/server/internal/schedule"
)

const (
	holdDuration = 10 * time.Minute
	// minPaysOwnLeadTime leaves a companion 10 minutes to pay when the booker uses the whole hold.
	minPaysOwnLeadTime = 80 * time.Minute
)

// Companion is a participant as the booker enters them.
type Companion struct {
	Name    string
	Email   string
	PaysOwn bool
	// UserID is the user that has Email.
	UserID *uuid.UUID
}

// NewHold returns an unsaved hold for the scope's user and companions, or an InvalidParty error.
// Each companion's Email must be normalized.
func NewHold(scope business.Scope, session schedule.Session, companions []Companion, now time.Time) (*Booking, error) {
	hold := &Booking{
		ID:           database.NewID(),
		BusinessID:   session.BusinessID,
		Status:       StatusPendingPayment,
		PaymentDueAt: new(now.Add(holdDuration)),
		CreatedAt:    now,
	}
	bookerName := cmp.Or(scope.UserName, scope.CustomerName)
	hold.addParticipant(Companion{Name: bookerName, Email: scope.UserEmail, PaysOwn: true, UserID: &scope.UserID})
	for index, companion := range companions {
		if problem := hold.findCompanionProblem(companion); problem != nil {
			return nil, problem.WithDetail("companionIndex", index)
		}
		hold.addParticipant(companion)
	}
	hold.SetSession(session)
	return hold, hold.RequireValidPartyFor(session, now)
}

// RequireValidPartyFor returns an InvalidParty error unless the party can book session at now.
func (b *Booking) RequireValidPartyFor(session schedule.Session, now time.Time) error {
	if err := RequirePartySizeWithin(b.GetPartySize(), session.GetPartyLimit()); err != nil {
		return err
	}
	for index, companion := range b.Participants[1:] {
		if companion.PaysOwn && companion.IsAwaitingPayment() && session.StartsAt.Sub(now) < minPaysOwnLeadTime {
			return newPartyError("pays_own_too_late",
				"paysOwn requires at least %.0f minutes before startsAt", minPaysOwnLeadTime.Minutes(),
			).WithDetail("companionIndex", index)
		}
	}
	return nil
}

// RequirePartySizeWithin returns an InvalidParty error when partySize exceeds limit.
func RequirePartySizeWithin(partySize, limit int) error {
	if partySize > limit {
		return newPartyError("party_too_large", "partySize %d exceeds the limit of %d", partySize, limit)
	}
	return nil
}

func (b *Booking) addParticipant(member Companion) {
	b.Participants = append(b.Participants, Participant{
		ID:            database.NewID(),
		BookingID:     b.ID,
		PartyIndex:    len(b.Participants),
		UserID:        member.UserID,
		Name:          member.Name,
		Email:         member.Email,
		PaysOwn:       member.PaysOwn,
		PaymentStatus: PaymentAwaiting,
	})
}

func (b *Booking) findCompanionProblem(companion Companion) *apperror.Error {
	_, emailErr := auth.ParseEmail(companion.Email)
	switch {
	case companion.Name == "":
		return newPartyError("name_required", "a companion's name is empty")
	case companion.Email == "" && companion.PaysOwn:
		return newPartyError("email_required", "a companion with paysOwn has no email")
	case companion.Email == "":
		return nil
	case emailErr != nil:
		return newPartyError("email_invalid", "a companion's email is not an address such as name@example.com")
	case companion.Email == b.GetBooker().Email:
		return newPartyError("email_is_booker", "a companion's email is the booker's")
	case slices.ContainsFunc(b.Participants, func(added Participant) bool { return added.Email == companion.Email }):
		return newPartyError("email_repeated", "two companions have the same email")
	}
	return nil
}

func newPartyError(reason, format string, args ...any) *apperror.Error {
	return apperror.New(apperror.InvalidParty, format, args...).WithDetail("reason", reason)
}
