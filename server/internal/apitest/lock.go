package apitest

import (
	"database/sql"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// WaitForBlockedStatements returns when statementCount statements on the database of db wait for a lock.
func WaitForBlockedStatements(t testing.TB, db *sql.DB, statementCount int) {
	t.Helper()
	const query = "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
	require.EventuallyWithT(t, func(collect *assert.CollectT) {
		var blockedCount int
		require.NoError(collect, db.QueryRowContext(t.Context(), query).Scan(&blockedCount))
		require.GreaterOrEqual(collect, blockedCount, statementCount)
	}, 15*time.Second, 10*time.Millisecond)
}

// WaitForBlockedStatements returns when statementCount statements on the server's database wait for a lock.
func (s *Server) WaitForBlockedStatements(t testing.TB, statementCount int) {
	t.Helper()
	db, err := s.DB.DB()
	require.NoError(t, err)
	WaitForBlockedStatements(t, db, statementCount)
}
