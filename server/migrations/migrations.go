// Package migrations embeds the goose SQL files. A released file never changes: add a new one.
package migrations

import "embed"

// Files holds every migration.
//
//go:embed *.sql
var Files embed.FS
