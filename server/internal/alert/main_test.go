package alert_test

import (
	"testing"

	"rankline/server/internal/postgres/postgrestest"
)

func TestMain(m *testing.M) { postgrestest.RunTests(m) }
