package integration

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"highbeam/server/internal/apitest"
	"highbeam/server/internal/depotdash"
	"highbeam/server/internal/game"
	"highbeam/server/internal/model"
)

func listHubGames(t *testing.T, server *apitest.Server) []game.GameSummary {
	t.Helper()
	return apitest.Decode[game.GamePage](t, server.CreateDriver(t).Get(t, "/games")).Items
}

func TestHub_HasOnlyApprovedGames(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	approved, submitted := server.CreateGame(t), server.SubmitGame(t, server.BuildListing(t))

	games := listHubGames(t, server)

	require.Len(t, games, 1)
	assert.Equal(t, approved.ID, games[0].ID)
	server.Anonymous().Get(t, games[0].CoverURL).RequireOK(t)
	assert.Equal(t, "not_found", server.CreateDriver(t).Post(t, "/games/"+submitted.ID.String()+"/matches", apitest.Object{}).ErrorCode())
}

func TestSaveListing_KeepsApprovalForSameURL(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	approved, listing := server.CreateGame(t), server.BuildListing(t)
	listing.Title, listing.URL = "Lorry  Rally 2 ", "Games.Example.com/rally"

	_, err := server.Games.SaveListing(t.Context(), approved.DeveloperID, approved.ID, listing)

	require.NoError(t, err)
	assert.Equal(t, "Lorry Rally 2", listHubGames(t, server)[0].Title)
}

func TestSaveListing_SendsChangedURLToReviewAndEndsMatches(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	approved, listing, driver := server.CreateGame(t), server.BuildListing(t), server.CreateDriver(t)
	reference := driver.CreateMatch(t, approved.ID)
	listing.URL += "-2"

	saved, err := server.Games.SaveListing(t.Context(), approved.DeveloperID, approved.ID, listing)

	require.NoError(t, err)
	assert.Equal(t, model.GameSubmitted, saved.Status)
	assert.True(t, driver.GetMatch(t, reference).IsCancelled)
}

func TestSaveListing_LimitsGamesPerDeveloper(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	listing := server.BuildListing(t)
	var last model.Game
	for range game.MaxGamesPerDeveloper {
		last = server.SubmitGame(t, listing)
	}

	_, err := server.Games.SaveListing(t.Context(), last.DeveloperID, model.NewID(), listing)

	assert.ErrorIs(t, err, game.ErrTooManyGames)
}

func TestPublishDepotDash_MovesTheOneListing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for _, gameURL := range []string{"https://old.example.com/", "https://new.example.com/", "https://new.example.com/"} {
		require.NoError(t, depotdash.Publish(t.Context(), server.DB, server.Games, "ops@example.com", gameURL))
	}

	assert.Len(t, listHubGames(t, server), 1)
	assert.Equal(t, 1, server.CountRows(t, "games", "url = 'https://new.example.com/'"))
}
