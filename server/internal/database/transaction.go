package database

import (
	"context"

	"gorm.io/gorm"
)

type transactionKey struct{}

// transaction is the state that the context of an open transaction carries.
type transaction struct {
	tx                   *gorm.DB
	afterCommitCallbacks []func()
}

// WithContext returns a handle for queries. When ctx is the context of an open transaction
// (tx.Statement.Context), the queries run in that transaction.
func (db *DB) WithContext(ctx context.Context) *gorm.DB {
	if current, ok := ctx.Value(transactionKey{}).(*transaction); ok {
		return current.tx.WithContext(ctx)
	}
	return db.orm.WithContext(ctx)
}

// Transact calls run in a transaction, which commits when run returns nil.
// When ctx is the context of an open transaction, the new one is a savepoint in it.
func (db *DB) Transact(ctx context.Context, run func(tx *gorm.DB) error) error {
	parent := db.WithContext(ctx)
	var current transaction
	err := parent.Transaction(func(tx *gorm.DB) error {
		current.tx = tx.WithContext(context.WithValue(ctx, transactionKey{}, &current))
		return run(current.tx)
	})
	if err != nil {
		return err
	}
	for _, callback := range current.afterCommitCallbacks {
		RunAfterCommit(parent, callback)
	}
	return nil
}

// TransactWithResult is Transact for a function that returns a value.
func TransactWithResult[T any](ctx context.Context, db *DB, run func(tx *gorm.DB) (T, error)) (T, error) {
	var result T
	err := db.Transact(ctx, func(tx *gorm.DB) (err error) {
		result, err = run(tx)
		return err
	})
	return result, err
}

// RunAfterCommit calls callback once tx has committed, and never when it rolls back.
// Outside a transaction it calls callback immediately.
func RunAfterCommit(tx *gorm.DB, callback func()) {
	current, ok := tx.Statement.Context.Value(transactionKey{}).(*transaction)
	if !ok {
		callback()
		return
	}
	current.afterCommitCallbacks = append(current.afterCommitCallbacks, callback)
}
