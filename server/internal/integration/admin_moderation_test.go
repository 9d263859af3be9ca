package integration

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"highbeam/server/internal/apitest"
	"highbeam/server/internal/model"
	"highbeam/server/internal/support"
)

type reportedPost struct {
	server           *apitest.Server
	browser          *apitest.Browser
	author, reporter *apitest.Client
	postPath         string
	reportPath       string
}

// createReportedPost returns a post that two drivers have reported.
func createReportedPost(t *testing.T, body string) reportedPost {
	t.Helper()
	server := apitest.NewServer(t)
	author, reporter := server.CreateDriver(t), server.CreateDriver(t)
	post := author.CreateGroupPost(t, author.CreateGroup(t, "Night Shift").ID, body)
	stored := reporter.CreateReport(t, "group_post", post.ID)
	server.CreateDriver(t).CreateReport(t, "group_post", post.ID)
	return reportedPost{server, server.OpenConsole(t), author, reporter, "/group-posts/" + post.ID.String(), "/admin/reports/" + stored.ID.String()}
}

func TestReportReview_ShowsTheSnapshotAsText(t *testing.T) {
	t.Parallel()
	reported := createReportedPost(t, "<b>Cheap diesel</b>")
	reported.author.Delete(t, reported.postPath).RequireOK(t)

	response := reported.browser.Open(t, reported.reportPath).RequireOK(t)

	assert.Contains(t, string(response.Body), "&lt;b&gt;Cheap diesel")
	assert.Contains(t, response.GetText(), "Posted in Night Shift")
}

func TestDismissReport_KeepsThePostAndOtherReports(t *testing.T) {
	t.Parallel()
	reported := createReportedPost(t, "Cheap diesel")

	reported.browser.Submit(t, reported.reportPath+"/dismiss", nil).RequireOK(t)

	reported.reporter.Get(t, reported.postPath).RequireOK(t)
	assert.Equal(t, 1, reported.server.CountRows(t, "reports", "status = 'open'"))
}

func TestRemoveContent_ResolvesEveryReportOfThePost(t *testing.T) {
	t.Parallel()
	reported := createReportedPost(t, "Cheap diesel")

	reported.browser.Submit(t, reported.reportPath+"/remove", nil).RequireOK(t)

	assert.Equal(t, "not_found", reported.reporter.Get(t, reported.postPath).ErrorCode())
	assert.Equal(t, 2, strings.Count(reported.browser.Open(t, "/admin/reports?filter=resolved").GetText(), "Content removed"))
}

func TestRemoveContent_RefusesAResolvedReport(t *testing.T) {
	t.Parallel()
	reported := createReportedPost(t, "Cheap diesel")
	reported.browser.Submit(t, reported.reportPath+"/dismiss", nil)

	response := reported.browser.Submit(t, reported.reportPath+"/remove", nil)

	assert.Contains(t, response.GetText(), "already resolved")
	reported.reporter.Get(t, reported.postPath).RequireOK(t)
}

func TestSuspendReportedUser_SignsOutAndRemovesThePost(t *testing.T) {
	t.Parallel()
	reported := createReportedPost(t, "Cheap diesel")

	reported.browser.Submit(t, reported.reportPath+"/suspend", fields{"reason": "Spam", "shouldRemove": "true"}).RequireOK(t)

	assert.Equal(t, http.StatusUnauthorized, reported.author.Get(t, "/me").Status)
	assert.Equal(t, 1, reported.server.CountRows(t, "users", "suspension_reason = 'Spam'"))
	assert.Zero(t, reported.server.CountRows(t, "group_posts", "author_id = ?", reported.author.ID))
}

func TestGeneralReport_CanBeReadAndDismissed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	reportID, browser := model.NewID(), server.OpenConsole(t)
	body := apitest.Object{"id": reportID, "targetType": "other", "reason": "scam", "details": "Someone asked for a fee"}
	server.CreateDriver(t).Post(t, "/reports", body).RequireOK(t)

	assert.Contains(t, browser.Open(t, "/admin/reports/"+reportID.String()).GetText(), "Someone asked for a fee")
	assert.Contains(t, browser.Submit(t, "/admin/reports/"+reportID.String()+"/dismiss", nil).GetText(), "All caught up")
}

func TestReplyToTicket_ReachesTheUserOnceWithoutTheAdminsName(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	driver, browser := server.CreateDriver(t), server.OpenConsole(t)
	ticketID := driver.CreateTicket(t, "It froze").ID.String()
	form := fields{"id": model.NewID().String(), "body": "Fixed in the next update"}

	browser.Submit(t, "/admin/tickets/"+ticketID+"/reply", form).RequireOK(t)
	browser.Submit(t, "/admin/tickets/"+ticketID+"/reply", form).RequireOK(t)

	response := driver.Get(t, "/support/tickets/"+ticketID)
	messages := apitest.Decode[support.TicketDetail](t, response).Messages
	require.Len(t, messages, 2)
	assert.True(t, messages[1].IsFromSupport)
	assert.NotContains(t, string(response.Body), "Morgan")
	assert.Equal(t, 1, server.CountRows(t, "notifications", "user_id = ? AND body = ?", driver.ID, form["body"]))
}

func TestReplyToTicket_KeepsATooLongReplyInTheForm(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ticketID, body := server.CreateDriver(t).CreateTicket(t, "It froze").ID.String(), strings.Repeat("a", 2001)

	response := server.OpenConsole(t).Submit(t, "/admin/tickets/"+ticketID+"/reply", fields{"body": body})

	assert.Contains(t, response.GetText(), "This is too long")
	assert.Contains(t, response.GetText(), body)
}

func TestTicket_MovesBetweenLists(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	path := "/admin/tickets/" + server.CreateDriver(t).CreateTicket(t, "It froze").ID.String()
	browser := server.OpenConsole(t)

	for _, step := range []struct {
		action, expectedFilter string
		form                   fields
	}{
		{"close", "closed", nil},
		{"reopen", "", nil},
		{"reply", "answered", fields{"body": "Looking"}},
		{"reply", "closed", fields{"body": "Fixed", "shouldClose": "true"}},
	} {
		browser.Submit(t, path+"/"+step.action, step.form).RequireOK(t)

		assert.Contains(t, browser.Open(t, "/admin/tickets?filter="+step.expectedFilter).GetText(), "It froze", step)
	}
}
