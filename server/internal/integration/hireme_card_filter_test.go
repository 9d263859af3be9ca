package integration

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"highbeam/server/internal/apitest"
	"highbeam/server/internal/pagination"
)

func TestListCards_FiltersByProfileEditedAfterPosting(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	driver, employer := server.CreateDriver(t), server.CreateEmployer(t)
	driver.PutProfile(t, apitest.Object{"yearsExperience": 2, "credentials": []string{"GB:HIAB"}}).RequireOK(t)
	driver.CreateCard(t)

	driver.PutProfile(t, apitest.Object{"yearsExperience": 11, "credentials": []string{"GB:ADR"}}).RequireOK(t)

	assert.Len(t, listCards(t, employer, "minYearsExperience=10&credential=GB:ADR").Items, 1)
	assert.Empty(t, listCards(t, employer, "credential=GB:HIAB").Items)
}

func postCardWithCredentials(t *testing.T, server *apitest.Server, name, class string, credentials ...string) {
	t.Helper()
	driver := server.CreateDriver(t, apitest.UserOptions{Name: name, LicenceClasses: []string{class}})
	driver.PutProfile(t, apitest.Object{"credentials": credentials}).RequireOK(t)
	driver.CreateCard(t)
}

func TestListCards_ListsHolderOfTwoMeetingCredentialsOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	employer := server.CreateEmployer(t)
	postCardWithCredentials(t, server, "Hazmat", "US:A", "US:H")
	postCardWithCredentials(t, server, "Both", "US:A", "US:H", "US:X")
	postCardWithCredentials(t, server, "Combined", "US:A", "US:X")
	postCardWithCredentials(t, server, "Tanker", "US:A", "US:N")

	assert.Equal(t, []string{"Combined", "Both", "Hazmat"}, listDriverNames(t, employer, "credential=US:H"))
	assert.Equal(t, 3, listCards(t, employer, "credential=US:H").TotalCount)
}

func TestListCards_CombinesClassAndCredential(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	postCardWithCredentials(t, server, "Both", "US:A", "US:X")
	postCardWithCredentials(t, server, "Class only", "US:A", "US:P")
	postCardWithCredentials(t, server, "Credential only", "US:C", "US:H")

	assert.Equal(t, []string{"Both"}, listDriverNames(t, server.CreateEmployer(t), "licenceClass=US:B&credential=US:H"))
}

func TestListCards_CapsTotalAndPagesLargeResult(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	employer := server.CreateEmployer(t)
	require.NoError(t, server.DB.Exec(`
		WITH drivers AS (INSERT INTO users (id, auth_id, role, display_name, created_at)
			SELECT gen_random_uuid(), gen_random_uuid(), 'driver', number, now() FROM generate_series(1, ?::integer) number RETURNING *)
		INSERT INTO driver_profiles (user_id, licence_classes, licence_number, licence_expiry, verification, updated_at)
		SELECT id, '{GB:B}', display_name, '2100-01-01', 'pending', now() FROM drivers`, pagination.MaxMatchCount+1).Error)
	require.NoError(t, server.DB.Exec(`
		INSERT INTO hire_me_cards (id, driver_id, headline, city_id, job_type, available_from, status, posted_at, expires_at)
		SELECT user_id, user_id, '', ?, 'gig', current_date, 'active', to_timestamp(licence_number::integer), '2100-01-01'
		FROM driver_profiles`, apitest.Leeds).Error)

	firstPage := listCards(t, employer, "limit=2")

	assert.Equal(t, pagination.MaxMatchCount, firstPage.TotalCount)
	assert.True(t, firstPage.IsTotalCapped)
	assert.Equal(t, []string{"999", "998"}, listDriverNames(t, employer, "limit=2&cursor="+firstPage.NextCursor))
}
