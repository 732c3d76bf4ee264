package auth

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"slices"
	"strings"
	"time"

	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"passfold/server/internal/apperror"
	"passfold/server/internal/database"
	"passfold/server/internal/mail"
)

var errInvalidCode = apperror.New(apperror.InvalidAuthCode, "the code is wrong, expired or already used")

// SendCode emails a new sign-in code, which replaces the previous one.
func (s *Service) SendCode(ctx context.Context, emailInput string) error {
	email, err := ParseEmail(emailInput)
	if err != nil {
		return err
	}
	// A code that reaches the user must work even when the client has disconnected.
	ctx = context.WithoutCancel(ctx)
	now := s.Clock.Now()
	if _, err := s.updateCode(ctx, email, now, func(state *authCode) error { return state.recordSend(now) }); err != nil {
		return err
	}

	codeHash, sendErr := s.emailNewCode(ctx, email)
	if errors.Is(sendErr, mail.ErrRecipientRejected) {
		return apperror.NewInvalidField("email", "cannot receive email")
	}
	_, err = s.updateCode(ctx, email, now, func(state *authCode) error {
		if sendErr == nil {
			state.CodeHash, state.ExpiresAt = codeHash, now.Add(codeLifetime)
		} else {
			// An SMTP outage must not use up the email's rate limit.
			state.SendTimes = slices.DeleteFunc(state.SendTimes, now.Equal)
		}
		return nil
	})
	return errors.Join(sendErr, err)
}

// VerifyCode exchanges the email's current code, once, for a token.
func (s *Service) VerifyCode(ctx context.Context, emailInput, codeInput string) (Credentials, error) {
	email, err := ParseEmail(emailInput)
	if err != nil {
		return Credentials{}, err
	}
	now := s.Clock.Now()
	state, err := s.updateCode(ctx, email, now, func(state *authCode) error { return state.recordAttempt(now) })
	if err != nil {
		return Credentials{}, err
	}

	code := strings.Join(strings.Fields(strings.ReplaceAll(codeInput, "-", " ")), "")
	if !now.Before(state.ExpiresAt) || bcrypt.CompareHashAndPassword([]byte(state.CodeHash), []byte(code)) != nil {
		return Credentials{}, errInvalidCode
	}
	if err := s.consumeCode(ctx, state); err != nil {
		return Credentials{}, err
	}
	return s.SignIn(ctx, email)
}

// consumeCode succeeds for only one of several concurrent requests with the same code.
func (s *Service) consumeCode(ctx context.Context, state authCode) error {
	result := s.DB.WithContext(ctx).Model(&authCode{}).
		Where("email = ? AND code_hash = ?", state.Email, state.CodeHash).
		Updates(map[string]any{"code_hash": "", "attempt_count": 0, "locked_until": nil})
	if result.Error == nil && result.RowsAffected == 0 {
		return errInvalidCode
	}
	return result.Error
}

// updateCode applies change to the email's locked state, which it creates if needed, and commits.
func (s *Service) updateCode(
	ctx context.Context, email string, now time.Time, change func(*authCode) error,
) (authCode, error) {
	return database.TransactWithResult(ctx, s.DB, func(tx *gorm.DB) (authCode, error) {
		state := authCode{Email: email, ExpiresAt: now, SendTimes: []time.Time{}}
		if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&state).Error; err != nil {
			return state, err
		}
		if err := tx.Clauses(database.RowLock).Take(&state).Error; err != nil {
			return state, err
		}
		if err := change(&state); err != nil {
			return state, err
		}
		return state, tx.Select("*").Updates(&state).Error
	})
}

// emailNewCode returns the hash of the code that it sent.
func (s *Service) emailNewCode(ctx context.Context, email string) (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return "", err
	}
	code := fmt.Sprintf("%06d", number)
	codeHash, err := bcrypt.GenerateFromPassword([]byte(code), s.BcryptCost)
	if err != nil {
		return "", err
	}
	err = s.Mailer.Send(ctx, mail.Message{
		To:      email,
		Subject: code + " is your Passfold code",
		Heading: "Your sign-in code",
		Body:    fmt.Sprintf("Enter this code in Passfold. It works once, for the next %.0f minutes.", codeLifetime.Minutes()),
		Code:    code,
		Footer:  "If you didn’t ask for a code, you can ignore this email.",
	})
	if err != nil {
		return "", apperror.NewUnavailable("the SMTP server", err)
	}
	return string(codeHash), nil
}
