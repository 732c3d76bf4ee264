package schedule

import "passfold/server/internal/apperror"

// Counts is an amount of capacity in use: that of a whole session, or one record's part of it.
type Counts struct {
	BookedCount int
	// HeldCount covers checkout holds and waitlist offers.
	HeldCount int
}

// GetRemainingCapacity returns the capacity that is neither booked nor held.
func (s Session) GetRemainingCapacity() int {
	return s.Capacity - s.BookedCount - s.HeldCount
}

// GetRequiredCapacity returns the capacity that a party takes, which for a private hire is all of it.
func (s Session) GetRequiredCapacity(partySize int) int {
	if s.IsPrivateHire() {
		return max(s.Capacity, partySize)
	}
	return partySize
}

// HasCapacityFor reports whether a party fits the remaining capacity.
func (s Session) HasCapacityFor(partySize int) bool {
	return s.GetRequiredCapacity(partySize) <= s.GetRemainingCapacity()
}

// RequireCapacityFor returns a SessionFull error unless a party fits the remaining capacity.
func (s Session) RequireCapacityFor(partySize int) error {
	if !s.HasCapacityFor(partySize) {
		return apperror.New(apperror.SessionFull,
			"partySize %d exceeds remainingCapacity %d", partySize, s.GetRemainingCapacity(),
		).WithDetail("remainingCapacity", s.GetRemainingCapacity())
	}
	return nil
}

// GetPartyLimit returns the size of the largest party that may ask to book.
func (s Session) GetPartyLimit() int {
	if s.IsPrivateHire() {
		return min(s.MaxPartySize, s.Capacity)
	}
	return s.MaxPartySize
}
