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

func TestJoinMatch_SchedulesStartAtMinPlayers(t *testing.T) {
	f := createCountdown(t)

	started := apitest.DecodeFrame[match.MatchDetail](t, f.amaraSocket.AwaitEvent(t, "match:start"))

	assert.Len(t, started.Players, 2)
	assert.Equal(t, 15*time.Second, started.StartsAt.Sub(started.ServerTime))
}

func TestJoinMatch_WaitsBelowMinPlayers(t *testing.T) {
	f := createCountdown(t, func(listing *game.Listing) { listing.MinPlayers = 3 })

	f.amaraSocket.AssertNoEvent(t, "match:start")
	assert.Nil(t, f.amara.GetMatch(t, f.match).StartsAt)
}

func TestJoinMatch_KeepsStartTimeForLaterJoin(t *testing.T) {
	f := createCountdown(t)
	startsAt := f.amara.GetMatch(t, f.match).StartsAt

	f.CreateDriver(t).JoinMatch(t, f.match)

	detail := f.amara.GetMatch(t, f.match)
	assert.Len(t, detail.Players, 3)
	assert.Equal(t, startsAt, detail.StartsAt)
}

func TestJoinMatch_NeverExceedsMaxPlayersAcrossNodes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	nodes := []*apitest.Server{server, server.AddNode(t)}
	host := server.CreateDriver(t)
	reference := host.CreateMatch(t, server.CreateGame(t).ID)
	sockets := make([]*apitest.Socket, 20)
	for index := range sockets {
		sockets[index] = server.CreateDriver(t).OnNode(nodes[index%2]).ConnectSocket(t)
	}

	codes := apitest.RunConcurrently(20, func(index int) string { return sockets[index].Request(t, "match:join", reference).ErrorCode() })

	countsByCode := map[string]int{}
	for _, code := range codes {
		countsByCode[code]++
	}
	assert.Equal(t, map[string]int{"": 4, "match_full": 16}, countsByCode)
	assert.Len(t, host.GetMatch(t, reference).Players, 4)
}

func TestJoinMatch_AdmitsOnlyItsPlayersAfterStart(t *testing.T) {
	f := createRunningMatch(t)

	assert.Equal(t, "match_started", f.CreateDriver(t).ConnectSocket(t).Request(t, "match:join", f.match).ErrorCode())
	assert.Empty(t, f.amara.ConnectSocket(t).Request(t, "match:join", f.match).ErrorCode())
}

func TestGames_RefuseEmployer(t *testing.T) {
	f := createCountdown(t)
	employer := f.CreateEmployer(t)

	assert.Equal(t, "forbidden", employer.ConnectSocket(t).Request(t, "match:join", f.match).ErrorCode())
	assert.Equal(t, "forbidden", employer.Get(t, "/games").ErrorCode())
	assert.Equal(t, "forbidden", employer.Get(t, f.getMatchPath("")).ErrorCode())
}

func TestMatch_IsHiddenFromDriverBlockedByAnyPlayer(t *testing.T) {
	f := createCountdown(t)
	blocked := f.CreateDriver(t)
	f.CreateBlock(t, f.tomasz, blocked)

	assert.Empty(t, f.getLobby(t, blocked).OpenMatches)
	assert.Equal(t, "not_found", blocked.Get(t, f.getMatchPath("")).ErrorCode())
	assert.Equal(t, "not_found", blocked.ConnectSocket(t).Request(t, "match:join", f.match).ErrorCode())
}

func TestSocketClose_FreesSlotAndCancelsCountdown(t *testing.T) {
	f := createCountdown(t)

	f.tomaszSocket.Close()

	detail := awaitMatchUpdate(t, f.amaraSocket, func(detail match.MatchDetail) bool { return detail.Version > 2 })
	assert.Len(t, detail.Players, 1)
	assert.Nil(t, detail.StartsAt)
}

func TestSocketClose_KeepsPlayerWhoRejoinedOnNewSocket(t *testing.T) {
	f := createCountdown(t)
	f.tomasz.JoinMatch(t, f.match)
	// One socket's close callbacks run together, so the sentinel match shows when they have run.
	sentinel := f.amara.CreateMatch(t, f.game.ID)
	f.amara.JoinMatch(t, sentinel)
	f.tomaszSocket.Request(t, "match:join", sentinel)

	f.tomaszSocket.Close()

	awaitMatchUpdate(t, f.amaraSocket, func(detail match.MatchDetail) bool { return detail.ID == sentinel.MatchID && detail.Version > 2 })
	assert.Len(t, f.amara.GetMatch(t, f.match).Players, 2)
}

func TestLobby_ListsMatchUntilItStarts(t *testing.T) {
	f := createCountdown(t)
	f.amara.CreateMatch(t, f.game.ID)

	openMatches := f.getLobby(t, f.tomasz).OpenMatches
	require.Len(t, openMatches, 1)
	assert.Equal(t, "Amara Okafor", openMatches[0].Host.DisplayName)
	assert.Equal(t, 2, openMatches[0].PlayerCount)

	f.Clock.Advance(match.StartDelay)
	assert.Empty(t, f.getLobby(t, f.tomasz).OpenMatches)
}

func TestLobby_AnnouncesChangeToSubscriber(t *testing.T) {
	f := createCountdown(t)
	watcher := f.CreateDriver(t).ConnectSocket(t)
	watcher.Request(t, "lobby:subscribe", match.LobbyReference{GameID: f.game.ID})

	f.tomaszSocket.Request(t, "match:leave", f.match)

	assert.Equal(t, f.game.ID, apitest.DecodeFrame[match.LobbyReference](t, watcher.AwaitEvent(t, "lobby:update")).GameID)
}

func TestInviteDriver_NotifiesConnectedDriverOnce(t *testing.T) {
	f := createCountdown(t)
	friend := f.CreateDriver(t)
	f.CreateConnection(t, f.amara, friend)

	for range 2 {
		f.amara.Post(t, f.getMatchPath("/invitations"), apitest.Object{"driverId": friend.ID}).RequireOK(t)
	}

	assert.Equal(t, 1, f.CountRows(t, "notifications", "user_id = ? AND link_path = ?", friend.ID, f.getMatchPath("")))
}

func TestInviteDriver_RefusesStrangerAndEmployer(t *testing.T) {
	f := createCountdown(t)
	employer := f.CreateEmployer(t)
	f.CreateConnection(t, f.amara, employer)

	for _, invitee := range []*apitest.Client{f.CreateDriver(t), employer} {
		assert.Equal(t, "not_found", f.amara.Post(t, f.getMatchPath("/invitations"), apitest.Object{"driverId": invitee.ID}).ErrorCode())
	}
}

func TestCleanUp_FinishesThenDeletesAbandonedMatch(t *testing.T) {
	f := createRunningMatch(t)

	f.Clock.Advance(6 * time.Minute)
	require.NoError(t, f.Matches.CleanUp(t.Context()))
	awaitMatchUpdate(t, f.amaraSocket, func(detail match.MatchDetail) bool { return detail.Status == model.MatchFinished })

	f.Clock.Advance(8 * 24 * time.Hour)
	require.NoError(t, f.Matches.CleanUp(t.Context()))
	assert.Zero(t, f.CountRows(t, "matches", "true"))
}
