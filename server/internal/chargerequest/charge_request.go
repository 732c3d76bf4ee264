// Package chargerequest owns the charges that a business asks a user to approve.
package chargerequest

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"passfold/server/internal/apperror"
	"passfold/server/internal/business"
	"passfold/server/internal/database"
	"passfold/server/internal/notification"
	"passfold/server/internal/pricing"
	"passfold/server/internal/realtime"
)

// Status leaves StatusPending once and then never changes.
type Status string

// The statuses of the ChargeRequest schema in openapi.yaml.
const (
	StatusPending  Status = "pending"
	StatusApproved Status = "approved"
	StatusDeclined Status = "declined"
	StatusExpired  Status = "expired"
)

// Details is what staff ask for. Method is card or credit.
type Details struct {
	Amount    int64
	Reason    string
	Method    pricing.Method
	ExpiresAt time.Time
}

// ChargeRequest takes nothing until the user approves it.
type ChargeRequest struct {
	ID         uuid.UUID
	BusinessID uuid.UUID
	UserID     uuid.UUID
	Details
	// Status lags behind ExpiresAt until the expiry job runs. GetStatusAt does not.
	Status Status
	// OrderID is set from the first approval, whether or not its payment succeeded.
	OrderID   *uuid.UUID
	CreatedAt time.Time
}

// GetStatusAt returns the status with the deadline applied.
func (r ChargeRequest) GetStatusAt(now time.Time) Status {
	if r.Status == StatusPending && !now.Before(r.ExpiresAt) {
		return StatusExpired
	}
	return r.Status
}

// RequirePending returns a ChargeRequestExpired or InvalidState error unless the request is pending.
func (r ChargeRequest) RequirePending(now time.Time) error {
	switch status := r.GetStatusAt(now); status {
	case StatusPending:
		return nil
	case StatusExpired:
		return apperror.New(apperror.ChargeRequestExpired, "charge request %s has expired", r.ID)
	default:
		return apperror.New(apperror.InvalidState, "charge request %s is already %s", r.ID, status)
	}
}

// Create asks the scope's user to approve a charge.
func Create(tx *gorm.DB, scope business.Scope, details Details, now time.Time) (ChargeRequest, error) {
	if details.Amount == 0 {
		return ChargeRequest{}, apperror.NewInvalidField("amount", "must be more than 0")
	}
	if !details.ExpiresAt.After(now) {
		return ChargeRequest{}, apperror.NewInvalidField("expiresAt", "must be in the future")
	}
	request := ChargeRequest{
		ID:         database.NewID(),
		BusinessID: scope.Business.ID,
		UserID:     scope.UserID,
		Details:    details,
		Status:     StatusPending,
		CreatedAt:  now,
	}
	if err := tx.Create(&request).Error; err != nil {
		return ChargeRequest{}, err
	}
	request.publishChange(tx)
	return request, notification.Send(tx, request.newMessage(scope.Business), now)
}

func (r ChargeRequest) newMessage(requester business.Business) notification.Message {
	source := "card"
	if r.Method == pricing.MethodCredit {
		source = "account credit"
	}
	amount := requester.FormatMoney(r.Amount)
	return notification.Message{
		UserID:     r.UserID,
		BusinessID: r.BusinessID,
		Type:       notification.TypeChargeRequest,
		Title:      fmt.Sprintf("%s asks to charge %s", requester.Name, amount),
		Body: fmt.Sprintf("%s from your %s for “%s”. Nothing is charged unless you approve before %s.",
			amount, source, r.Reason, requester.FormatTime(r.ExpiresAt)),
		ChargeRequestID: &r.ID,
	}
}

func (r ChargeRequest) publishChange(tx *gorm.DB) {
	realtime.PublishAfterCommit(tx, realtime.Event{Type: realtime.TypeChargeRequest, BusinessID: r.BusinessID, UserID: r.UserID})
}
