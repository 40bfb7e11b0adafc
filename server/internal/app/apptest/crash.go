package apptest

import "github.com/stretchr/testify/require"

// SimulateCrash stops the server, and leaves its running jobs as a process that
// was killed three minutes ago would: still marked as running.
func (s *Server) SimulateCrash() {
	s.t.Helper()
	ctx, pool := s.t.Context(), s.Database.Pool
	var jobIDs []int64
	require.NoError(s.t, pool.QueryRow(ctx, "SELECT array_agg(id) FROM river_job WHERE state = 'running'").Scan(&jobIDs))
	require.NotEmpty(s.t, jobIDs)

	s.Stop()

	_, err := pool.Exec(ctx, `
		UPDATE river_job
		SET state = 'running', attempt = 1, attempted_at = now() - interval '3 minutes', finalized_at = NULL, errors = NULL
		WHERE id = ANY ($1)`, jobIDs)
	require.NoError(s.t, err)
}
