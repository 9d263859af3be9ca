package integration

import (
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"highbeam/server/internal/apitest"
	"highbeam/server/internal/city"
	"highbeam/server/internal/model"
)

func TestSearchCities_ServesAccountBeforeOnboarding(t *testing.T) {
	t.Parallel()
	account := apitest.NewServer(t).CreateAccount(t, model.RoleDriver)

	list := apitest.Decode[city.CityList](t, account.Get(t, "/cities?query=sao+paulo&country=BR"))

	require.NotEmpty(t, list.Items)
	assert.Equal(t, city.City{ID: 3448439, Name: "São Paulo", Region: "São Paulo", Country: "BR", TimeZone: "America/Sao_Paulo"}, list.Items[0])
}

func TestSearchCities_RequiresSession(t *testing.T) {
	t.Parallel()

	assert.Equal(t, "unauthenticated", apitest.NewServer(t).Anonymous().Get(t, "/cities?query=leeds").ErrorCode())
}

func TestSearchCities_RejectsBadParameters(t *testing.T) {
	t.Parallel()
	account := apitest.NewServer(t).CreateAccount(t, model.RoleDriver)

	for _, testCase := range []struct{ name, value, expectedCode string }{
		{"query", "lee\x00ds", "invalid"},
		{"query", strings.Repeat("a", 101), "too_long"},
		{"country", "GBR", "invalid"},
	} {
		response := account.Get(t, "/cities?"+testCase.name+"="+url.QueryEscape(testCase.value))

		assert.Equal(t, map[string]string{testCase.name: testCase.expectedCode}, response.FieldErrors())
	}
}

func TestListCountries_IsPublic(t *testing.T) {
	t.Parallel()

	list := apitest.Decode[city.CountryList](t, apitest.NewServer(t).Anonymous().Get(t, "/countries"))

	assert.Contains(t, list.Items, city.Country{Code: "DE", Name: "Germany", CallingCode: 49, Currency: "EUR"})
}
