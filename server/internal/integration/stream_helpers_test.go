package integration

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"highbeam/server/internal/apitest"
	"highbeam/server/internal/model"
	"highbeam/server/internal/pagination"
	"highbeam/server/internal/stream"
)

// testStream is a stream with its host.
type testStream struct {
	stream.HostedStream
	host *apitest.Client
	path string
}

func postStream(t *testing.T, host *apitest.Client, audience model.StreamAudience) *apitest.Response {
	return host.Post(t, "/streams", stream.CreateStreamRequest{Title: "M62 at dawn", Audience: audience})
}

// createStream returns a scheduled stream of a new driver.
func createStream(t *testing.T, server *apitest.Server, audience model.StreamAudience) testStream {
	host := server.CreateDriver(t)
	hosted := apitest.Decode[stream.HostedStream](t, postStream(t, host, audience))
	return testStream{HostedStream: hosted, host: host, path: "/streams/" + hosted.Stream.ID.String()}
}

// createListedStream returns a stream that is live in the database only, for tests that need no media.
func createListedStream(t *testing.T, server *apitest.Server, audience model.StreamAudience) testStream {
	now := server.Clock.Now()
	host := server.CreateDriver(t)
	row := model.Stream{
		ID: model.NewID(), HostID: host.ID, Title: "M62 at dawn", Audience: audience, Status: model.StreamLive,
		NodeExpiresAt: now.Add(time.Minute), StartedAt: &now,
	}
	require.NoError(t, server.DB.Create(&row).Error)
	listed := testStream{host: host, path: "/streams/" + row.ID.String()}
	listed.Stream.ID = row.ID
	return listed
}

func (s testStream) get(t *testing.T, viewer *apitest.Client) stream.StreamDetail {
	return apitest.Decode[stream.StreamDetail](t, viewer.Get(t, s.path))
}

func (s testStream) getReference() stream.StreamReference {
	return stream.StreamReference{StreamID: s.Stream.ID}
}

func (s testStream) join(t *testing.T, viewer *apitest.Client) (*apitest.Socket, stream.JoinStreamAck) {
	socket := viewer.ConnectSocket(t)
	return socket, apitest.DecodeFrame[stream.JoinStreamAck](t, socket.Request(t, "stream:join", s.getReference()))
}

func (s testStream) sendChat(t *testing.T, socket *apitest.Socket, body string) apitest.Frame {
	return socket.Request(t, "stream:chat", stream.SendStreamMessageRequest{ID: model.NewID(), StreamID: s.Stream.ID, Body: body})
}

func awaitStreamStatus(t *testing.T, socket *apitest.Socket, status model.StreamStatus) stream.StreamState {
	for {
		if state := apitest.DecodeFrame[stream.StreamState](t, socket.AwaitEvent(t, "stream:state")); state.Status == status {
			return state
		}
	}
}

func listStreams(t *testing.T, viewer *apitest.Client) []stream.StreamSummary {
	return apitest.Decode[pagination.Page[stream.StreamSummary]](t, viewer.Get(t, "/streams")).Items
}
