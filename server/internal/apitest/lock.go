package apitest

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

// WaitForBlockedStatements returns when statementCount statements on the server's database wait for a lock.
func (s *Server) WaitForBlockedStatements(t testing.TB, statementCount int) {
	t.Helper()
	require.Eventually(t, func() bool {
		return s.CountRows(t, "pg_stat_activity", "datname = current_database() AND wait_event_type = 'Lock'") >= statementCount
	}, 15*time.Second, 10*time.Millisecond)
}
