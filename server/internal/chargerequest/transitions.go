package chargerequest

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"passfold/server/internal/business"
	"passfold/server/internal/database"
	"passfold/server/internal/order"
)

// EnsureOrder returns the request with its OrderID set, and creates that order on the first call.
func EnsureOrder(tx *gorm.DB, scope business.Scope, requestID uuid.UUID, now time.Time) (ChargeRequest, error) {
	request, err := Lock(tx, scope, requestID)
	if err != nil || request.OrderID != nil {
		return request, err
	}
	if err := request.RequirePending(now); err != nil {
		return ChargeRequest{}, err
	}
	created, err := order.CreateForChargeRequest(tx, scope, request.ID, request.Reason, request.Amount, now)
	if err != nil {
		return ChargeRequest{}, err
	}
	request.OrderID = &created.ID
	return request, tx.Select("order_id").Updates(&request).Error
}

// MarkApproved records that the order of a locked, pending request has been paid.
func MarkApproved(tx *gorm.DB, request ChargeRequest) error {
	_, err := setStatus(tx, request, StatusApproved)
	return err
}

// Decline refuses a pending request. A repeat changes nothing.
func Decline(tx *gorm.DB, scope business.Scope, requestID uuid.UUID, now time.Time) (ChargeRequest, error) {
	request, err := Lock(tx, scope, requestID)
	if err != nil {
		return ChargeRequest{}, err
	}
	return closeUnpaid(tx, request, StatusDeclined, now)
}

// Withdraw lets staff expire a pending request early. A repeat changes nothing.
func Withdraw(tx *gorm.DB, requester business.Business, requestID uuid.UUID, now time.Time) (ChargeRequest, error) {
	request, err := lockUnscoped(tx, requestID)
	if err != nil {
		return ChargeRequest{}, err
	}
	if err := requester.RequireOwnership(request.BusinessID); err != nil {
		return ChargeRequest{}, err
	}
	return closeUnpaid(tx, request, StatusExpired, now)
}

// DeclineAllPending declines the user's pending requests at every business. Their orders are left
// to order.FailAllPending.
func DeclineAllPending(tx *gorm.DB, userID uuid.UUID) error {
	return tx.Model(&ChargeRequest{}).Where("user_id = ? AND status = ?", userID, StatusPending).
		Update("status", StatusDeclined).Error
}

// ExpireDue ends the pending requests whose deadline has passed.
func ExpireDue(ctx context.Context, db *database.DB, now time.Time) error {
	var dueIDs []uuid.UUID
	err := db.WithContext(ctx).Model(&ChargeRequest{}).
		Where("status = 'pending' AND expires_at <= ?", now).Pluck("id", &dueIDs).Error
	if err != nil {
		return err
	}
	var errs []error
	for _, requestID := range dueIDs {
		errs = append(errs, db.Transact(ctx, func(tx *gorm.DB) error { return expireIfPending(tx, requestID) }))
	}
	return errors.Join(errs...)
}

func expireIfPending(tx *gorm.DB, requestID uuid.UUID) error {
	request, err := lockUnscoped(tx, requestID)
	if err != nil || request.Status != StatusPending {
		return err
	}
	_, err = setStatus(tx, request, StatusExpired)
	return err
}

func closeUnpaid(tx *gorm.DB, request ChargeRequest, status Status, now time.Time) (ChargeRequest, error) {
	if request.GetStatusAt(now) == status {
		return request, nil
	}
	if err := request.RequirePending(now); err != nil {
		return ChargeRequest{}, err
	}
	return setStatus(tx, request, status)
}

func setStatus(tx *gorm.DB, request ChargeRequest, status Status) (ChargeRequest, error) {
	if status != StatusApproved && request.OrderID != nil {
		if err := order.Fail(tx, []uuid.UUID{*request.OrderID}); err != nil {
			return ChargeRequest{}, err
		}
	}
	request.publishChange(tx)
	err := tx.Model(&request).Update("status", status).Error
	return request, err
}
