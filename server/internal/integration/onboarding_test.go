package integration

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"highbeam/server/internal/apitest"
	"highbeam/server/internal/auth"
	"highbeam/server/internal/model"
	"highbeam/server/internal/onboarding"
	"highbeam/server/internal/profile"
)

func buildDriverOnboardingRequest(server *apitest.Server) onboarding.DriverOnboardingRequest {
	return onboarding.DriverOnboardingRequest{
		AccountInput: onboarding.AccountInput{
			AccountDetails:   profile.AccountDetails{DisplayName: " Amara  Okafor ", CityID: apitest.Leeds},
			HasAcceptedTerms: true,
		},
		Licence: profile.LicenceInput{Classes: []string{"GB:CE"}, Number: "OKAFO855120", Expiry: server.Clock.GetDate(400)},
	}
}

func TestCompleteDriver_StartsWithAPendingLicence(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	account := server.CreateAccount(t, model.RoleDriver)

	user := apitest.Decode[auth.CurrentUser](t, account.Post(t, "/onboarding/driver", buildDriverOnboardingRequest(server)))

	assert.Equal(t, "Amara Okafor", user.DisplayName)
	assert.Equal(t, "GB", user.Country)
	assert.Equal(t, 1, server.CountRows(t, "driver_profiles", "verification = 'pending'"))
}

func TestCompleteDriver_StoresYearsExperience(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	account := server.CreateAccount(t, model.RoleDriver)
	request := buildDriverOnboardingRequest(server)
	request.YearsExperience = 12

	account.Post(t, "/onboarding/driver", request).RequireOK(t)

	assert.Equal(t, 12, getOwnProfile(t, account).YearsExperience)
}

func TestCompleteDriver_RejectsInvalidFields(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	account := server.CreateAccount(t, model.RoleDriver)
	type request = onboarding.DriverOnboardingRequest
	mutationsByField := map[string]func(*request){
		"displayName":      func(r *request) { r.DisplayName = strings.Repeat("a", 61) },
		"cityId":           func(r *request) { r.CityID = 1 },
		"photoId":          func(r *request) { r.PhotoID = new(model.NewID()) },
		"hasAcceptedTerms": func(r *request) { r.HasAcceptedTerms = false },
		"yearsExperience":  func(r *request) { r.YearsExperience = 71 },
		"licence.classes":  func(r *request) { r.Licence.Classes = nil },
		"licence.number":   func(r *request) { r.Licence.Number = " " },
		"licence.expiry":   func(r *request) { r.Licence.Expiry = server.Clock.GetDate(-1) },
	}
	for field, mutate := range mutationsByField {
		body := buildDriverOnboardingRequest(server)
		mutate(&body)

		assert.Contains(t, account.Post(t, "/onboarding/driver", body).FieldErrors(), field)
	}
	assert.Zero(t, server.CountRows(t, "users", "onboarded_at IS NOT NULL"))
}

func TestCompleteDriver_SucceedsOnRetry(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	account := server.CreateAccount(t, model.RoleDriver)

	responses := apitest.RunConcurrently(5, func(int) *apitest.Response {
		return account.Post(t, "/onboarding/driver", buildDriverOnboardingRequest(server))
	})

	assert.Equal(t, map[string]int{"": 5}, apitest.CountErrorCodes(responses))
}

func TestCompleteDriver_RefusesAnEmployer(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	account := server.CreateAccount(t, model.RoleEmployer)

	assert.Equal(t, http.StatusForbidden, account.Post(t, "/onboarding/driver", buildDriverOnboardingRequest(server)).Status)
}

func TestCompleteEmployer_CreatesTheFirstPage(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	employer := server.CreateEmployer(t, apitest.UserOptions{CompanyName: "Aire Coaches"})

	assert.Equal(t, "Aire Coaches", employer.Page.Name)
}
