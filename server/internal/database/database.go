// Package database opens PostgreSQL through GORM, and holds the transaction, locking and
// pagination helpers that all features share.
package database

import (
	"cmp"
	"context"
	"database/sql"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
)

const defaultConnectTimeout = 5 * time.Second

// Config says how to connect to PostgreSQL.
type Config struct {
	URL            string `env:"DATABASE_URL,notEmpty"`
	Schema         string `env:"DATABASE_SCHEMA" envDefault:"public"`
	MaxConnections int    `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20"`
}

// DB is a connection pool whose queries all run in one schema.
type DB struct {
	orm    *gorm.DB
	pool   *sql.DB
	schema string
}

// Open connects to PostgreSQL. The schema need not exist until the first query; Migrate creates it.
func Open(config Config) (*DB, error) {
	connConfig, err := pgx.ParseConfig(config.URL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	connConfig.ConnectTimeout = cmp.Or(connConfig.ConnectTimeout, defaultConnectTimeout)
	connConfig.RuntimeParams["search_path"] = quoteIdentifier(config.Schema)

	pool := stdlib.OpenDB(*connConfig, stdlib.OptionAfterConnect(registerTextUUIDCodec))
	pool.SetMaxOpenConns(config.MaxConnections)
	// With fewer idle than open connections, the pool reconnects constantly under load.
	pool.SetMaxIdleConns(config.MaxConnections)

	orm, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		Logger:                 newQueryLogger(),
		SkipDefaultTransaction: true,
	})
	if err != nil {
		return nil, fmt.Errorf("connect to PostgreSQL: %w", err)
	}
	return &DB{orm: orm, pool: pool, schema: config.Schema}, nil
}

// Use registers a GORM plugin.
func (db *DB) Use(plugin gorm.Plugin) error {
	return db.orm.Use(plugin)
}

// Ping returns an error when PostgreSQL does not answer.
func (db *DB) Ping(ctx context.Context) error {
	return db.pool.PingContext(ctx)
}

// Close closes every connection.
func (db *DB) Close() error {
	return db.pool.Close()
}

// registerTextUUIDCodec sends uuid parameters as text. A uuid.UUID reaches pgx as a string, which its
// binary codec encodes only after a failed first attempt.
func registerTextUUIDCodec(_ context.Context, conn *pgx.Conn) error {
	codec := &pgtype.TextFormatOnlyCodec{Codec: pgtype.UUIDCodec{}}
	conn.TypeMap().RegisterType(&pgtype.Type{Name: "uuid", OID: pgtype.UUIDOID, Codec: codec})
	return nil
}

func quoteIdentifier(name string) string {
	return pgx.Identifier{name}.Sanitize()
}
