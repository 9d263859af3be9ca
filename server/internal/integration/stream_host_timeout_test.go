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
	"highbeam/server/internal/sfu"
)

func TestStream_Ends45SecondsAfterItsHostVanishes(t *testing.T) {
	t.Parallel()
	directory := t.TempDir()
	server := apitest.NewServer(t, func(d *app.Dependencies) { d.Config.Streams.HLS.Directory = directory })
	created := createStream(t, server, model.StreamForPublic)
	publisher := created.host.ConnectMedia(t, created.Media, sfu.MediaPreferences{IsCameraOn: true})
	waitUntil(t, "the stream is live", func() bool { return len(listStreams(t, created.host)) == 1 })
	socket, _ := created.join(t, server.CreateDriver(t))

	publisher.SetLossRate(1)
	// ffmpeg writes its last segment in the first pause, and the transcoder's watcher reads the clock in the second.
	time.Sleep(2 * time.Second)
	server.Clock.Advance(32 * time.Second)
	time.Sleep(time.Second)

	assert.Equal(t, model.StreamLive, created.get(t, created.host).State.Status, "the host can still reconnect")
	// On a busy machine the last segment can follow the first advance, and restart the timeout.
	server.Clock.Advance(45 * time.Second)
	waitUntil(t, "the stream has ended", func() bool { return created.get(t, created.host).State.Status == model.StreamEnded })
	assert.Equal(t, model.StreamInterrupted, *awaitStreamStatus(t, socket, model.StreamEnded).EndReason)
	entries, err := os.ReadDir(directory)
	require.NoError(t, err)
	assert.Empty(t, entries)
}
