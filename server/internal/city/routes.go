package city

import (
	"context"
	"net/http"

	"highbeam/server/internal/access"
	"highbeam/server/internal/httpapi"
)

const searchResultLimit = 20

// CityList holds the best matches of a search, best first.
type CityList struct { //nolint:revive // The type name is the OpenAPI schema name.
	Items []City `json:"items"`
}

// CountryList holds every country.
type CountryList struct {
	Items []Country `json:"items"`
}

type searchInput struct {
	Query   string `query:"query" maxGraphemes:"100" doc:"Start of a name, then optionally a region or country; empty for the biggest cities"`
	Country string `query:"country" pattern:"^[A-Za-z]{2}$" doc:"ISO 3166-1 alpha-2 code that restricts the results"`
}

// RegisterRoutes serves the city and country operations.
func RegisterRoutes(api *httpapi.API) {
	httpapi.Register(api, httpapi.Operation{
		ID: "searchCities", Method: http.MethodGet, Path: "/cities", Summary: "Search cities by name",
		Tags: []string{"City"}, Audience: access.SignedIn,
	}, func(_ context.Context, input *searchInput) (*httpapi.Response[CityList], error) {
		return httpapi.Respond(CityList{Items: Search(input.Query, input.Country, searchResultLimit)}, nil)
	})

	httpapi.Register(api, httpapi.Operation{
		ID: "listCountries", Method: http.MethodGet, Path: "/countries", Summary: "List countries",
		Tags: []string{"City"}, Audience: access.Public,
	}, func(context.Context, *httpapi.NoInput) (*httpapi.Response[CountryList], error) {
		return httpapi.Respond(CountryList{Items: ListCountries()}, nil)
	})
}
