package integration

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"highbeam/server/internal/apitest"
	"highbeam/server/internal/hireme"
	"highbeam/server/internal/profile"
	"highbeam/server/internal/shortlist"
)

type shortlistFixture struct {
	server           *apitest.Server
	driver, employer *apitest.Client
	path             string
}

// createStarredDriver returns a driver with a card, whom the employer has starred.
func createStarredDriver(t *testing.T) shortlistFixture {
	t.Helper()
	server := apitest.NewServer(t)
	driver, employer := server.CreateDriver(t), server.CreateEmployer(t)
	driver.CreateCard(t)
	path := "/shortlist/" + driver.ID.String()
	employer.Put(t, path, nil).RequireOK(t)
	return shortlistFixture{server, driver, employer, path}
}

func getShortlist(t *testing.T, employer *apitest.Client) shortlist.ShortlistPage {
	t.Helper()
	return apitest.Decode[shortlist.ShortlistPage](t, employer.Get(t, "/shortlist"))
}

func TestAddDriver_IsIdempotent(t *testing.T) {
	t.Parallel()
	f := createStarredDriver(t)

	f.employer.Put(t, f.path, nil).RequireOK(t)

	assert.Equal(t, 1, getShortlist(t, f.employer).TotalCount)
}

func TestAddDriver_ShowsOnCardAndProfile(t *testing.T) {
	t.Parallel()
	f := createStarredDriver(t)

	assert.True(t, apitest.Decode[hireme.HireMeCardListingPage](t, f.employer.Get(t, "/hire-me-cards")).Items[0].IsShortlisted)
	assert.True(t, apitest.Decode[profile.DriverProfile](t, f.employer.Get(t, "/drivers/"+f.driver.ID.String())).IsShortlisted)
}

func TestRemoveDriver_IsIdempotent(t *testing.T) {
	t.Parallel()
	f := createStarredDriver(t)

	f.employer.Delete(t, f.path).RequireOK(t)
	f.employer.Delete(t, f.path).RequireOK(t)

	assert.Empty(t, getShortlist(t, f.employer).Items)
}

func TestNote_SurvivesRemovingStar(t *testing.T) {
	t.Parallel()
	f := createStarredDriver(t)
	f.employer.Put(t, f.path+"/note", apitest.Object{"note": "Call"}).RequireOK(t)
	f.employer.Put(t, f.path+"/note", apitest.Object{"note": "Call after 2 pm"}).RequireOK(t)

	f.employer.Delete(t, f.path).RequireOK(t)
	f.employer.Put(t, f.path, nil).RequireOK(t)

	assert.Equal(t, "Call after 2 pm", getShortlist(t, f.employer).Items[0].Note)
}

func TestNote_IsPrivateToEmployer(t *testing.T) {
	t.Parallel()
	f := createStarredDriver(t)
	f.employer.Put(t, f.path+"/note", apitest.Object{"note": "Call after 2 pm"}).RequireOK(t)
	otherEmployer := f.server.CreateEmployer(t)

	otherEmployer.Put(t, f.path, nil).RequireOK(t)

	assert.Empty(t, getShortlist(t, otherEmployer).Items[0].Note)
}

func TestListDrivers_ShowsHiddenCardAsWithdrawnCard(t *testing.T) {
	t.Parallel()
	f := createStarredDriver(t)
	require.NoError(t, hireme.WithdrawActiveCard(f.server.DB, f.driver.ID, f.server.Clock.Now()))
	withdrawnPage := getShortlist(t, f.employer)

	f.driver.CreateCard(t, apitest.Object{"hiddenPageIds": []uuid.UUID{f.employer.Page.ID}})

	assert.Equal(t, withdrawnPage, getShortlist(t, f.employer))
	assert.Nil(t, withdrawnPage.Items[0].Listing)
	assert.False(t, withdrawnPage.Items[0].CanViewProfile)
}

func TestListDrivers_OmitsBlockedDriver(t *testing.T) {
	t.Parallel()
	f := createStarredDriver(t)

	f.server.CreateBlock(t, f.driver, f.employer)

	page := getShortlist(t, f.employer)
	assert.Empty(t, page.Items)
	assert.Zero(t, page.TotalCount)
}

func TestDeleteUserData_DeletesStarsAndNotes(t *testing.T) {
	t.Parallel()
	f := createStarredDriver(t)
	f.employer.Put(t, f.path+"/note", apitest.Object{"note": "Call after 2 pm"}).RequireOK(t)

	require.NoError(t, shortlist.DeleteUserData(f.server.DB, f.driver.ID))

	assert.Zero(t, f.server.CountRows(t, "shortlist_entries", "true"))
	assert.Zero(t, f.server.CountRows(t, "shortlist_notes", "true"))
}
