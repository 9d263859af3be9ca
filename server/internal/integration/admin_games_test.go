package integration

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"highbeam/server/internal/apitest"
)

func TestApproveGame_ListsItAndRecordsTheAction(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	path := "/admin/games/" + server.SubmitGame(t, server.BuildListing(t)).ID.String()
	browser := server.OpenConsole(t)
	assert.Contains(t, browser.Open(t, "/admin/games").GetText(), path)

	response := browser.Submit(t, path+"/approve", map[string]string{"version": "1"})

	assert.Contains(t, response.GetText(), "Approved Lorry Rally.")
	assert.Equal(t, 1, server.CountRows(t, "games", "status = 'approved'"))
	assert.Equal(t, 1, server.CountRows(t, "audit_entries", "action = 'game.approved'"))
}

func TestApproveGame_RefusesListingEditedMeanwhile(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	listing := server.BuildListing(t)
	submitted := server.SubmitGame(t, listing)
	listing.URL = "https://other.example.com/"
	_, err := server.Games.SaveListing(t.Context(), submitted.DeveloperID, submitted.ID, listing)
	require.NoError(t, err)

	response := server.OpenConsole(t).Submit(t, "/admin/games/"+submitted.ID.String()+"/approve", map[string]string{"version": "1"})

	assert.Contains(t, response.GetText(), "Your decision wasn't saved")
	assert.Zero(t, server.CountRows(t, "games", "status = 'approved'"))
}

func TestRemoveGame_NeedsReason(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	path := "/admin/games/" + server.CreateGame(t).ID.String() + "/remove"
	browser := server.OpenConsole(t)

	assert.Equal(t, http.StatusUnprocessableEntity, browser.Submit(t, path, map[string]string{"reason": " "}).Status)
	browser.Submit(t, path, map[string]string{"reason": "It shows adverts."}).RequireOK(t)

	assert.Equal(t, 1, server.CountRows(t, "games", "status = 'removed' AND removal_reason = 'It shows adverts.'"))
}

func TestReportGame_KeepsSnapshot(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.CreateDriver(t).CreateReport(t, "game", server.CreateGame(t).ID)

	assert.Contains(t, server.OpenConsole(t).Open(t, "/admin/reports").GetText(), "Lorry Rally")
}
