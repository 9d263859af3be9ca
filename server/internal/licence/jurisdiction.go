package licence

import (
	"slices"
	"strings"

	"highbeam/server/internal/apperror"
	"highbeam/server/internal/city"
)

const (
	euJurisdiction      = "EU"
	ontarioJurisdiction = "CA-ON"
)

// euCountries are the EU and EEA members, which recognize each other's licences.
var euCountries = []string{
	"AT", "BE", "BG", "CY", "CZ", "DE", "DK", "EE", "ES", "FI", "FR", "GR", "HR", "HU", "IE",
	"IS", "IT", "LI", "LT", "LU", "LV", "MT", "NL", "NO", "PL", "PT", "RO", "SE", "SI", "SK",
}

// GetJurisdiction returns the prefix of the codes that are issued in issuingCity:
// "EU", "CA-ON" or the city's country code.
func GetJurisdiction(issuingCity city.City) string {
	if issuingCity.Country == "CA" && issuingCity.Region == "Ontario" {
		return ontarioJurisdiction
	}
	return resolveJurisdiction(issuingCity.Country)
}

// resolveJurisdiction maps an EU or EEA country code to "EU" and returns any other prefix unchanged.
func resolveJurisdiction(prefix string) string {
	if slices.Contains(euCountries, prefix) {
		return euJurisdiction
	}
	return prefix
}

// parseJurisdiction accepts a country code or the prefix of a catalogued code.
func parseJurisdiction(field, input string) (string, error) {
	jurisdiction := resolveJurisdiction(strings.ToUpper(input))
	if _, isCatalogued := classTables[jurisdiction]; !isCatalogued && !city.IsCountryCode(jurisdiction) {
		return "", apperror.NewField(field, "invalid", "expected a country code, EU or CA-ON")
	}
	return jurisdiction, nil
}

func joinCode(jurisdiction, localCode string) string {
	return jurisdiction + ":" + localCode
}

func splitCode(code string) (jurisdiction, localCode string) {
	jurisdiction, localCode, _ = strings.Cut(code, ":")
	return jurisdiction, localCode
}
