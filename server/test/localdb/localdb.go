// Package localdb connects the dev entry point and the tests to the developer's PostgreSQL.
package localdb

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"os"
	"strings"

	"passfold/server/internal/database"
)

const defaultURL = "postgres://postgres:postgres@localhost:5432/postgres"

// GetURL returns DATABASE_URL, or the address of a default local installation.
func GetURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), defaultURL)
}

// Open connects to a schema. When that fails, its error is one line that says what to set.
func Open(schema string, maxConnections int) (*database.DB, error) {
	db, err := database.Open(database.Config{URL: GetURL(), Schema: schema, MaxConnections: maxConnections})
	if err != nil {
		cause := strings.Join(strings.Fields(err.Error()), " ")
		return nil, fmt.Errorf("start PostgreSQL, or set DATABASE_URL=postgres://user:password@host:5432/database (%s)", cause)
	}
	return db, nil
}

// RecreateSchema deletes a schema with all its data, migrates it anew and connects to it.
func RecreateSchema(ctx context.Context, schema string, maxConnections int) (*database.DB, error) {
	if schema == "public" {
		return nil, errors.New(`refusing to delete the schema "public": set DATABASE_SCHEMA to another name`)
	}
	db, err := Open(schema, maxConnections)
	if err != nil {
		return nil, err
	}
	if err := db.DropSchema(ctx); err != nil {
		return nil, errors.Join(err, db.Close())
	}
	if err := db.Migrate(ctx); err != nil {
		return nil, errors.Join(err, db.Close())
	}
	return db, nil
}
