package apptest

import (
	"context"
	"fmt"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rankline/server/internal/google/googletest"
	"rankline/server/internal/postgres"
	"rankline/server/internal/postgres/postgrestest"
)

// userDataMarker is part of the tests' site addresses and email addresses.
const userDataMarker = "example"

func (s *Server) assertLogHasNoUserData() {
	log := s.ReadLog()
	assert.NotContains(s.t, log, googletest.SecretMarker, "the log holds a credential")
	assert.NotContains(s.t, log, userDataMarker, "the log holds an email or site address")
}

func (s *Server) assertTablesHaveNoCredentials() {
	for table, rows := range postgrestest.DumpTables(s.t, s.Database) {
		assert.NotContains(s.t, fmt.Sprint(rows), googletest.SecretMarker, "table %s holds a credential", table)
	}
}

// assertRemovalLeavesNothing deletes every link, whatever the test has stored.
func (s *Server) assertRemovalLeavesNothing() {
	err := postgres.NewLinkStore(s.Database).DeleteLinksUnseenSince(context.Background(), time.Now().Add(time.Hour))
	require.NoError(s.t, err)
	for table, rows := range postgrestest.DumpOwnTables(s.t, s.Database) {
		assert.Empty(s.t, rows, "table %s holds rows of a removed account", table)
	}
	assert.NotContains(s.t, fmt.Sprint(postgrestest.DumpTables(s.t, s.Database)), userDataMarker, "a job holds data of a removed account")
}
