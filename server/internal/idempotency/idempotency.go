// Package idempotency stores the responses of staff requests by their Idempotency-Key.
// A key commits in the transaction that does the request's work, so the work happens exactly once.
package idempotency

import (
	"context"
	"crypto/sha256"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"passfold/server/internal/apperror"
	"passfold/server/internal/database"
)

// HeaderName is the request header that carries the key.
const HeaderName = "Idempotency-Key"

const retention = 30 * 24 * time.Hour

// RequestID identifies a request and its repeats.
type RequestID struct {
	BusinessID uuid.UUID `gorm:"primaryKey"`
	Operation  string    `gorm:"primaryKey"`
	Key        string    `gorm:"primaryKey"`
}

// Response is the status and JSON body of a successful request.
type Response struct {
	Status int
	Body   []byte
}

type idempotencyKey struct {
	RequestID
	RequestHash string
	Response    Response `gorm:"embedded;embeddedPrefix:response_"`
	CreatedAt   time.Time
}

// RunOnce calls handle and stores its response, unless an earlier request with the same id has
// committed, whose response it then returns. A concurrent repeat waits for the first to finish.
func RunOnce(
	tx *gorm.DB, id RequestID, requestBody []byte, now time.Time, handle func() (Response, error),
) (Response, error) {
	requestHash := fmt.Sprintf("%x", sha256.Sum256(requestBody))
	row := idempotencyKey{RequestID: id, RequestHash: requestHash, CreatedAt: now}
	insert := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&row)
	if insert.Error != nil {
		return Response{}, insert.Error
	}
	if insert.RowsAffected == 0 {
		return getStoredResponse(tx, id, requestHash)
	}

	response, err := handle()
	if err != nil {
		return Response{}, err
	}
	row.Response = response
	return response, tx.Select("response_status", "response_body").Updates(&row).Error
}

func getStoredResponse(tx *gorm.DB, id RequestID, requestHash string) (Response, error) {
	stored := idempotencyKey{RequestID: id}
	if err := tx.Take(&stored).Error; err != nil {
		return Response{}, err
	}
	if stored.RequestHash != requestHash {
		return Response{}, apperror.NewInvalidField(HeaderName, "was already used with a different request body")
	}
	return stored.Response, nil
}

// DeleteExpired forgets the keys that are older than the retention period.
func DeleteExpired(ctx context.Context, db *database.DB, now time.Time) error {
	return db.WithContext(ctx).Where("created_at <= ?", now.Add(-retention)).Delete(&idempotencyKey{}).Error
}

// DeleteResponsesWithID forgets the business's keys whose response contains recordID.
func DeleteResponsesWithID(tx *gorm.DB, businessID, recordID uuid.UUID) error {
	return tx.Where("business_id = ? AND strpos(encode(response_body, 'escape'), ?) > 0", businessID, recordID.String()).
		Delete(&idempotencyKey{}).Error
}
