package job

import (
	"math"
	"slices"

	"highbeam/server/internal/apperror"
	"highbeam/server/internal/city"
	"highbeam/server/internal/model"
)

// payConversions converts an amount to the base period of its kind. A working year has 52 weeks of 40 hours.
var payConversions = map[model.PayPeriod]struct {
	basePeriod model.PayPeriod
	factor     float64
}{
	"hour":  {"year", 2080},
	"day":   {"year", 260},
	"week":  {"year", 52},
	"month": {"year", 12},
	"year":  {"year", 1},
	"mile":  {"mile", 1},
	"km":    {"mile", 1.609344},
	"trip":  {"trip", 1},
}

// convertPay returns amount in a form that can be compared with any other amount of the same payGroup.
func convertPay(amount int64, currency string, period model.PayPeriod) (payGroup string, comparablePay int64) {
	return getPayGroup(currency, period), int64(math.Round(float64(amount) * payConversions[period].factor))
}

func getPayGroup(currency string, period model.PayPeriod) string {
	return currency + ":" + string(payConversions[period].basePeriod)
}

// GetLocalCurrency returns the currency of the country that contains cityID.
func GetLocalCurrency(cityID int32) string {
	countryCode := city.Get(cityID).Country
	for _, country := range city.ListCountries() {
		if country.Code == countryCode {
			return country.Currency
		}
	}
	return ""
}

func validateCurrency(currency string) error {
	if !slices.ContainsFunc(city.ListCountries(), func(country city.Country) bool { return country.Currency == currency }) {
		return apperror.NewField("currency", "invalid", "currency is not the ISO 4217 code of a country's currency")
	}
	return nil
}
