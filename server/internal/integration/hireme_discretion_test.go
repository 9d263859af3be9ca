package integration

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"

	"highbeam/server/internal/apitest"
	"highbeam/server/internal/model"
	"highbeam/server/internal/profile"
)

// captureEmployerView returns every response through which employer could learn about driver.
func captureEmployerView(t *testing.T, employer, driver *apitest.Client) map[string]string {
	t.Helper()
	driverID := driver.ID.String()
	responsesByPath := map[string]string{}
	for _, path := range []string{
		"/hire-me-cards", "/hire-me-cards?limit=1", "/shortlist", "/notifications", "/me/jobs", "/connections?state=connected",
		"/drivers/" + driverID, "/me/invitations/" + driverID, "/connections/" + driverID,
	} {
		response := employer.Get(t, path)
		responsesByPath[path] = fmt.Sprintf("%d %s", response.Status, response.Body)
	}
	return responsesByPath
}

func getAvailability(t *testing.T, employer, driver *apitest.Client) model.Availability {
	t.Helper()
	return apitest.Decode[profile.DriverProfile](t, employer.Get(t, "/drivers/"+driver.ID.String())).Availability
}

func TestHiddenSearch_ChangesNoResponseToTheEmployer(t *testing.T) {
	t.Parallel()
	relations := map[string]func(t *testing.T, employer, driver *apitest.Client){
		"unrelated": func(*testing.T, *apitest.Client, *apitest.Client) {},
		"connected and shortlisted": func(t *testing.T, employer, driver *apitest.Client) {
			employer.Server.CreateConnection(t, driver, employer)
			employer.Put(t, "/shortlist/"+driver.ID.String(), nil).RequireOK(t)
		},
		"earlier applicant": func(t *testing.T, employer, driver *apitest.Client) {
			driver.CreateApplication(t, employer.CreateJob(t).ID)
		},
	}
	for name, createRelation := range relations {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := apitest.NewServer(t)
			driver, employer, recruiter := server.CreateDriver(t), server.CreateEmployer(t), server.CreateEmployer(t)
			driver.PutProfile(t).RequireOK(t)
			createRelation(t, employer, driver)
			expectedView := captureEmployerView(t, employer, driver)

			driver.CreateCard(t, hideFrom(employer))
			driver.PutProfile(t, apitest.Object{"availability": "immediate"}).RequireOK(t)
			driver.CreateApplication(t, recruiter.CreateJob(t).ID)
			recruiter.Put(t, "/shortlist/"+driver.ID.String(), nil).RequireOK(t)

			assert.Equal(t, expectedView, captureEmployerView(t, employer, driver))
			assert.EqualValues(t, "immediate", getAvailability(t, recruiter, driver))
		})
	}
}

func TestHiddenSearch_KeepsNotLookingVisible(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	driver, employer := server.CreateDriver(t), server.CreateEmployer(t)
	server.CreateConnection(t, driver, employer)
	driver.PutProfile(t, apitest.Object{"availability": "not_looking"}).RequireOK(t)

	driver.CreateCard(t, hideFrom(employer))

	assert.Equal(t, model.AvailabilityNotLooking, getAvailability(t, employer, driver))
}

func TestHiddenCard_AdmitsNoInvitationOrReport(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	driver, employer := server.CreateDriver(t), server.CreateEmployer(t)
	invitationPath := fmt.Sprintf("/jobs/%s/invitations/%s", employer.CreateJob(t).ID, driver.ID)

	card := driver.CreateCard(t, hideFrom(employer))

	assert.Equal(t, "not_found", employer.Put(t, invitationPath, nil).ErrorCode())
	assert.Equal(t, "not_found", employer.SendReport(t, "hire_me_card", card.ID).ErrorCode())
	assert.Equal(t, "not_found", employer.SendReport(t, "user", driver.ID).ErrorCode())
}
