package hls

import (
	"context"
	"io/fs"
	"os"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"go.uber.org/goleak"

	"highbeam/server/internal/clock"

	"highbeam/server/dev/rtcclient"
)

func TestMain(m *testing.M) { goleak.VerifyTestMain(m) }

// startTranscoder returns a channel that receives each OnChange.
func startTranscoder(t *testing.T, config Config, stallTimeout time.Duration) (*Transcoder, <-chan struct{}) {
	changes := make(chan struct{}, 4)
	transcoder, err := Start(config, Options{
		Clock: clock.System{}, StallTimeout: stallTimeout,
		RequestKeyFrame: func() {}, OnChange: func(context.Context) { changes <- struct{}{} },
	})
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, transcoder.Close()) })
	return transcoder, changes
}

func TestClose_LeavesNoProcessPortOrFile(t *testing.T) {
	config := Config{FFmpegPath: "ffmpeg", Directory: t.TempDir()}
	transcoder, changes := startTranscoder(t, config, time.Minute)
	ctx, stopClip := context.WithCancel(t.Context())
	go func() {
		<-changes
		stopClip()
	}()
	new(rtcclient.ClipPlayer).Play(ctx, transcoder.WriteRTP)
	require.True(t, transcoder.IsReady(), transcoder.Err())
	require.Error(t, checkPortsFree(transcoder.ports.audio))

	require.NoError(t, transcoder.Close())

	_, waitErr := syscall.Wait4(-1, nil, syscall.WNOHANG, nil)
	require.ErrorIs(t, waitErr, syscall.ECHILD, "the test has a child process")
	require.NoError(t, checkPortsFree(transcoder.ports.audio))
	entries, err := os.ReadDir(config.Directory)
	require.NoError(t, err)
	assert.Empty(t, entries)
}

func TestTranscoder_StopsWithoutSegments(t *testing.T) {
	transcoder, changes := startTranscoder(t, Config{FFmpegPath: "ffmpeg"}, time.Millisecond)

	<-changes

	assert.ErrorIs(t, transcoder.Err(), ErrStalled)
}

func TestTranscoder_StopsWhenTheProcessExits(t *testing.T) {
	transcoder, changes := startTranscoder(t, Config{FFmpegPath: "false"}, time.Minute)

	<-changes

	assert.ErrorContains(t, transcoder.Err(), "exit status 1")
}

func TestReadFile_ServesOnlyThePlaylistAndSegments(t *testing.T) {
	transcoder := &Transcoder{directory: t.TempDir()}
	require.NoError(t, os.WriteFile(transcoder.directory+"/index1.ts.tmp", nil, 0o600))

	_, err := transcoder.ReadFile("index1.ts.tmp")

	assert.ErrorIs(t, err, fs.ErrNotExist)
}
