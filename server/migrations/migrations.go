// Package migrations embeds the numbered SQL files that define the database schema.
package migrations

import "embed"

// Files holds every migration, in goose format.
//
//go:embed *.sql
var Files embed.FS
