package city

import (
	"slices"
	"strings"
	"sync"

	"github.com/nyaruka/phonenumbers"
	"golang.org/x/text/currency"
	"golang.org/x/text/language"
	"golang.org/x/text/language/display"
)

// Country is a country or territory with a telephone numbering plan.
type Country struct {
	Code        string `json:"code" doc:"ISO 3166-1 alpha-2 code"`
	Name        string `json:"name" doc:"English name"`
	CallingCode int    `json:"callingCode" doc:"International calling code, without the plus sign"`
	Currency    string `json:"currency" doc:"ISO 4217 code"`
}

// These changed after the CLDR release that golang.org/x/text embeds.
var (
	countryNameOverrides = map[string]string{"MK": "North Macedonia", "SZ": "Eswatini", "TR": "Türkiye"}
	currencyOverrides    = map[string]string{
		"BG": "EUR", "HR": "EUR", "CW": "XCG", "SX": "XCG", "MR": "MRU", "SL": "SLE", "VE": "VES", "ZW": "ZWG",
	}
)

var loadCountries = sync.OnceValue(func() []Country {
	var countries []Country
	for code := range phonenumbers.GetSupportedRegions() {
		countries = append(countries, Country{
			Code:        code,
			Name:        getCountryName(code),
			CallingCode: phonenumbers.GetCountryCodeForRegion(code),
			Currency:    getCurrency(code),
		})
	}
	slices.SortFunc(countries, func(a, b Country) int {
		return strings.Compare(buildSearchKey(a.Name), buildSearchKey(b.Name))
	})
	return countries
})

// ListCountries returns all countries in alphabetical order of name.
func ListCountries() []Country {
	return slices.Clone(loadCountries())
}

// IsCountryCode reports whether code is the upper-case code of a listed country.
func IsCountryCode(code string) bool {
	return phonenumbers.GetSupportedRegions()[code]
}

func getCountryName(code string) string {
	if name, exists := countryNameOverrides[code]; exists {
		return name
	}
	return display.English.Regions().Name(language.MustParseRegion(code))
}

func getCurrency(countryCode string) string {
	if code, exists := currencyOverrides[countryCode]; exists {
		return code
	}
	unit, _ := currency.FromRegion(language.MustParseRegion(countryCode))
	return unit.String()
}
