package apitest

import (
	"bytes"
	"image"
	"image/png"
	"net/url"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"highbeam/server/internal/game"
	"highbeam/server/internal/match"
	"highbeam/server/internal/model"
)

// EncodeCover returns a small PNG image.
func EncodeCover(t testing.TB) []byte {
	t.Helper()
	var content bytes.Buffer
	require.NoError(t, png.Encode(&content, image.NewGray(image.Rect(0, 0, 16, 8))))
	return content.Bytes()
}

// BuildListing returns a valid listing of a timed game for 2 to 4 players, with a stored cover.
func (s *Server) BuildListing(t testing.TB) game.Listing {
	t.Helper()
	coverID, err := s.Games.StoreCover(t.Context(), bytes.NewReader(EncodeCover(t)))
	require.NoError(t, err)
	return game.Listing{
		Title: "Lorry Rally", URL: "https://games.example.com/rally", Description: "A race.", CoverID: coverID,
		Category: "racing", ScoreType: model.ScoreTime, MinPlayers: 2, MaxPlayers: 4, DurationMinutes: 2,
	}
}

// SubmitGame submits listing for the developer studio@example.com.
func (s *Server) SubmitGame(t testing.TB, listing game.Listing) model.Game {
	t.Helper()
	developer, err := game.EnsureDeveloper(s.DB, "studio@example.com")
	require.NoError(t, err)
	submitted, err := s.Games.SaveListing(t.Context(), developer.ID, model.NewID(), listing)
	require.NoError(t, err)
	return submitted
}

// CreateGame returns an approved game with the listing of BuildListing, after changes.
func (s *Server) CreateGame(t testing.TB, changes ...func(*game.Listing)) model.Game {
	t.Helper()
	listing := s.BuildListing(t)
	for _, change := range changes {
		change(&listing)
	}
	submitted := s.SubmitGame(t, listing)
	require.NoError(t, game.ApproveGame(s.DB, submitted.ID, submitted.Version))
	return submitted
}

// CreateMatch opens a match of gameID without joining it.
func (c *Client) CreateMatch(t testing.TB, gameID uuid.UUID) match.MatchReference {
	t.Helper()
	return Decode[match.MatchReference](t, c.Post(t, "/games/"+gameID.String()+"/matches", Object{}))
}

// JoinMatch joins on a new socket, and returns that socket.
func (c *Client) JoinMatch(t testing.TB, reference match.MatchReference) *Socket {
	t.Helper()
	socket := c.ConnectSocket(t)
	DecodeFrame[match.MatchDetail](t, socket.Request(t, "match:join", reference))
	return socket
}

// GetMatch returns the match as the client sees it.
func (c *Client) GetMatch(t testing.TB, reference match.MatchReference) match.MatchDetail {
	t.Helper()
	return Decode[match.MatchDetail](t, c.Get(t, "/matches/"+reference.MatchID.String()))
}

// CreateMatchToken launches the game of a running match, and returns the token in its URL.
func (c *Client) CreateMatchToken(t testing.TB, reference match.MatchReference, isNameShared bool) string {
	t.Helper()
	response := c.Post(t, "/matches/"+reference.MatchID.String()+"/launch", Object{"isNameShared": isNameShared})
	_, fragment, _ := strings.Cut(Decode[match.GameLaunch](t, response).LaunchURL, "#")
	parameters, err := url.ParseQuery(fragment)
	require.NoError(t, err)
	return parameters.Get("token")
}

// GetSocketURL returns the WebSocket URL of path on this node.
func (s *Server) GetSocketURL(path string) string {
	return "ws" + strings.TrimPrefix(s.URL, "http") + path
}
