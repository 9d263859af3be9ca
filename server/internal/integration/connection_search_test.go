package integration

import (
	"fmt"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"highbeam/server/internal/apitest"
	"highbeam/server/internal/connection"
)

func TestSearchDrivers_MatchesNamesAsPeopleTypeThem(t *testing.T) {
	t.Parallel()
	server, viewer, _ := createDrivers(t)
	for _, name := range []string{"Łukasz O’Brien-Müller", "Ann Annan", "Anna Kowalska"} {
		server.CreateDriver(t, apitest.UserOptions{Name: name})
	}
	server.CreateEmployer(t, apitest.UserOptions{Name: "Ann Employer"})

	for query, expected := range map[string][]string{
		"  LUKASZ ":   {"Łukasz O’Brien-Müller"},
		"müll o'bri":  {"Łukasz O’Brien-Müller"},
		"ann":         {"Ann Annan", "Anna Kowalska"},
		"kowal":       {"Tomasz Kowal", "Anna Kowalska"},
		"kowal, tom.": {"Tomasz Kowal"},
		"tom kowalsk": nil,
		"amara":       nil,
		`%_\`:         nil,
	} {
		assert.Equal(t, expected, listContactNames(t, viewer, "/driver-search?limit=1&query="+url.QueryEscape(query)), query)
	}
}

func TestSearchDrivers_FollowsChangesOfNameAndCity(t *testing.T) {
	t.Parallel()
	server, viewer, tomasz := createDrivers(t)

	require.NoError(t, server.DB.Model(&tomasz.User).Updates(map[string]any{"display_name": "Tom Smith", "city_id": apitest.Hamburg}).Error)

	assert.Equal(t, []string{"Tom Smith"}, listContactNames(t, viewer, fmt.Sprint("/driver-search?cityId=", apitest.Hamburg)))
	assert.Empty(t, listContactNames(t, viewer, fmt.Sprint("/driver-search?query=smith&cityId=", apitest.Leeds)))
	assert.Empty(t, listContactNames(t, viewer, "/driver-search?query=kowal"))
}

func TestFindingDrivers_HidesBlockersAndRefusesEmployers(t *testing.T) {
	t.Parallel()
	server, viewer, tomasz := createDrivers(t)
	employer := server.CreateEmployer(t)
	server.CreateBlock(t, tomasz, viewer)

	for _, path := range []string{"/driver-search?query=tom", "/driver-suggestions?"} {
		assert.Empty(t, listContactNames(t, viewer, path))
		assert.Equal(t, "forbidden", employer.Get(t, path).ErrorCode())
	}
}

func TestFindingDrivers_DoesNotRevealAJobSearch(t *testing.T) {
	t.Parallel()
	server, viewer, tomasz := createDrivers(t)
	employer := server.CreateEmployer(t)
	server.CreateConnection(t, viewer, employer)
	readResponses := func() string {
		return string(viewer.Get(t, "/driver-search?query=tom").RequireOK(t).Body) + string(viewer.Get(t, "/driver-suggestions").RequireOK(t).Body)
	}
	responsesBefore := readResponses()

	tomasz.CreateCard(t)
	tomasz.CreateApplication(t, employer.CreateJob(t).ID)
	employer.Post(t, buildConnectionPath(tomasz, "/accept"), nil).RequireOK(t)

	assert.Equal(t, responsesBefore, readResponses())
}

func TestListSuggestions_RanksMutualConnectionsThenCityThenCountry(t *testing.T) {
	t.Parallel()
	server, viewer, tomasz := createDrivers(t)
	server.CreateConnection(t, viewer, tomasz)
	server.CreateConnection(t, server.CreateDriver(t, apitest.UserOptions{Name: "Mutual", CityID: apitest.Hamburg, LicenceClasses: []string{"EU:CE"}}), tomasz)
	server.CreateDriver(t, apitest.UserOptions{Name: "Same city"})
	server.CreateDriver(t, apitest.UserOptions{Name: "Same country", CityID: apitest.London})
	server.CreateDriver(t, apitest.UserOptions{Name: "Abroad", CityID: apitest.Hamburg, LicenceClasses: []string{"EU:CE"}})

	suggestions := apitest.Decode[connection.SuggestionList](t, viewer.Get(t, "/driver-suggestions")).Items

	assert.Equal(t, []string{"Mutual", "Same city", "Same country"}, listContactNames(t, viewer, "/driver-suggestions?"))
	assert.Equal(t, 1, suggestions[0].MutualCount)
}

func TestSearchDrivers_RefusesAnUnknownCity(t *testing.T) {
	t.Parallel()

	response := apitest.NewServer(t).CreateDriver(t).Get(t, "/driver-search?cityId=7")

	assert.Equal(t, map[string]string{"cityId": "invalid"}, response.FieldErrors())
}
