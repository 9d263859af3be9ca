package integration

import (
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"highbeam/server/internal/apitest"
	"highbeam/server/internal/app"
	"highbeam/server/internal/model"
	"highbeam/server/internal/stream"
)

func TestCreateStream_IsScheduledAndUnlistedWithoutSegments(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	created := createStream(t, server, model.StreamForPublic)

	assert.Equal(t, model.StreamScheduled, created.Stream.State.Status)
	assert.Empty(t, listStreams(t, server.CreateDriver(t)))
}

func TestCreateStream_RefusesAnEmployer(t *testing.T) {
	t.Parallel()

	response := postStream(t, apitest.NewServer(t).CreateEmployer(t), model.StreamForPublic)

	assert.Equal(t, "forbidden", response.ErrorCode())
}

func TestCreateStream_RefusesWithoutFFmpeg(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, func(d *app.Dependencies) { d.Config.Streams.HLS.FFmpegPath = t.TempDir() + "/ffmpeg" })

	response := postStream(t, server.CreateDriver(t), model.StreamForPublic)

	assert.Equal(t, "streaming_unavailable", response.ErrorCode())
	assert.Zero(t, server.CountRows(t, "streams", "true"))
}

func TestCreateStream_AdmitsExactlyTheCapOfConcurrentRequests(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, func(d *app.Dependencies) { d.Config.Streams.MaxCount = 2 })

	responses := apitest.RunConcurrently(5, func(int) *apitest.Response { return postStream(t, server.CreateDriver(t), model.StreamForPublic) })

	assert.Equal(t, 3, apitest.CountErrorCodes(responses)["stream_capacity"])
	assert.Equal(t, 2, server.CountRows(t, "streams", "true"))
}

func TestCreateStream_ReplacesTheHostsPreviousStreamOnAFullNode(t *testing.T) {
	t.Parallel()
	previous := createStream(t, apitest.NewServer(t, func(d *app.Dependencies) { d.Config.Streams.MaxCount = 1 }), model.StreamForPublic)

	postStream(t, previous.host, model.StreamForDrivers).RequireOK(t)

	assert.Equal(t, model.StreamEnded, previous.get(t, previous.host).State.Status)
}

func TestCreateStream_ReturnsTheSameStreamForARetry(t *testing.T) {
	t.Parallel()
	created := createStream(t, apitest.NewServer(t), model.StreamForPublic)
	request := stream.CreateStreamRequest{ID: created.Stream.ID, Title: "M62 at dawn", Audience: model.StreamForPublic}

	retried := apitest.Decode[stream.HostedStream](t, created.host.Post(t, "/streams", request))

	assert.Equal(t, created.Stream, retried.Stream)
}

func TestEndStream_ReleasesTheMediaOnAnotherNode(t *testing.T) {
	t.Parallel()
	directory := t.TempDir()
	server := apitest.NewServer(t, func(d *app.Dependencies) { d.Config.Streams.HLS.Directory = directory })
	created := createStream(t, server, model.StreamForPublic)

	state := apitest.Decode[stream.StreamState](t, created.host.OnNode(server.AddNode(t)).Post(t, created.path+"/end", nil))

	assert.Equal(t, model.StreamEndedByHost, *state.EndReason)
	waitUntil(t, "the stream's directory is deleted", func() bool {
		entries, err := os.ReadDir(directory)
		return err == nil && len(entries) == 0
	})
}

func TestEndStream_RefusesAnotherDriver(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	listed := createListedStream(t, server, model.StreamForPublic)

	response := server.CreateDriver(t).Post(t, listed.path+"/end", nil)

	assert.Equal(t, "not_found", response.ErrorCode())
	assert.Len(t, listStreams(t, listed.host), 1)
}

func TestStream_EndsWhenTheRelayLosesItsHost(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	created := createStream(t, server, model.StreamForPublic)
	socket, _ := created.join(t, server.CreateDriver(t))

	server.MediaRoom.End(created.Stream.ID)

	assert.Equal(t, model.StreamInterrupted, *awaitStreamStatus(t, socket, model.StreamEnded).EndReason)
}

func TestStream_EndsWhenItsHostSignsOut(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	created := createStream(t, server, model.StreamForPublic)

	created.host.Post(t, "/auth/signout", nil).RequireOK(t)

	assert.Equal(t, model.StreamEnded, created.get(t, server.CreateDriver(t)).State.Status)
}

func TestExpireStreams_EndsTheStreamOfACrashedNode(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	listed := createListedStream(t, server, model.StreamForPublic)
	server.Clock.Advance(2 * time.Minute)

	require.NoError(t, server.Streams.ExpireStreams(t.Context()))

	assert.Equal(t, model.StreamEnded, listed.get(t, listed.host).State.Status)
}

func TestConsole_EndsAStream(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	listed := createListedStream(t, server, model.StreamForDrivers)
	socket, _ := listed.join(t, listed.host)
	console := server.OpenConsole(t)
	require.Contains(t, console.Open(t, "/admin/streams").GetText(), "M62 at dawn")
	require.Contains(t, console.Open(t, "/admin"+listed.path).GetText(), "End stream")

	console.Submit(t, "/admin"+listed.path+"/end", map[string]string{})

	assert.Equal(t, model.StreamEndedByModerator, *awaitStreamStatus(t, socket, model.StreamEnded).EndReason)
	assert.Equal(t, 1, server.CountRows(t, "audit_entries", "action = 'stream.ended'"))
}

func TestDeleteUserData_DeletesStreamsAndMessages(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	own, other := createListedStream(t, server, model.StreamForPublic), createListedStream(t, server, model.StreamForPublic)
	require.Empty(t, other.sendChat(t, own.host.ConnectSocket(t), "Hello").ErrorCode())

	require.NoError(t, stream.DeleteUserData(server.DB, own.host.ID))

	assert.Equal(t, 1, server.CountRows(t, "streams", "true"))
	assert.Zero(t, server.CountRows(t, "stream_messages", "true"))
}
