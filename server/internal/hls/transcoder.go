// Package hls turns the RTP of a broadcast into an HLS playlist, with one supervised ffmpeg process. It knows no feature.
package hls

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"regexp"
	"sync"
	"sync/atomic"
	"time"

	"highbeam/server/internal/clock"
)

// The files that a Transcoder writes, besides its segments.
const (
	PlaylistName  = "index.m3u8"
	thumbnailName = "thumbnail.jpg"
)

const (
	// readySegmentCount is the shortest playlist that every player accepts.
	readySegmentCount = 3
	pollInterval      = 100 * time.Millisecond
	// keyFrameTimeout is the time without a segment after which the decoder is presumed to wait for a key frame.
	keyFrameTimeout = 3 * time.Second
)

var publicNamePattern = regexp.MustCompile(`^index(\.m3u8|\d+\.ts)$`)

// ErrStalled reports that no segment was written for Options.StallTimeout.
var ErrStalled = errors.New("no segment within the stall timeout")

// Config holds the transcoder's settings.
type Config struct {
	FFmpegPath string `env:"FFMPEG_PATH" envDefault:"ffmpeg"`
	// Directory holds one subdirectory for each running stream. The default is the system's temporary directory.
	Directory string `env:"STREAM_DIRECTORY"`
}

// Options connects a Transcoder to its owner. The callbacks must not call Close.
type Options struct {
	Clock           clock.Clock
	StallTimeout    time.Duration
	RequestKeyFrame func()
	// OnChange runs when IsReady becomes true, and when Err becomes non-nil.
	OnChange func(ctx context.Context)
}

// Transcoder is an sfu.Sink that writes a sliding playlist and a thumbnail.
type Transcoder struct {
	*forwarder
	options   Options
	directory string
	isReady   atomic.Bool
	ctx       context.Context
	stop      context.CancelCauseFunc
	workers   sync.WaitGroup
}

// Start runs ffmpeg until Close. It returns an error that matches ErrNotInstalled if Config.FFmpegPath is not executable.
func Start(config Config, options Options) (*Transcoder, error) {
	directory, err := os.MkdirTemp(config.Directory, "highbeam-stream-")
	if err != nil {
		return nil, fmt.Errorf("create a directory in STREAM_DIRECTORY: %w", err)
	}
	t := &Transcoder{options: options, directory: directory}
	t.ctx, t.stop = context.WithCancelCause(context.Background())
	if err := t.startWorkers(config.FFmpegPath); err != nil {
		return nil, errors.Join(err, t.Close())
	}
	return t, nil
}

func (t *Transcoder) startWorkers(ffmpegPath string) error {
	ports, err := findFreePorts()
	if err != nil {
		return err
	}
	waitForExit, err := startFFmpeg(t.ctx, ffmpegPath, t.directory, ports)
	if err != nil {
		return err
	}
	t.forwarder = newForwarder(ports, t.options.RequestKeyFrame)
	t.workers.Go(func() { t.fail(waitForExit()) })
	t.workers.Go(func() { t.fail(t.forwardPackets(t.ctx)) })
	t.workers.Go(func() { t.fail(t.watchPlaylist()) })
	return nil
}

// fail stops every worker. Only the first cause is kept and announced.
func (t *Transcoder) fail(cause error) {
	if t.ctx.Err() == nil {
		t.stop(cause)
		t.notifyChange()
	}
}

func (t *Transcoder) notifyChange() {
	const callbackTimeout = 10 * time.Second
	ctx, cancel := context.WithTimeout(context.Background(), callbackTimeout)
	defer cancel()
	t.options.OnChange(ctx)
}

func (t *Transcoder) watchPlaylist() error {
	var previous []byte
	changeTime := t.options.Clock.Now()
	requestTime := changeTime
	for {
		select {
		case <-t.ctx.Done():
			return t.ctx.Err()
		case <-time.After(pollInterval):
		}
		playlist, _ := t.ReadFile(PlaylistName) // An unreadable playlist counts as unchanged.
		switch now := t.options.Clock.Now(); {
		case len(playlist) > 0 && !bytes.Equal(playlist, previous):
			previous, changeTime, requestTime = playlist, now, now
			if bytes.Count(playlist, []byte("#EXTINF")) >= readySegmentCount && !t.isReady.Swap(true) {
				t.notifyChange()
			}
		case now.Sub(changeTime) > t.options.StallTimeout:
			return ErrStalled
		case now.Sub(requestTime) > keyFrameTimeout:
			requestTime = now
			t.options.RequestKeyFrame()
		}
	}
}

// IsReady is true once the playlist has had three segments.
func (t *Transcoder) IsReady() bool {
	return t.isReady.Load()
}

// Err returns why the transcoder has stopped, or nil while it runs.
func (t *Transcoder) Err() error {
	return context.Cause(t.ctx)
}

// ReadFile returns the playlist or one of its segments. Any other name is fs.ErrNotExist.
func (t *Transcoder) ReadFile(name string) ([]byte, error) {
	if !publicNamePattern.MatchString(name) {
		return nil, fs.ErrNotExist
	}
	return fs.ReadFile(os.DirFS(t.directory), name)
}

// TakeThumbnail returns a JPEG that it has not returned before, or nil. ffmpeg writes one every ten seconds.
func (t *Transcoder) TakeThumbnail() []byte {
	image, err := fs.ReadFile(os.DirFS(t.directory), thumbnailName)
	if err != nil || os.Remove(filepath.Join(t.directory, thumbnailName)) != nil {
		return nil
	}
	return image
}

// Close kills ffmpeg, waits for it, and deletes its files.
func (t *Transcoder) Close() error {
	t.stop(nil)
	t.workers.Wait()
	if err := os.RemoveAll(t.directory); err != nil {
		return fmt.Errorf("delete the stream's directory: %w", err)
	}
	return nil
}
