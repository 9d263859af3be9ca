// Package migrations embeds the goose SQL migrations. A released migration is never edited.
package migrations

import "embed"

// Files holds every migration.
//
//go:embed *.sql
var Files embed.FS
