package database

import (
	"context"
	"fmt"
	"hash/crc32"

	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"

	"passfold/server/migrations"
)

// Migrate creates the schema if it is missing and applies the pending migrations.
func (db *DB) Migrate(ctx context.Context) error {
	if err := db.createSchema(ctx); err != nil {
		return fmt.Errorf("create schema %s: %w", db.schema, err)
	}
	// Advisory locks are database-wide, so each schema takes its own.
	lockID := int64(crc32.ChecksumIEEE([]byte(db.schema)))
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockID(lockID))
	if err != nil {
		return fmt.Errorf("create migration lock: %w", err)
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, db.pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return fmt.Errorf("load migrations: %w", err)
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("migrate schema %s: %w", db.schema, err)
	}
	return nil
}

// createSchema looks before it creates, because CREATE SCHEMA IF NOT EXISTS needs the CREATE
// privilege on the database even when the schema exists.
func (db *DB) createSchema(ctx context.Context) error {
	exists, err := Exists(db.WithContext(ctx).Table("pg_namespace").Where("nspname = ?", db.schema))
	if err != nil || exists {
		return err
	}
	return db.WithContext(ctx).Exec("CREATE SCHEMA IF NOT EXISTS " + quoteIdentifier(db.schema)).Error
}

// DropSchema deletes the schema and all data in it.
func (db *DB) DropSchema(ctx context.Context) error {
	return db.WithContext(ctx).Exec("DROP SCHEMA IF EXISTS " + quoteIdentifier(db.schema) + " CASCADE").Error
}
