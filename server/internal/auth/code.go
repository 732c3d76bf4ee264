package auth

import (
	"slices"
	"time"

	"passfold/server/internal/apperror"
)

const (
	codeLifetime    = 10 * time.Minute
	minSendInterval = 30 * time.Second
	maxSendsPerHour = 10
	maxAttemptCount = 5
	lockoutDuration = 15 * time.Minute
)

// authCode is the sign-in state of one email, whether or not it belongs to a user.
type authCode struct {
	Email string `gorm:"primaryKey"`
	// CodeHash is empty when no code has been sent, and once the code has been used.
	CodeHash  string
	ExpiresAt time.Time
	// SendTimes is in ascending order.
	SendTimes []time.Time `gorm:"serializer:json"`
	// AttemptCount counts the attempts since the last success or lockout.
	AttemptCount int
	LockedUntil  *time.Time
}

// recordSend returns a RateLimited error when no further code may be sent yet.
func (c *authCode) recordSend(now time.Time) error {
	if err := c.requireNoLockout(now); err != nil {
		return err
	}
	c.SendTimes = slices.DeleteFunc(c.SendTimes, func(sentAt time.Time) bool { return now.Sub(sentAt) >= time.Hour })
	sendCount := len(c.SendTimes)
	if sendCount >= maxSendsPerHour {
		return apperror.NewRateLimited(time.Hour-now.Sub(c.SendTimes[0]),
			"at most %d codes per hour are sent to one email", maxSendsPerHour)
	}
	if sendCount > 0 {
		if elapsed := now.Sub(c.SendTimes[sendCount-1]); elapsed < minSendInterval {
			return apperror.NewRateLimited(minSendInterval-elapsed,
				"at most one code per %s is sent to one email", minSendInterval)
		}
	}
	c.SendTimes = append(c.SendTimes, now)
	return nil
}

// recordAttempt counts an attempt as failed before its code is compared, so that concurrent
// guesses cannot exceed the limit. A success resets the count and the lockout.
func (c *authCode) recordAttempt(now time.Time) error {
	if err := c.requireNoLockout(now); err != nil {
		return err
	}
	c.AttemptCount++
	if c.AttemptCount >= maxAttemptCount {
		c.AttemptCount = 0
		c.LockedUntil = new(now.Add(lockoutDuration))
	}
	return nil
}

func (c *authCode) requireNoLockout(now time.Time) error {
	if c.LockedUntil != nil && now.Before(*c.LockedUntil) {
		return apperror.NewRateLimited(c.LockedUntil.Sub(now),
			"the email is locked for %s after %d failed attempts", lockoutDuration, maxAttemptCount)
	}
	return nil
}
