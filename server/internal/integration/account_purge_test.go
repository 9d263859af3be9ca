package integration

import (
	"errors"
	"io"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gocloud.dev/blob/memblob"

	"highbeam/server/internal/apitest"
	"highbeam/server/internal/model"
)

func runPurge(t *testing.T, server *apitest.Server, delay time.Duration) error {
	t.Helper()
	server.Clock.Advance(delay)
	return server.Tasks.RunScheduled(t.Context(), "account.purge")
}

// listMatchingTables returns the tables in which the text of any row contains one of the values.
func listMatchingTables(t *testing.T, server *apitest.Server, values ...string) []string {
	t.Helper()
	var tables []string
	require.NoError(t, server.DB.Raw("SELECT tablename FROM pg_tables WHERE schemaname = current_schema()").Scan(&tables).Error)
	return slices.DeleteFunc(tables, func(table string) bool {
		return !slices.ContainsFunc(values, func(value string) bool {
			return server.CountRows(t, table, "CAST("+table+" AS text) ILIKE ?", "%"+value+"%") > 0
		})
	})
}

func listBlobKeys(t *testing.T, server *apitest.Server) []string {
	t.Helper()
	var keys []string
	for iterator := server.Bucket.List(nil); ; {
		object, err := iterator.Next(t.Context())
		if errors.Is(err, io.EOF) {
			return keys
		}
		require.NoError(t, err)
		keys = append(keys, object.Key)
	}
}

func TestPurge(t *testing.T) {
	t.Parallel()
	f := createDeletionFixture(t)
	server := f.server
	require.Greater(t, len(listMatchingTables(t, server, personalDataMarker)), 20)
	f.driver.Delete(t, "/me").RequireOK(t)
	f.employer.Delete(t, "/me").RequireOK(t)

	require.NoError(t, runPurge(t, server, time.Minute))

	t.Run("no table contains personal data", func(t *testing.T) {
		assert.Empty(t, listMatchingTables(t, server, personalDataMarker, "+4477009"))
	})

	t.Run("only retained references remain", func(t *testing.T) {
		for reference, rule := range rulesByReference {
			assert.Equal(t, rule.isRetained, f.countSubjectRows(t, reference) > 0, reference)
		}
	})

	t.Run("no other table contains the user ids", func(t *testing.T) {
		assert.ElementsMatch(t, []string{"users", "audit_entries", "business_pages", "jobs", "conversations", "messages"},
			listMatchingTables(t, server, f.driver.ID.String(), f.employer.ID.String()))
	})

	t.Run("the users rows are anonymous", func(t *testing.T) {
		assert.Equal(t, 2, server.CountRows(t, "users", "display_name = '' AND country = '' AND city_id IS NULL AND deleted_at IS NOT NULL"))
	})

	t.Run("the blob store holds only the images of others", func(t *testing.T) {
		var cover model.Media
		require.NoError(t, server.DB.Take(&cover, "owner_id IS NULL").Error)
		keys := listBlobKeys(t, server)

		assert.Len(t, keys, 4)
		for _, key := range keys {
			assert.True(t, strings.Contains(key, f.otherImage.ID.String()) || strings.Contains(key, cover.ID.String()), key)
		}
	})

	t.Run("the other party's chat still opens", func(t *testing.T) {
		conversationPath := "/conversations/" + f.driver.ID.String()

		assert.Contains(t, f.otherDriver.Get(t, "/conversations").RequireOK(t).GetText(), "Deleted user")
		assert.Contains(t, f.otherDriver.Get(t, "/connections/"+f.driver.ID.String()).RequireOK(t).GetText(), "Deleted user")
		assert.Contains(t, f.otherDriver.Get(t, conversationPath+"/messages").RequireOK(t).GetText(), "See you at the depot")
		f.otherDriver.Get(t, conversationPath+"/context").RequireOK(t)
	})

	t.Run("the group passes to the other member", func(t *testing.T) {
		assert.Equal(t, 1, server.CountRows(t, "groups", "id = ? AND owner_id = ? AND member_count = 1", f.groupID, f.otherDriver.ID))
	})

	t.Run("an applicant keeps the application to the closed job", func(t *testing.T) {
		assert.Zero(t, server.CountRows(t, "jobs", "owner_id = ? AND status <> 'closed'", f.employer.ID))
		assert.Contains(t, f.otherDriver.Post(t, "/me/export", nil).RequireOK(t).GetText(), "Private application note")
	})
}

func TestPurge_WaitsForRequestsInProgress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateDriver(t).Delete(t, "/me").RequireOK(t)

	require.NoError(t, runPurge(t, server, 0))

	assert.Equal(t, 1, server.CountRows(t, "pending_purges", "true"))
}

func TestPurge_RetriesAFailureAndContinuesWithOtherAccounts(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	failing, other := server.CreateDriver(t), server.CreateDriver(t)
	failing.AddLicencePhoto(t)
	failing.Delete(t, "/me").RequireOK(t)
	other.Delete(t, "/me").RequireOK(t)
	require.NoError(t, server.Bucket.Close())

	require.Error(t, runPurge(t, server, time.Minute))
	assert.Equal(t, 1, server.CountRows(t, "driver_profiles", "user_id = ?", failing.ID))
	assert.Zero(t, server.CountRows(t, "driver_profiles", "user_id = ?", other.ID))

	server.Bucket = memblob.OpenBucket(nil)
	require.NoError(t, runPurge(t, server.AddNode(t), 10*time.Minute))
	assert.Zero(t, server.CountRows(t, "driver_profiles", "true"))
	assert.Zero(t, server.CountRows(t, "pending_purges", "true"))
}
