package integration

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"

	"highbeam/server/internal/apitest"
	"highbeam/server/internal/licence"
	"highbeam/server/internal/model"
)

func TestGetLicenceCatalogue_ListsJurisdictionOfCity(t *testing.T) {
	t.Parallel()
	account := apitest.NewServer(t).CreateAccount(t, model.RoleDriver)

	response := account.Get(t, fmt.Sprint("/licence-catalogue?cityId=", apitest.Dallas))

	catalogue := apitest.Decode[licence.LicenceCatalogue](t, response)
	assert.False(t, catalogue.IsFreeText)
	assert.Equal(t, "CDL A", catalogue.Classes[0].Label)
	assert.Contains(t, catalogue.Credentials, licence.Credential{Code: "US:H", Label: "Hazmat (H)"})
}

func TestGetLicenceCatalogue_RejectsBadCityID(t *testing.T) {
	t.Parallel()
	account := apitest.NewServer(t).CreateAccount(t, model.RoleDriver)

	for _, cityID := range []string{"", "1", "leeds", fmt.Sprint(1<<32 + int64(apitest.Leeds))} {
		assert.Contains(t, account.Get(t, "/licence-catalogue?cityId="+cityID).FieldErrors(), "cityId", cityID)
	}
}

func TestGetLicenceCatalogue_ListsRequestedJurisdiction(t *testing.T) {
	t.Parallel()
	account := apitest.NewServer(t).CreateAccount(t, model.RoleDriver)

	for input, expected := range map[string]string{"PL": "EU", "EU": "EU", "CA-ON": "CA-ON", "br": "BR"} {
		response := account.Get(t, fmt.Sprintf("/licence-catalogue?cityId=%d&jurisdiction=%s", apitest.Leeds, input))

		assert.Equal(t, expected, apitest.Decode[licence.LicenceCatalogue](t, response).Jurisdiction)
	}
}

func TestGetLicenceCatalogue_RejectsUnknownJurisdiction(t *testing.T) {
	t.Parallel()
	account := apitest.NewServer(t).CreateAccount(t, model.RoleDriver)

	response := account.Get(t, fmt.Sprintf("/licence-catalogue?cityId=%d&jurisdiction=ZZZ", apitest.Leeds))

	assert.Contains(t, response.FieldErrors(), "jurisdiction")
}
