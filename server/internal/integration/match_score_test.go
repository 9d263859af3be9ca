package integration

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"highbeam/server/internal/apitest"
	"highbeam/server/internal/game"
	"highbeam/server/internal/match"
	"highbeam/server/internal/model"
)

func TestReportScore_RanksByScoreType(t *testing.T) {
	for scoreType, expectedRanks := range map[model.ScoreType][]int{model.ScoreTime: {2, 1}, model.ScorePoints: {1, 2}} {
		t.Run(string(scoreType), func(t *testing.T) {
			f := createRunningMatch(t, func(listing *game.Listing) { listing.ScoreType = scoreType })

			f.reportScore(t, f.amara, 9000)
			f.reportScore(t, f.tomasz, 8000)

			detail := f.amara.GetMatch(t, f.match)
			assert.Equal(t, model.MatchFinished, detail.Status)
			assert.Equal(t, expectedRanks, []int{detail.Players[0].Rank, detail.Players[1].Rank})
			assert.Equal(t, detail.Players, f.tomasz.GetMatch(t, f.match).Players)
		})
	}
}

func TestReportScore_AcceptsRetryButNoChange(t *testing.T) {
	f := createRunningMatch(t)
	socket := f.reportScore(t, f.amara, 9000)

	assert.Empty(t, socket.Request(t, "game:result", apitest.Object{"score": 9000}).ErrorCode())
	assert.Equal(t, "player_finished", socket.Request(t, "game:result", apitest.Object{"score": 1}).ErrorCode())
}

func TestReportScore_CannotNameAnotherPlayer(t *testing.T) {
	f := createRunningMatch(t)
	socket, session := f.openGame(t, f.amara, false)

	reply := socket.Request(t, "game:result", apitest.Object{"score": 1, "playerId": session.State.Players[1].ID})

	assert.Equal(t, "validation_failed", reply.ErrorCode())
	assert.Zero(t, f.CountRows(t, "match_players", "score IS NOT NULL"))
}

func TestExitGame_ForfeitsAndTellsTheApp(t *testing.T) {
	f := createRunningMatch(t)
	f.reportScore(t, f.amara, 9000)
	socket, _ := f.openGame(t, f.tomasz, false)

	socket.Request(t, "game:exit", apitest.Object{})

	assert.Equal(t, f.match, apitest.DecodeFrame[match.MatchReference](t, f.tomaszSocket.AwaitEvent(t, "match:exit")))
	detail := f.amara.GetMatch(t, f.match)
	assert.Equal(t, model.MatchFinished, detail.Status)
	assert.True(t, detail.Players[1].HasLeft)
}

func TestLeaderboard_KeepsBestScoreOfTheWeek(t *testing.T) {
	f := createCountdown(t)
	f.Clock.Set(match.GetWeekStart(f.Clock.Now()).AddDays(7).GetStart(time.UTC))
	for _, score := range []int{9000, 7000, 8000} {
		f.startMatch(t, f.game).reportScore(t, f.amara, score)
	}
	f.startMatch(t, f.game).reportScore(t, f.tomasz, 7500)

	leaderboard := f.getLobby(t, f.amara).Leaderboard
	require.Len(t, leaderboard, 2)
	assert.Equal(t, f.amara.ID, leaderboard[0].User.ID)
	assert.EqualValues(t, 7000, leaderboard[0].Score)

	f.Clock.Advance(7 * 24 * time.Hour)
	assert.Empty(t, f.getLobby(t, f.amara).Leaderboard)
}

func TestLeaderboard_HidesBlockedDriver(t *testing.T) {
	f := createRunningMatch(t)
	f.reportScore(t, f.amara, 9000)
	f.CreateBlock(t, f.amara, f.tomasz)

	assert.Empty(t, f.getLobby(t, f.tomasz).Leaderboard)
}

func TestCreateRematch_GivesEveryPlayerTheSameMatch(t *testing.T) {
	f := createRunningMatch(t)
	players := []*apitest.Client{f.amara, f.tomasz}

	responses := apitest.RunConcurrently(2, func(index int) *apitest.Response { return players[index].Post(t, f.getMatchPath("/rematch"), nil) })

	rematch := apitest.Decode[match.MatchReference](t, responses[0])
	assert.Equal(t, rematch, apitest.Decode[match.MatchReference](t, responses[1]))
	assert.Equal(t, model.MatchWaiting, f.amara.GetMatch(t, rematch).Status)
	assert.Equal(t, "not_found", f.CreateDriver(t).Post(t, f.getMatchPath("/rematch"), nil).ErrorCode())
}

func TestDeleteUserData_RemovesPlayerAndScores(t *testing.T) {
	f := createRunningMatch(t)
	f.reportScore(t, f.amara, 9000)

	require.NoError(t, match.DeleteUserData(f.DB, f.amara.ID))

	assert.Len(t, f.tomasz.GetMatch(t, f.match).Players, 1)
	assert.Empty(t, f.getLobby(t, f.tomasz).Leaderboard)
}
