package app

import (
	"os"
	"runtime/debug"
)

const defaultMemoryLimitBytes = 400 << 20

// ApplyDefaultMemoryLimit sets Go's soft memory limit unless GOMEMLIMIT does.
// Without one, the heap grows to twice the size of the reports in use.
func ApplyDefaultMemoryLimit() {
	if os.Getenv("GOMEMLIMIT") == "" {
		debug.SetMemoryLimit(defaultMemoryLimitBytes)
	}
}
