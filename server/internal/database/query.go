package database

import (
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"passfold/server/internal/apperror"
)

// RowLock locks the selected rows until the transaction ends: tx.Clauses(database.RowLock).
// Unlike FOR UPDATE, it does not block the foreign-key checks of other transactions.
var RowLock = clause.Locking{Strength: "NO KEY UPDATE"}

// NewID returns a UUIDv7. Ids from one process increase, which keeps index inserts local.
func NewID() uuid.UUID {
	return uuid.Must(uuid.NewV7())
}

// GetByID returns the row of query with the given id, or a NotFound error that names entityName.
func GetByID[T any](query *gorm.DB, entityName string, id uuid.UUID) (T, error) {
	var row T
	idColumn := clause.Column{Table: clause.CurrentTable, Name: "id"}
	err := query.Where(clause.Eq{Column: idColumn, Value: id}).Take(&row).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return row, apperror.New(apperror.NotFound, "%s %s does not exist", entityName, id)
	}
	return row, err
}

// Exists reports whether query, which names a table or model, matches any row.
func Exists(query *gorm.DB) (bool, error) {
	var exists bool
	err := query.Select("true").Limit(1).Scan(&exists).Error
	return exists, err
}
