package contract

import (
	"errors"
	"net/http"
	"path"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"highbeam/server/dev/rtcclient"
	"highbeam/server/internal/apitest"
	"highbeam/server/internal/call"
	"highbeam/server/internal/model"
	"highbeam/server/internal/sfu"
	"highbeam/server/internal/stream"
)

var liveCases = caseTable{
	"listCallRooms":  {anyDriver, sendParameters(object{"cityId": apitest.Leeds, "radiusKm": 50})},
	"getTrafficRoom": {anyDriver, sendParameters(object{"cityId": apitest.Leeds})},
	"getCallRoom":    {expected: anyDriver},
	"createCallRoom": {anyDriver, sendBody(callRoom)},
	"deleteCallRoom": {expected: onlyDriver},
	"putTrafficAlert": {onlyInCall, func(f *fixture) request {
		return request{parameters: f.buildTrafficAlertPath(), body: object{"note": "Junction 26"}}
	}},
	"deleteTrafficAlert": {onlyInCall, func(f *fixture) request { return request{parameters: f.buildTrafficAlertPath()} }},
	"negotiateMedia": {onlyInCall, func(f *fixture) request {
		preferences := object{"isCameraOn": false, "isMuted": false, "tileCount": 4}
		return request{body: object{"token": f.getMediaGrant().Token, "sdp": f.getOfferSDP(), "preferences": preferences}}
	}},

	// The fixture's stream has the drivers audience.
	"listLiveStreams":    {expected: anyMember},
	"getStream":          {expected: anyMember.override(http.StatusNotFound, employer, otherEmployer)},
	"getStreamThumbnail": {expected: anyone.override(http.StatusNotFound, anonymous, newAccount, employer, otherEmployer)},
	"createStream":       {anyDriver, sendBody(object{"title": "Over the Pennines", "audience": "public"})},
	"endStream":          {expected: onlyDriver},
}

var (
	onlyInCall    = anyDriver.override(http.StatusForbidden, otherDriver)
	trafficRoomID = call.GetTrafficRoomID(apitest.Leeds)
	callRoom      = object{"name": "Tea break", "cityId": apitest.Leeds}
)

func (f *fixture) getRoomID() uuid.UUID {
	return memoize(f, "room", func() uuid.UUID { return f.createResource(f.getDriver(), "/call-rooms", callRoom) })
}

// getMediaGrant joins the driver to the Leeds traffic room.
func (f *fixture) getMediaGrant() sfu.MediaGrant {
	return memoize(f, "mediaGrant", func() sfu.MediaGrant {
		reply := f.getDriver().ConnectSocket(f.t).Request(f.t, "room:join", call.JoinCallRequest{RoomID: trafficRoomID, JoinID: uuid.New()})
		return *apitest.DecodeFrame[call.JoinCallAck](f.t, reply).Media
	})
}

func (f *fixture) buildTrafficAlertPath() object {
	f.getMediaGrant()
	return object{"roomId": trafficRoomID, "kind": "jam"}
}

// getOfferSDP returns the offer of a real client, which then disconnects.
func (f *fixture) getOfferSDP() string {
	return memoize(f, "offer", func() (offerSDP string) {
		errCaptured := errors.New("offer captured")
		_, err := rtcclient.Connect(f.t.Context(), rtcclient.Options{
			Grant: f.getMediaGrant(),
			Negotiate: func(offer sfu.MediaOffer) (sfu.MediaAnswer, error) {
				offerSDP = offer.SDP
				return sfu.MediaAnswer{}, errCaptured
			},
		})
		require.ErrorIs(f.t, err, errCaptured)
		return offerSDP
	})
}

// getStreamID returns a live stream of the driver. It is inserted, because a real one needs seconds of video.
func (f *fixture) getStreamID() uuid.UUID {
	return memoize(f, "stream", func() uuid.UUID {
		now := f.server.Clock.Now()
		live := model.Stream{
			ID: model.NewID(), HostID: f.getDriver().ID, Title: "Night run", Audience: model.StreamForDrivers,
			Status: model.StreamLive, NodeExpiresAt: now.Add(time.Hour), ThumbnailVersion: 1, StartedAt: &now,
		}
		require.NoError(f.t, f.server.DB.Create(&live).Error)
		require.NoError(f.t, f.server.DB.Exec("INSERT INTO stream_thumbnails VALUES (?, 'jpeg')", live.ID).Error)
		return live.ID
	})
}

// getStreamToken returns the token in the driver's playlist URL, /hls/<token>/<name>.
func (f *fixture) getStreamToken() string {
	detail := apitest.Decode[stream.StreamDetail](f.t, f.getDriver().Get(f.t, "/streams/"+f.getStreamID().String()))
	return path.Base(path.Dir(detail.PlaylistURL))
}
