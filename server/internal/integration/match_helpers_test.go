package integration

import (
	"testing"

	"highbeam/server/internal/apitest"
	"highbeam/server/internal/game"
	"highbeam/server/internal/match"
	"highbeam/server/internal/model"
)

// matchFixture is a match that amara and tomasz have joined, so its countdown is running.
type matchFixture struct {
	*apitest.Server
	game                      model.Game
	match                     match.MatchReference
	amara, tomasz             *apitest.Client
	amaraSocket, tomaszSocket *apitest.Socket
}

func createCountdown(t *testing.T, changes ...func(*game.Listing)) matchFixture {
	t.Helper()
	t.Parallel()
	f := matchFixture{Server: apitest.NewServer(t)}
	f.game = f.CreateGame(t, changes...)
	f.amara = f.CreateDriver(t, apitest.UserOptions{Name: "Amara Okafor"})
	f.tomasz = f.CreateDriver(t, apitest.UserOptions{Name: "Tomasz Kowal"})
	f.match = f.amara.CreateMatch(t, f.game.ID)
	f.amaraSocket, f.tomaszSocket = f.amara.JoinMatch(t, f.match), f.tomasz.JoinMatch(t, f.match)
	return f
}

func createRunningMatch(t *testing.T, changes ...func(*game.Listing)) matchFixture {
	t.Helper()
	f := createCountdown(t, changes...)
	f.Clock.Advance(match.StartDelay)
	return f
}

// startMatch runs another match of gameID between the same drivers.
func (f matchFixture) startMatch(t *testing.T, played model.Game) matchFixture {
	t.Helper()
	f.game, f.match = played, f.amara.CreateMatch(t, played.ID)
	f.amaraSocket, f.tomaszSocket = f.amara.JoinMatch(t, f.match), f.tomasz.JoinMatch(t, f.match)
	f.Clock.Advance(match.StartDelay)
	return f
}

func (f matchFixture) getMatchPath(suffix string) string {
	return "/matches/" + f.match.MatchID.String() + suffix
}

func (f matchFixture) getLobby(t *testing.T, viewer *apitest.Client) game.GameLobby {
	t.Helper()
	return apitest.Decode[game.GameLobby](t, viewer.Get(t, "/games/"+f.game.ID.String()+"/lobby"))
}

// openGame does what the app and the SDK do at the start.
func (f matchFixture) openGame(t *testing.T, driver *apitest.Client, isNameShared bool) (*apitest.Socket, match.GameSession) {
	t.Helper()
	socket := apitest.ConnectSocket(t, driver.Server.GetSocketURL(match.GameSocketPath), driver.CreateMatchToken(t, f.match, isNameShared))
	return socket, apitest.DecodeFrame[match.GameSession](t, socket.Request(t, "game:join", f.match))
}

func (f matchFixture) reportScore(t *testing.T, driver *apitest.Client, score int) *apitest.Socket {
	t.Helper()
	socket, _ := f.openGame(t, driver, false)
	apitest.DecodeFrame[struct{}](t, socket.Request(t, "game:result", apitest.Object{"score": score}))
	return socket
}

func awaitMatchUpdate(t *testing.T, socket *apitest.Socket, isExpected func(match.MatchDetail) bool) match.MatchDetail {
	t.Helper()
	for {
		if detail := apitest.DecodeFrame[match.MatchDetail](t, socket.AwaitEvent(t, "match:update")); isExpected(detail) {
			return detail
		}
	}
}
