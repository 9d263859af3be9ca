package integration

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"highbeam/server/internal/apitest"
	"highbeam/server/internal/database"
)

func TestUseCustomPlans_PreparesNoStatement(t *testing.T) {
	t.Parallel()
	db := apitest.NewServer(t).DB
	// A prepared statement finds itself in pg_prepared_statements.
	const query = "SELECT count(*) FROM pg_prepared_statements WHERE statement = current_query() AND ?"
	var customCount, defaultCount int

	require.NoError(t, database.UseCustomPlans(db).Raw(query, true).Scan(&customCount).Error)
	require.NoError(t, db.Raw(query, true).Scan(&defaultCount).Error)

	assert.Equal(t, [2]int{0, 1}, [2]int{customCount, defaultCount})
}
