package database

import (
	"cmp"
	"encoding/base64"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"passfold/server/internal/apperror"
)

const defaultPageSize = 50

// PageRequest selects a page. The zero value is the first page at the default size.
type PageRequest struct {
	Cursor string
	Limit  int
}

// Page is a part of a list. NextCursor is nil on the last page.
type Page[T any] struct {
	Items      []T
	NextCursor *string
}

// sortKey is the position of a row in a list, and the content of a cursor.
type sortKey struct {
	Time time.Time `json:"time"`
	ID   uuid.UUID `json:"id"`
}

// FindPage returns one page of query in descending order of (timeColumn, idColumn).
// getSortKey returns a row's values of those two columns.
func FindPage[T any](
	query *gorm.DB, request PageRequest, timeColumn, idColumn string, getSortKey func(T) (time.Time, uuid.UUID),
) (Page[T], error) {
	if request.Cursor != "" {
		previous, err := decodeCursor(request.Cursor)
		if err != nil {
			return Page[T]{}, apperror.NewInvalidField("cursor", "must be the nextCursor of an earlier page")
		}
		query = query.Where(fmt.Sprintf("(%s, %s) < (?, ?)", timeColumn, idColumn), previous.Time, previous.ID)
	}

	pageSize := cmp.Or(request.Limit, defaultPageSize)
	var rows []T
	err := query.Order(timeColumn + " DESC").Order(idColumn + " DESC").Limit(pageSize + 1).Find(&rows).Error
	if err != nil || len(rows) <= pageSize {
		return Page[T]{Items: rows}, err
	}

	lastTime, lastID := getSortKey(rows[pageSize-1])
	nextCursor, err := encodeCursor(sortKey{Time: lastTime.UTC(), ID: lastID})
	return Page[T]{Items: rows[:pageSize], NextCursor: &nextCursor}, err
}

func encodeCursor(key sortKey) (string, error) {
	encoded, err := json.Marshal(key)
	return base64.RawURLEncoding.EncodeToString(encoded), err
}

func decodeCursor(cursor string) (sortKey, error) {
	var key sortKey
	encoded, err := base64.RawURLEncoding.DecodeString(cursor)
	if err != nil {
		return key, err
	}
	err = json.Unmarshal(encoded, &key)
	return key, err
}
