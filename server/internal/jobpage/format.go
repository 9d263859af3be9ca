package jobpage

import (
	"fmt"
	"math"
	"strconv"
	"strings"
	"time"

	"golang.org/x/text/currency"
	"golang.org/x/text/language"
	"golang.org/x/text/message"

	"highbeam/server/internal/job"
	"highbeam/server/internal/webpage"
)

// ISO 4217 exponents other than 2, as in the app's utils/currency.ts. CLDR's display digits differ for some.
const (
	zeroDigitCurrencies  = "BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF"
	threeDigitCurrencies = "BHD IQD JOD KWD LYD OMR TND"
)

var printer = message.NewPrinter(language.BritishEnglish)

type fact struct{ Label, Value string }

func listFacts(detail job.JobDetail) []fact {
	facts := []fact{{"Job type", webpage.FormatEnum(detail.JobType)}, {"Vehicle", webpage.GetVehicleLabel(detail.VehicleType)}}
	if detail.Shift != "" {
		facts = append(facts, fact{"Shift", webpage.FormatEnum(detail.Shift)})
	}
	if detail.HomeTime != "" {
		facts = append(facts, fact{"Home time", webpage.FormatEnum(detail.HomeTime)})
	}
	return append(facts,
		fact{"Openings", strconv.Itoa(detail.OpeningCount)},
		fact{"Closing date", detail.ClosingDate.GetStart(time.UTC).Format("2 January 2006")})
}

func listRequirements(detail job.JobDetail) []string {
	var labels []string
	if detail.RequiredClass != nil {
		labels = append(labels, "Licence: "+detail.RequiredClass.Label)
	}
	for _, credential := range detail.RequiredCredentials {
		labels = append(labels, credential.Label)
	}
	if detail.RequiredYears > 0 {
		labels = append(labels, fmt.Sprintf("%d+ years of experience", detail.RequiredYears))
	}
	return labels
}

// FormatPay returns text such as "£46,000–£52,000 per year", or "" if the job states no pay.
func FormatPay(pay job.JobPay) string {
	var amount string
	switch {
	case pay.PayMin == nil && pay.PayMax == nil:
		return ""
	case pay.PayMax == nil:
		amount = "From " + formatMoney(*pay.PayMin, pay.Currency)
	case pay.PayMin == nil:
		amount = "Up to " + formatMoney(*pay.PayMax, pay.Currency)
	case *pay.PayMin == *pay.PayMax:
		amount = formatMoney(*pay.PayMin, pay.Currency)
	default:
		amount = formatMoney(*pay.PayMin, pay.Currency) + "–" + formatMoney(*pay.PayMax, pay.Currency)
	}
	return amount + " per " + string(pay.PayPeriod)
}

func formatMoney(minorUnits int64, currencyCode string) string {
	symbol := currencyCode + " "
	if unit, err := currency.ParseISO(currencyCode); err == nil && printer.Sprint(currency.Symbol(unit)) != currencyCode {
		symbol = printer.Sprint(currency.Symbol(unit))
	}
	majorUnits, digitCount := convertToMajorUnits(minorUnits, currencyCode), getMinorUnitDigits(currencyCode)
	if majorUnits == math.Trunc(majorUnits) {
		digitCount = 0
	}
	return symbol + printer.Sprintf("%.*f", digitCount, majorUnits)
}

func convertToMajorUnits(minorUnits int64, currencyCode string) float64 {
	return float64(minorUnits) / math.Pow10(getMinorUnitDigits(currencyCode))
}

func getMinorUnitDigits(currencyCode string) int {
	switch {
	case strings.Contains(zeroDigitCurrencies, currencyCode):
		return 0
	case strings.Contains(threeDigitCurrencies, currencyCode):
		return 3
	}
	return 2
}
