package contract

import (
	"net/http"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"highbeam/server/internal/auth"
	"highbeam/server/internal/game"
	"highbeam/server/internal/match"
	"highbeam/server/internal/model"
)

var gameCases = caseTable{
	"listGames":    {expected: anyDriver},
	"getGameLobby": {expected: anyDriver},
	"createMatch":  {anyDriver, sendBody(object{})},
	"getMatch":     {expected: anyDriver},
	"inviteToMatch": {onlyDriver, func(f *fixture) request {
		return request{body: object{"driverId": f.getPeer().ID}}
	}},
	"launchGame": {onlyPlayer, func(f *fixture) request {
		return request{parameters: object{"matchId": f.getStartedMatchID()}, body: object{"isNameShared": true}}
	}},
	"createRematch": {onlyPlayer, func(f *fixture) request {
		return request{parameters: object{"matchId": f.getStartedMatchID()}}
	}},
}

var onlyPlayer = anyDriver.override(http.StatusNotFound, otherDriver)

func (f *fixture) getGameID() uuid.UUID {
	return memoize(f, "game", func() uuid.UUID {
		// A developer can list only a few games, and a server has many fixtures.
		developer, err := game.EnsureDeveloper(f.server.DB, auth.Destination(buildUniqueEmail()))
		require.NoError(f.t, err)
		submitted, err := f.server.Games.SaveListing(f.t.Context(), developer.ID, model.NewID(), f.server.BuildListing(f.t))
		require.NoError(f.t, err)
		require.NoError(f.t, game.ApproveGame(f.server.DB, submitted.ID, submitted.Version))
		return submitted.ID
	})
}

// getMatchID returns a match in which the driver waits alone.
func (f *fixture) getMatchID() uuid.UUID {
	return memoize(f, "match", func() uuid.UUID {
		reference := f.getDriver().CreateMatch(f.t, f.getGameID())
		f.getDriver().JoinMatch(f.t, reference)
		return reference.MatchID
	})
}

func (f *fixture) getStartedMatchID() uuid.UUID {
	return memoize(f, "startedMatch", func() uuid.UUID {
		f.getPeer().JoinMatch(f.t, match.MatchReference{MatchID: f.getMatchID()})
		skipCountdown := f.server.DB.Model(&model.Match{ID: f.getMatchID()}).Update("starts_at", f.server.Clock.Now())
		require.NoError(f.t, skipCountdown.Error)
		return f.getMatchID()
	})
}
