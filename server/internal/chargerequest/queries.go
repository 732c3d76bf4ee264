package chargerequest

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"passfold/server/internal/business"
	"passfold/server/internal/database"
)

const entityName = "charge request"

// Get returns one of the scope's requests.
func Get(db *gorm.DB, scope business.Scope, requestID uuid.UUID) (ChargeRequest, error) {
	request, err := database.GetByID[ChargeRequest](db, entityName, requestID)
	if err != nil {
		return ChargeRequest{}, err
	}
	return request, scope.RequireOwnership(request.BusinessID, request.UserID)
}

// Lock is Get with the row's lock, which precedes the lock of the request's order.
func Lock(tx *gorm.DB, scope business.Scope, requestID uuid.UUID) (ChargeRequest, error) {
	return Get(tx.Clauses(database.RowLock), scope, requestID)
}

// List returns a page of requests of every status, newest first.
func List(db *gorm.DB, filter business.Filter, page database.PageRequest) (database.Page[ChargeRequest], error) {
	return database.FindPage(filter.Apply(db), page, "created_at", "id",
		func(request ChargeRequest) (time.Time, uuid.UUID) { return request.CreatedAt, request.ID })
}

// ListPending returns the requests that await the user's answer, soonest expiry first.
func ListPending(db *gorm.DB, scope business.Scope, now time.Time) ([]ChargeRequest, error) {
	var requests []ChargeRequest
	err := scope.ToFilter().Apply(db).Where("status = ? AND expires_at > ?", StatusPending, now).
		Order("expires_at, id").Find(&requests).Error
	return requests, err
}

func lockUnscoped(tx *gorm.DB, requestID uuid.UUID) (ChargeRequest, error) {
	return database.GetByID[ChargeRequest](tx.Clauses(database.RowLock), entityName, requestID)
}
