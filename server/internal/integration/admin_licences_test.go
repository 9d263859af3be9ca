package integration

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"highbeam/server/internal/apitest"
	"highbeam/server/internal/model"
)

// createPendingDriver returns a driver whose licence waits at version 2, and its review page.
func createPendingDriver(t *testing.T, server *apitest.Server, name, number string) (*apitest.Client, string) {
	t.Helper()
	driver := server.CreateDriver(t, apitest.UserOptions{Name: name})
	photoID := driver.StoreImage(t, model.MediaLicence)
	driver.PutLicence(t, apitest.Object{"photoId": photoID, "number": number}).RequireOK(t)
	return driver, "/admin/licences/" + driver.ID.String()
}

func TestLicenceQueue_OmitsALicenceWithoutAPhoto(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	createPendingDriver(t, server, "Sam Moyo", "AAA111")
	server.CreateDriver(t, apitest.UserOptions{Name: "Joy Dlamini"})

	queue := server.OpenConsole(t).Open(t, "/admin/licences").GetText()

	assert.Contains(t, queue, "Sam Moyo")
	assert.NotContains(t, queue, "Joy Dlamini")
}

func TestLicenceReview_FlagsTheSameNumberInAnotherSpelling(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	browser := server.OpenConsole(t)
	_, path := createPendingDriver(t, server, "Sam Moyo", "MOYO 123-456")
	require.NotContains(t, browser.Open(t, path).RequireOK(t).GetText(), "Number already in use")

	createPendingDriver(t, server, "Joy Dlamini", "moyo123456")

	assert.Regexp(t, "Number already in use.*Joy Dlamini", browser.Open(t, path).GetText())
	assert.Contains(t, browser.Open(t, "/admin/licences").GetText(), "Number already in use")
}

func TestApproveLicence_VerifiesAndOpensTheNext(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	_, skippedPath := createPendingDriver(t, server, "Lena Vogt", "CCC333")
	driver, path := createPendingDriver(t, server, "Sam Moyo", "AAA111")
	_, nextPath := createPendingDriver(t, server, "Joy Dlamini", "BBB222")
	browser := server.OpenConsole(t)

	response := browser.Submit(t, path+"/approve", fields{"version": "2"})

	assert.Equal(t, model.VerificationVerified, driver.LoadProfile(t).Verification)
	assert.Contains(t, response.GetText(), "Approved the licence of Sam Moyo.")
	assert.Equal(t, nextPath, browser.Path)
	browser.Submit(t, nextPath+"/approve", fields{"version": "2"})
	assert.Equal(t, skippedPath, browser.Path)
}

func TestApproveLicence_RefusesAVersionThatTheDriverReplaced(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	driver, path := createPendingDriver(t, server, "Sam Moyo", "AAA111")
	driver.PutLicence(t, apitest.Object{"photoId": driver.LoadProfile(t).LicencePhotoID, "number": "ZZZ999"}).RequireOK(t)

	response := server.OpenConsole(t).Submit(t, path+"/approve", fields{"version": "2"})

	assert.Regexp(t, "(?s)wasn't saved.*ZZZ999", response.GetText())
	assert.Equal(t, model.VerificationPending, driver.LoadProfile(t).Verification)
	assert.Zero(t, server.CountRows(t, "audit_entries", "action = 'licence.approved'"))
}

func TestRejectLicence_NeedsAReason(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	driver, path := createPendingDriver(t, server, "Sam Moyo", "AAA111")

	response := server.OpenConsole(t).Submit(t, path+"/reject", fields{"version": "2", "note": "  "})

	assert.Contains(t, response.GetText(), "Choose a reason")
	assert.Equal(t, model.VerificationPending, driver.LoadProfile(t).Verification)
}

func TestRejectLicence_GivesTheDriverTheReasonAndNote(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	driver, path := createPendingDriver(t, server, "Sam Moyo", "AAA111")

	server.OpenConsole(t).Submit(t, path+"/reject", fields{"version": "2", "reason": "Too dark.", "note": "Try daylight."}).RequireOK(t)

	assert.Equal(t, "Too dark. Try daylight.", driver.LoadProfile(t).RejectionReason)
}

func TestLicencePhoto_RecordsEachView(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	driver, path := createPendingDriver(t, server, "Sam Moyo", "AAA111")
	browser := server.OpenConsole(t)

	browser.Open(t, path+"/photo?version=2").RequireOK(t)
	response := browser.Open(t, path+"/photo?version=2").RequireOK(t)

	assert.Equal(t, "no-store", response.Header.Get("Cache-Control"))
	assert.Equal(t, 2, server.CountRows(t, "audit_entries", "action = 'licence.photo_viewed' AND subject_id = ?", driver.ID))
}

func TestLicencePhoto_IsNotFoundForAnotherVersion(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	_, path := createPendingDriver(t, server, "Sam Moyo", "AAA111")

	assert.Equal(t, http.StatusNotFound, server.OpenConsole(t).Open(t, path+"/photo?version=1").Status)
}
