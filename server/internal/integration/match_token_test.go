package integration

import (
	"encoding/base64"
	"net/http"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/danielgtaylor/huma/v2"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"highbeam/server/internal/apitest"
	"highbeam/server/internal/match"
)

func TestLaunchGame_PutsOnlyTheMatchTokenInTheFragment(t *testing.T) {
	f := createRunningMatch(t)

	response := f.amara.Post(t, f.getMatchPath("/launch"), apitest.Object{"isNameShared": false})

	launch := apitest.Decode[match.GameLaunch](t, response)
	assert.Equal(t, "https://games.example.com", launch.Origin)
	assert.True(t, strings.HasPrefix(launch.LaunchURL, "https://games.example.com/rally#"), launch.LaunchURL)
	assert.NotContains(t, launch.LaunchURL, f.amara.Token)
}

func TestLaunchGame_NeedsPlayerOfRunningMatch(t *testing.T) {
	f := createCountdown(t)
	body := apitest.Object{"isNameShared": false}

	assert.Equal(t, "match_not_started", f.amara.Post(t, f.getMatchPath("/launch"), body).ErrorCode())
	f.Clock.Advance(match.StartDelay)
	assert.Equal(t, "not_found", f.CreateDriver(t).Post(t, f.getMatchPath("/launch"), body).ErrorCode())
}

func TestMatchToken_HoldsNoAccountID(t *testing.T) {
	f := createRunningMatch(t)

	claims, err := base64.RawURLEncoding.DecodeString(strings.Split(f.amara.CreateMatchToken(t, f.match, true), ".")[1])

	require.NoError(t, err)
	assert.NotContains(t, string(claims), f.amara.ID.String())
	assert.NotContains(t, string(claims), f.amara.AuthID.String())
}

func TestMatchToken_IsRefusedByEveryAuthenticatedOperation(t *testing.T) {
	f := createRunningMatch(t)
	page := f.Anonymous()
	page.Token = f.amara.CreateMatchToken(t, f.match, false)
	operationCount := 0

	for path, item := range f.API.GetOpenAPI().Paths {
		for _, operation := range []*huma.Operation{item.Get, item.Post, item.Put, item.Patch, item.Delete} {
			if operation == nil || len(operation.Security) == 0 || strings.HasSuffix(path, "/ws") {
				continue
			}
			operationCount++
			response := page.SendJSON(t, operation.Method, regexp.MustCompile(`\{\w+\}`).ReplaceAllString(path, f.match.MatchID.String()), nil)
			assert.Equal(t, http.StatusUnauthorized, response.Status, operation.OperationID)
		}
	}

	assert.Greater(t, operationCount, 50)
	assert.Equal(t, closeCodeUnauthenticated, apitest.DialSocket(t, f.GetSocketURL("/ws"), page.Token).AwaitClose(t))
}

func TestMatchToken_IsRefusedByAnotherMatch(t *testing.T) {
	f := createRunningMatch(t)
	socket, _ := f.openGame(t, f.amara, false)
	other := f.startMatch(t, f.game)
	otherSocket, _ := other.openGame(t, f.tomasz, false)

	assert.Equal(t, "wrong_match", socket.Request(t, "game:join", other.match).ErrorCode())
	socket.Request(t, "game:send", apitest.Object{"data": "1"})
	otherSocket.AssertNoEvent(t, "game:message")
}

func TestMatchToken_ExpiresWithTheMatch(t *testing.T) {
	f := createRunningMatch(t)
	token := f.amara.CreateMatchToken(t, f.match, false)

	f.Clock.Advance(6 * time.Minute)

	assert.Equal(t, closeCodeUnauthenticated, apitest.DialSocket(t, f.GetSocketURL(match.GameSocketPath), token).AwaitClose(t))
}

func TestMatchToken_IsRevokedBySignOut(t *testing.T) {
	f := createRunningMatch(t)
	token := f.amara.CreateMatchToken(t, f.match, false)
	socket := apitest.ConnectSocket(t, f.GetSocketURL(match.GameSocketPath), token)

	f.amara.Post(t, "/auth/signout", nil).RequireOK(t)

	assert.Equal(t, closeCodeUnauthenticated, socket.AwaitClose(t))
	assert.Equal(t, closeCodeUnauthenticated, apitest.DialSocket(t, f.GetSocketURL(match.GameSocketPath), token).AwaitClose(t))
}

func TestGameSocket_RefusesAccountToken(t *testing.T) {
	f := createRunningMatch(t)

	assert.Equal(t, closeCodeUnauthenticated, apitest.DialSocket(t, f.GetSocketURL(match.GameSocketPath), f.amara.Token).AwaitClose(t))
}
