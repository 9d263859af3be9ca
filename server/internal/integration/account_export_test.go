package integration

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"highbeam/server/internal/account"
	"highbeam/server/internal/apitest"
)

func TestExport(t *testing.T) {
	t.Parallel()
	f := createDeletionFixture(t)
	driverResponse, employerResponse := f.driver.Post(t, "/me/export", nil), f.employer.Post(t, "/me/export", nil)
	driverExport := apitest.Decode[account.DataExport](t, driverResponse)
	employerExport := apitest.Decode[account.DataExport](t, employerResponse)

	t.Run("every section has rows for the driver or the employer", func(t *testing.T) {
		for index, section := range driverExport.Sections {
			assert.Contains(t, string(section.Rows)+string(employerExport.Sections[index].Rows), "{", section.Name)
		}
	})

	t.Run("every exported reference has its section", func(t *testing.T) {
		for reference, rule := range rulesByReference {
			if rule.exportSection != "" {
				assert.Contains(t, driverResponse.GetText(), `{"name":"`+rule.exportSection+`","rows":`, reference)
			}
		}
	})

	t.Run("contains the user's own data", func(t *testing.T) {
		for _, expected := range []string{
			"ZZPERSONAL1", driverPhone, "zzpersonal application", "See you at the depot", "https://highbeam.example/media/", `"name":"Leeds"`,
		} {
			assert.Contains(t, driverResponse.GetText(), expected)
		}
		assert.Contains(t, employerResponse.GetText(), "zzpersonal note")
	})

	t.Run("contains no private data of other users", func(t *testing.T) {
		for _, unexpected := range []string{
			*f.otherDriver.Email, *f.otherEmployer.Email, apitest.LicenceNumber, "Private", "Received text", "M62 is shut", "Morgan Ellis",
		} {
			assert.NotContains(t, driverResponse.GetText()+employerResponse.GetText(), unexpected)
		}
	})
}

func TestExport_IsLimitedToFiveAnHour(t *testing.T) {
	t.Parallel()
	driver := apitest.NewServer(t).CreateDriver(t)
	for range 5 {
		driver.Post(t, "/me/export", nil).RequireOK(t)
	}

	assert.Equal(t, http.StatusTooManyRequests, driver.Post(t, "/me/export", nil).Status)
}
