// Package migrations holds the numbered schema changes that goose applies.
package migrations

import "embed"

// Files holds every migration.
//
//go:embed *.sql
var Files embed.FS
