package integration

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"highbeam/server/dev/rtcclient"
	"highbeam/server/internal/apitest"
	"highbeam/server/internal/call"
	"highbeam/server/internal/database"
	"highbeam/server/internal/sfu"
)

type mediaCaller struct {
	caller
	media *rtcclient.Client
}

func joinWithMedia(t *testing.T, node *apitest.Server) mediaCaller {
	joining := connectCaller(t, node.CreateDriver(t))
	grant := *joining.join(t, leedsRoomID).Media
	return mediaCaller{joining, joining.ConnectMedia(t, grant, sfu.MediaPreferences{IsCameraOn: true, TileCount: 5})}
}

// createMediaCall returns two drivers who receive each other's video. The second one's socket is on another node.
func createMediaCall(t *testing.T) (local, remote mediaCaller) {
	server := apitest.NewServer(t)
	local, remote = joinWithMedia(t, server), joinWithMedia(t, server.AddNode(t))
	waitUntil(t, "video in both directions", func() bool {
		return local.media.GetStats("video-0").PacketCount > 0 && remote.media.GetStats("video-0").PacketCount > 0
	})
	local.awaitState(t, hasParticipantCount(2))
	return local, remote
}

func TestCall_SeparatesAPairThatIsBlockedDuringIt(t *testing.T) {
	t.Parallel()
	local, remote := createMediaCall(t)

	remote.Put(t, "/blocks/"+local.ID.String(), nil).RequireOK(t)

	for _, participant := range []mediaCaller{local, remote} {
		state := participant.awaitState(t, func(state call.CallState) bool { return len(state.Participants) == 1 })
		assert.Equal(t, 2, state.ParticipantCount)
		waitUntil(t, "an empty layout", func() bool { return len(participant.media.GetLayout().Tiles) == 0 })
		assert.True(t, participant.media.IsConnected())
	}
}

func TestCall_DisconnectsADriverWhoSignsOut(t *testing.T) {
	t.Parallel()
	local, remote := createMediaCall(t)

	remote.Post(t, "/auth/signout", nil).RequireOK(t)

	local.awaitState(t, hasParticipantCount(1))
	waitUntil(t, "the disconnect", func() bool { return !remote.media.IsConnected() })
}

func TestCall_DisconnectsADriverWhoIsSuspended(t *testing.T) {
	t.Parallel()
	local, remote := createMediaCall(t)

	require.NoError(t, database.RunTransaction(t.Context(), local.Server.DB, func(tx *gorm.DB) error {
		return local.Server.Suspensions.SuspendUser(tx, remote.ID, "Abuse in a call")
	}))

	local.awaitState(t, hasParticipantCount(1))
	waitUntil(t, "the disconnect", func() bool { return !remote.media.IsConnected() })
}

func TestCall_MovesToAnotherNodeWhenItsRelayStops(t *testing.T) {
	t.Parallel()
	local, remote := createMediaCall(t)

	require.NoError(t, local.Server.MediaRoom.Close())

	grant := *remote.join(t, leedsRoomID).Media
	assert.Equal(t, remote.Server.URL, grant.NodeURL)
	assert.True(t, remote.ConnectMedia(t, grant, sfu.MediaPreferences{}).IsConnected())
}

func TestNegotiateMedia_AnswersAMalformedSDPWithAFieldError(t *testing.T) {
	t.Parallel()
	driver := connectCallers(t, apitest.NewServer(t), 1)[0]

	response := driver.Post(t, "/sfu/offers", sfu.MediaOffer{Token: driver.join(t, leedsRoomID).Media.Token, SDP: "v=0\r\nm=audio"})

	assert.Equal(t, map[string]string{"sdp": "invalid_sdp"}, response.FieldErrors())
}
