package integration

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"highbeam/server/internal/apitest"
	"highbeam/server/internal/database"
	"highbeam/server/internal/match"
)

func TestJoinGame_SharesNameOnlyWithConsent(t *testing.T) {
	f := createRunningMatch(t)
	f.openGame(t, f.amara, true)

	_, session := f.openGame(t, f.tomasz, false)

	assert.Equal(t, []string{"Amara Okafor", "Driver 2"}, []string{session.State.Players[0].Name, session.State.Players[1].Name})
}

func TestJoinGame_MarksPlayerAsLoaded(t *testing.T) {
	f := createRunningMatch(t)

	f.openGame(t, f.amara, false)

	players := f.amara.GetMatch(t, f.match).Players
	assert.Equal(t, []bool{true, false}, []bool{players[0].HasLoaded, players[1].HasLoaded})
}

func TestPlayerID_IsStableOnlyWithinOneGame(t *testing.T) {
	f := createRunningMatch(t)

	_, first := f.openGame(t, f.amara, false)
	_, sameGame := f.startMatch(t, f.game).openGame(t, f.amara, false)
	_, otherGame := f.startMatch(t, f.CreateGame(t)).openGame(t, f.amara, false)

	assert.Equal(t, first.PlayerID, sameGame.PlayerID)
	assert.NotEqual(t, first.PlayerID, otherGame.PlayerID)
}

func TestSendMessage_ReachesOnlyOtherPlayersAcrossNodes(t *testing.T) {
	f := createRunningMatch(t)
	sender, session := f.openGame(t, f.amara, false)
	receiver, _ := f.openGame(t, f.tomasz.OnNode(f.AddNode(t)), false)
	data := " [\"e\u0301\"] "

	sender.Send(t, "game:send", apitest.Object{"data": data})

	received := apitest.DecodeFrame[match.GameMessage](t, receiver.AwaitEvent(t, "game:message"))
	assert.Equal(t, match.GameMessage{SenderID: session.PlayerID, Data: data}, received)
	sender.AssertNoEvent(t, "game:message")
}

func TestSendMessage_ChecksSizeAndSyntax(t *testing.T) {
	f := createRunningMatch(t)
	socket, _ := f.openGame(t, f.amara, false)

	for data, expectedCode := range map[string]string{
		`"` + strings.Repeat("x", 1022) + `"`: "",
		`"` + strings.Repeat("é", 512) + `"`:  "message_too_large",
		`{"unclosed":`:                        "validation_failed",
	} {
		assert.Equal(t, expectedCode, socket.Request(t, "game:send", apitest.Object{"data": data}).ErrorCode())
	}
}

func TestSendMessage_RefusesFlood(t *testing.T) {
	f := createRunningMatch(t)
	socket, _ := f.openGame(t, f.amara, false)

	for range 2*match.BuildGameSocketLimits().FrameBurst - 10 {
		socket.Send(t, "game:send", apitest.Object{"data": "1"})
	}

	assert.Equal(t, "rate_limited", socket.AwaitEvent(t, "error").ErrorCode())
}

func TestSendMessage_RefusesPlayerWhoLeft(t *testing.T) {
	f := createRunningMatch(t)
	socket, _ := f.openGame(t, f.amara, false)

	apitest.DecodeFrame[struct{}](t, f.amaraSocket.Request(t, "match:leave", f.match))

	assert.Equal(t, "not_joined", socket.Request(t, "game:send", apitest.Object{"data": "1"}).ErrorCode())
}

func TestSendMessage_RefusesPlayerWhoLeftAndJoinedAgain(t *testing.T) {
	f := createRunningMatch(t)
	socket, _ := f.openGame(t, f.amara, false)
	apitest.DecodeFrame[struct{}](t, socket.Request(t, "game:exit", apitest.Object{}))

	apitest.DecodeFrame[match.GameSession](t, socket.Request(t, "game:join", f.match))

	assert.Equal(t, "not_joined", socket.Request(t, "game:send", apitest.Object{"data": "1"}).ErrorCode())
}

func TestRemoveGame_EndsItsMatchAndRelay(t *testing.T) {
	f := createRunningMatch(t)
	socket, _ := f.openGame(t, f.amara, false)

	err := database.RunTransaction(t.Context(), f.DB, func(tx *gorm.DB) error { return f.Games.RemoveGame(tx, f.game.ID, "Broken") })

	require.NoError(t, err)
	awaitMatchUpdate(t, f.tomaszSocket, func(detail match.MatchDetail) bool { return detail.IsCancelled })
	assert.Equal(t, "not_joined", socket.Request(t, "game:send", apitest.Object{"data": "1"}).ErrorCode())
	assert.Equal(t, "not_found", f.amara.Post(t, f.getMatchPath("/rematch"), nil).ErrorCode())
}
