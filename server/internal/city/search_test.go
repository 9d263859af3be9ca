package city

import (
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"
)

func TestSearch_RanksExpectedCityFirst(t *testing.T) {
	for query, expected := range map[string]string{
		"sao paulo":                      "São Paulo BR",
		"  SÃO   PAULO ":                 "São Paulo BR",
		"Sa\u0303o Paulo":                "São Paulo BR",
		"leed":                           "Leeds GB",
		"leeds,":                         "Leeds GB",
		"leeds, england":                 "Leeds GB",
		"Leeds, England, United Kingdom": "Leeds GB",
		"leeds uk":                       "Leeds GB",
		"leeds, al":                      "Leeds US",
		"london":                         "London GB",
		"london ontario":                 "London CA",
		"paris tx":                       "Paris US",
		"york":                           "York GB",
		"new york":                       "New York City US",
		"München":                        "Munich DE",
		"bombay":                         "Mumbai IN",
		"Москва":                         "Moscow RU",
		"لاہور":                          "Lahore PK",
		"lodz":                           "Łódź PL",
		"İSTANBUL":                       "Istanbul TR",
		"kings lynn":                     "King's Lynn GB",
		"stoke on trent":                 "Stoke-on-Trent GB",
		"saint louis, missouri":          "St. Louis US",
		"ft worth":                       "Fort Worth US",
		"fortal":                         "Fortaleza BR",
	} {
		t.Run(query, func(t *testing.T) {
			cities := Search(query, "", 5)

			require.NotEmpty(t, cities)
			assert.Equal(t, expected, cities[0].Name+" "+cities[0].Country)
		})
	}
}

func TestSearch_RestrictsToCountry(t *testing.T) {
	cities := Search("london", "ca", 10)

	require.NotEmpty(t, cities)
	for _, found := range cities {
		assert.Equal(t, "CA", found.Country)
	}
}

func TestSearch_ReturnsBiggestCitiesForEmptyQuery(t *testing.T) {
	assert.Equal(t, []City{Get(saoPauloID)}, Search("", "BR", 1))
}

func TestSearch_ReturnsNothingForUnknownName(t *testing.T) {
	assert.Empty(t, Search("qqzzxx", "", 10))
}

func TestSearch_FindsEveryCityByItsUpperCaseName(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		expected := drawCity(t)

		assert.Contains(t, Search(strings.ToUpper(expected.Name), expected.Country, 500), expected)
	})
}

func TestSearch_RespectsLimitForAnyQuery(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		assert.LessOrEqual(t, len(Search(rapid.String().Draw(t, "query"), "", 3)), 3)
	})
}

func TestSearchIndex_HasTheCurrentKeyOfEachCityName(t *testing.T) {
	var staleNames []string
	for cityIndex, found := range loadCities() {
		// The key of a name in ASCII letters is its lower case, which the search tests cover.
		if !strings.ContainsFunc(found.Name, func(character rune) bool { return character < 'A' || character > 'z' }) {
			continue
		}
		if _, exists := slices.BinarySearch(loadSearchRows(), BuildSearchRows(cityIndex, found.Name, nil)[0]); !exists {
			staleNames = append(staleNames, found.Name)
		}
	}

	assert.Empty(t, staleNames, "run generate_data.sh")
}
