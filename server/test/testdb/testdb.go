// Package testdb gives each test a migrated, empty schema that no other test uses at the same time.
package testdb

import (
	"context"
	"crypto/rand"
	"fmt"
	"log/slog"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"passfold/server/internal/database"
	"passfold/server/test/localdb"
)

// All test packages share PostgreSQL's 100 connections, however many cores run them.
const (
	schemaCount    = 3
	maxConnections = 4
)

// TB is the part of testing.TB that the test helpers use. A property test's *rapid.T has it too.
type TB interface {
	require.TestingT
	Helper()
	Cleanup(func())
}

// Schema is a schema that tests use in turn, because emptying it is much faster than migrating it.
type Schema struct {
	Name       string
	isMigrated bool
}

var idleSchemas chan *Schema

// RunTests runs the package's tests and drops their schemas. Call it from TestMain.
func RunTests(m *testing.M) {
	slog.SetLogLoggerLevel(slog.LevelWarn)
	// Test data need not survive a crash of PostgreSQL, so commits do not wait for the disk.
	_ = os.Setenv("PGOPTIONS", "-c synchronous_commit=off")
	idleSchemas = make(chan *Schema, schemaCount)
	for range schemaCount {
		idleSchemas <- &Schema{Name: "passfold_test_" + strings.ToLower(rand.Text())}
	}

	m.Run()

	for range schemaCount {
		if err := (<-idleSchemas).drop(); err != nil {
			slog.Error("cannot drop test schema", "error", err)
		}
	}
}

// AcquireSchema waits for an idle schema and empties it. The test holds it until it ends, so a
// test that holds one must not wait for a subtest that needs another.
func AcquireSchema(t TB) *Schema {
	t.Helper()
	require.NotNil(t, idleSchemas, "the package's TestMain must call testdb.RunTests")
	schema := <-idleSchemas
	t.Cleanup(func() { idleSchemas <- schema })
	require.NoError(t, schema.reset())
	return schema
}

// Open returns a small connection pool for the schema, which closes when the test ends.
func (s *Schema) Open(t TB) *database.DB {
	t.Helper()
	db, err := localdb.Open(s.Name, maxConnections)
	require.NoError(t, err)
	t.Cleanup(func() { _ = db.Close() })
	return db
}

func (s *Schema) reset() error {
	ctx := context.Background()
	db, err := localdb.Open(s.Name, maxConnections)
	if err != nil {
		return err
	}
	defer db.Close()
	if s.isMigrated {
		return deleteAllRows(ctx, db)
	}
	s.isMigrated = true
	return db.Migrate(ctx)
}

// deleteAllRows uses one statement, so that foreign keys are checked only when all tables are empty.
func deleteAllRows(ctx context.Context, db *database.DB) error {
	var tableNames []string
	err := db.WithContext(ctx).Table("pg_tables").
		Where("schemaname = current_schema() AND tablename <> 'goose_db_version'").
		Pluck("tablename", &tableNames).Error
	if err != nil {
		return err
	}
	deletions := make([]string, len(tableNames))
	for index, tableName := range tableNames {
		deletions[index] = fmt.Sprintf("deleted_%[1]s AS (DELETE FROM %[1]s)", tableName)
	}
	return db.WithContext(ctx).Exec("WITH " + strings.Join(deletions, ", ") + " SELECT").Error
}

func (s *Schema) drop() error {
	if !s.isMigrated {
		return nil
	}
	db, err := localdb.Open(s.Name, 1)
	if err != nil {
		return err
	}
	defer db.Close()
	return db.DropSchema(context.Background())
}
