// Package migrations embeds the SQL files that goose applies at startup.
package migrations

import "embed"

// Files holds every migration.
//
//go:embed *.sql
var Files embed.FS
