package integration

import (
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"highbeam/server/internal/apitest"
	"highbeam/server/internal/hireme"
	"highbeam/server/internal/model"
	"highbeam/server/internal/profile"
)

func listCards(t *testing.T, employer *apitest.Client, query string) hireme.HireMeCardListingPage {
	t.Helper()
	return apitest.Decode[hireme.HireMeCardListingPage](t, employer.Get(t, "/hire-me-cards?"+query))
}

func listDriverNames(t *testing.T, employer *apitest.Client, query string) []string {
	t.Helper()
	var names []string
	for _, listing := range listCards(t, employer, query).Items {
		names = append(names, listing.Driver.DisplayName)
	}
	return names
}

func hideFrom(employer *apitest.Client) apitest.Object {
	return apitest.Object{"hiddenPageIds": []uuid.UUID{employer.Page.ID}}
}

func TestListCards_Filters(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	employer := server.CreateEmployer(t)
	amara := server.CreateDriver(t, apitest.UserOptions{Name: "Amara"})
	amara.PutProfile(t, apitest.Object{"yearsExperience": 11, "credentials": []string{"GB:ADR"}}).RequireOK(t)
	amara.CreateCard(t)
	server.VerifyDriver(t, amara)
	server.CreateDriver(t, apitest.UserOptions{Name: "Joy", CityID: apitest.Bradford, LicenceClasses: []string{"GB:D"}}).
		CreateCard(t, apitest.Object{"jobType": "gig", "availableFrom": server.Clock.GetDate(20)})
	server.CreateDriver(t, apitest.UserOptions{Name: "Sam", CityID: apitest.London, LicenceClasses: []string{"GB:CE", "GB:D"}}).CreateCard(t)

	for query, expectedNames := range map[string][]string{
		"":                                      {"Sam", "Joy", "Amara"},
		fmt.Sprintf("cityId=%d", apitest.Leeds): {"Amara"},
		fmt.Sprintf("cityId=%d&radiusKm=40", apitest.Leeds): {"Joy", "Amara"},
		"licenceClass=gb:c":     {"Sam", "Amara"},
		"licenceClass=GB:DE":    {"Sam"},
		"credential=GB:ADR":     {"Amara"},
		"jobType=gig":           {"Joy"},
		"minYearsExperience=10": {"Amara"},
		"isVerified=true":       {"Amara"},
		"availableBy=" + string(server.Clock.GetDate(7)): {"Sam", "Amara"},
	} {
		assert.Equal(t, expectedNames, listDriverNames(t, employer, query), query)
	}
}

func TestListCards_RejectsInvalidFilter(t *testing.T) {
	t.Parallel()
	employer := apitest.NewServer(t).CreateEmployer(t)

	for field, value := range map[string]string{"cityId": "1", "licenceClass": "GB:ZZ", "jobType": "nights", "availableBy": "2027-02-30"} {
		assert.Contains(t, employer.Get(t, "/hire-me-cards?"+field+"="+value).FieldErrors(), field)
	}
}

func TestListCards_MeasuresDistanceFromEmployer(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateDriver(t, apitest.UserOptions{CityID: apitest.Bradford}).CreateCard(t)

	assert.InDelta(t, 14, listCards(t, server.CreateEmployer(t), "").Items[0].DistanceKm, 1)
}

func TestListCards_PagesWithoutRepeats(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	employer := server.CreateEmployer(t)
	for _, name := range []string{"First", "Second", "Third"} {
		server.CreateDriver(t, apitest.UserOptions{Name: name}).CreateCard(t)
	}

	firstPage := listCards(t, employer, "limit=2")

	assert.Equal(t, 3, firstPage.TotalCount)
	assert.Equal(t, []string{"First"}, listDriverNames(t, employer, "limit=2&cursor="+firstPage.NextCursor))
}

func TestListCards_RefusesDriver(t *testing.T) {
	t.Parallel()
	assert.Equal(t, "forbidden", apitest.NewServer(t).CreateDriver(t).Get(t, "/hire-me-cards").ErrorCode())
}

func TestListCards_OmitsBlockedDriver(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	driver, employer := server.CreateDriver(t), server.CreateEmployer(t)
	driver.CreateCard(t)

	server.CreateBlock(t, driver, employer)

	assert.Empty(t, listCards(t, employer, "").Items)
}

func TestHiddenCard_IsAbsentFromListCountAndDirectRequests(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	driver, currentEmployer := server.CreateDriver(t), server.CreateEmployer(t)
	for range 2 {
		server.CreateDriver(t, apitest.UserOptions{Name: "Other"}).CreateCard(t)
	}

	driver.CreateCard(t, hideFrom(currentEmployer))

	assert.Equal(t, []string{"Other", "Other"}, listDriverNames(t, currentEmployer, ""))
	assert.Equal(t, 2, listCards(t, currentEmployer, "limit=1").TotalCount)
	assert.Equal(t, "not_found", currentEmployer.Get(t, "/drivers/"+driver.ID.String()).ErrorCode())
	assert.Equal(t, "not_found", currentEmployer.Put(t, "/shortlist/"+driver.ID.String(), nil).ErrorCode())
	assert.Equal(t, 3, listCards(t, server.CreateEmployer(t), "limit=1").TotalCount)
}

func TestHiddenCard_IsAbsentFromProfileOfConnectedDriver(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	driver, employer := server.CreateDriver(t), server.CreateEmployer(t)
	server.CreateConnection(t, driver, employer)

	driver.CreateCard(t, hideFrom(employer))

	assert.Nil(t, apitest.Decode[profile.DriverProfile](t, employer.Get(t, "/drivers/"+driver.ID.String())).Card)
	assert.Zero(t, server.CountRows(t, "hire_me_card_views", "true"))
}

func TestHiddenCard_StaysHiddenAfterPageIsDeleted(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	driver, employer := server.CreateDriver(t), server.CreateEmployer(t)
	driver.CreateCard(t, hideFrom(employer))
	require.NoError(t, server.DB.Delete(&employer.Page).Error)

	driver.CreateCard(t, hideFrom(employer))

	assert.Empty(t, listCards(t, employer, "").Items)
}

func TestUpdateHiddenBusinesses_EmptyListShowsCard(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	driver, employer := server.CreateDriver(t), server.CreateEmployer(t)
	driver.CreateCard(t, hideFrom(employer))

	driver.Put(t, "/me/hidden-businesses", apitest.Object{"hiddenPageIds": []string{}}).RequireOK(t)

	assert.Len(t, listCards(t, employer, "").Items, 1)
}

func TestCreateCard_PostsNothingIfHiddenPageIsUnknown(t *testing.T) {
	t.Parallel()
	driver := apitest.NewServer(t).CreateDriver(t)

	response := driver.PostCard(t, apitest.Object{"hiddenPageIds": []uuid.UUID{model.NewID()}})

	assert.Equal(t, map[string]string{"hiddenPageIds": "invalid"}, response.FieldErrors())
	assert.Empty(t, listCardStatuses(t, driver))
}

func TestGetHiddenBusinesses_SuggestsCurrentEmployer(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	driver, employer := server.CreateDriver(t), server.CreateEmployer(t)
	server.CreateEmployer(t, apitest.UserOptions{CompanyName: "Aire Coaches"})

	for _, employerName := range []string{"PENNINE  freight", "Pennine", "Pennine Freight Ltd."} {
		driver.Put(t, "/me/work-entries/"+driver.ID.String(),
			apitest.Object{"employerName": employerName, "role": "Driver", "from": "2021-03-01", "description": ""}).RequireOK(t)

		hidden := apitest.Decode[hireme.HiddenBusinesses](t, driver.Get(t, "/me/hidden-businesses"))

		assert.Equal(t, []hireme.BusinessReference{{ID: employer.Page.ID, Name: "Pennine Freight"}}, hidden.Suggestions, employerName)
	}
}

func TestViewCount_CountsEachEmployerOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	driver, employer := server.CreateDriver(t), server.CreateEmployer(t)
	driver.CreateCard(t)
	viewers := []*apitest.Client{employer, employer, employer, server.CreateEmployer(t), server.CreateDriver(t)}

	apitest.RunConcurrently(len(viewers), func(index int) *apitest.Response {
		return viewers[index].Get(t, "/drivers/"+driver.ID.String())
	})

	assert.Equal(t, 2, apitest.Decode[profile.OwnProfile](t, driver.Get(t, "/me/profile")).Card.ViewCount)
}
