package app

import (
	"os"
	"runtime/debug"
)

const (
	// defaultMemoryLimitBytes bounds the heap while large reports are in use.
	defaultMemoryLimitBytes = 400 << 20
	// defaultGCPercent is above Go's 100, at which a small heap is collected so
	// often that small requests wait for it.
	defaultGCPercent = 400
)

// ConfigureGarbageCollector applies the defaults for GOMEMLIMIT and GOGC.
func ConfigureGarbageCollector() {
	if os.Getenv("GOMEMLIMIT") == "" {
		debug.SetMemoryLimit(defaultMemoryLimitBytes)
	}
	if os.Getenv("GOGC") == "" {
		debug.SetGCPercent(defaultGCPercent)
	}
}
