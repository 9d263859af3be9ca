package rtcclient

import (
	"bytes"
	"context"
	_ "embed"
	"sync"
	"sync/atomic"
	"time"

	"github.com/pion/rtp"
	"github.com/pion/rtp/codecs"
	"github.com/pion/webrtc/v4"
	"github.com/pion/webrtc/v4/pkg/media/ivfreader"
	"github.com/pion/webrtc/v4/pkg/media/oggreader"

	"highbeam/server/internal/sfu"
)

// The clip is three seconds of ffmpeg's testsrc pattern (VP8, 360x640, 210 kbit/s) and a sine tone (Opus, 32 kbit/s).
// Only the first video frame is a key frame, and each Ogg page holds one packet.
var (
	//go:embed clip.ivf
	videoFile []byte
	//go:embed clip.ogg
	audioFile []byte
)

const (
	videoFramesPerSecond = 30
	audioFramesPerSecond = 50
	maxPacketBytes       = 1200
)

var loadVideoFrames = sync.OnceValue(func() (frames [][]byte) {
	reader, _, err := ivfreader.NewWith(bytes.NewReader(videoFile))
	for err == nil {
		var frame []byte
		if frame, _, err = reader.ParseNextFrame(); err == nil {
			frames = append(frames, frame)
		}
	}
	return frames
})

var loadAudioFrames = sync.OnceValue(func() (frames [][]byte) {
	reader, _, err := oggreader.NewWith(bytes.NewReader(audioFile))
	for err == nil {
		var frame []byte
		if frame, _, err = reader.ParseNextPage(); err == nil && !bytes.HasPrefix(frame, []byte("OpusTags")) {
			frames = append(frames, frame)
		}
	}
	return frames
})

// ClipPlayer loops the clip as RTP, in real time.
type ClipPlayer struct {
	needsKeyFrame atomic.Bool
}

// RequestKeyFrame rewinds the video.
func (p *ClipPlayer) RequestKeyFrame() {
	p.needsKeyFrame.Store(true)
}

// Play calls write, from one goroutine for each kind, until ctx is done. The packets have the identifiers of an sfu.Sink.
func (p *ClipPlayer) Play(ctx context.Context, write func(webrtc.RTPCodecType, *rtp.Packet)) {
	audio := clipTrack{
		kind: webrtc.RTPCodecTypeAudio, frames: loadAudioFrames(), framesPerSecond: audioFramesPerSecond,
		clockRate: sfu.OpusCodec.ClockRate, ssrc: sfu.SinkAudioSSRC, payloadType: sfu.OpusPayloadType,
		payloader: &codecs.OpusPayloader{}, needsRewind: new(atomic.Bool),
	}
	video := clipTrack{
		kind: webrtc.RTPCodecTypeVideo, frames: loadVideoFrames(), framesPerSecond: videoFramesPerSecond,
		clockRate: sfu.VP8Codec.ClockRate, ssrc: sfu.SinkVideoSSRC, payloadType: sfu.VP8PayloadType,
		payloader: &codecs.VP8Payloader{EnablePictureID: true}, needsRewind: &p.needsKeyFrame,
	}
	var players sync.WaitGroup
	players.Go(func() { audio.play(ctx, write) })
	players.Go(func() { video.play(ctx, write) })
	players.Wait()
}

type clipTrack struct {
	kind            webrtc.RTPCodecType
	frames          [][]byte
	framesPerSecond uint32
	clockRate, ssrc uint32
	payloadType     uint8
	payloader       rtp.Payloader
	needsRewind     *atomic.Bool
}

// play catches up after a delay, so that the bitrate and the timestamps follow the wall clock on a busy machine.
func (t clipTrack) play(ctx context.Context, write func(webrtc.RTPCodecType, *rtp.Packet)) {
	packetizer := rtp.NewPacketizer(maxPacketBytes, t.payloadType, t.ssrc, t.payloader, rtp.NewRandomSequencer(), t.clockRate)
	dueTime := time.Now()
	for index := 0; ctx.Err() == nil; index++ {
		if t.needsRewind.Swap(false) || index == len(t.frames) {
			index = 0
		}
		for _, packet := range packetizer.Packetize(t.frames[index], t.clockRate/t.framesPerSecond) {
			write(t.kind, packet)
		}
		dueTime = dueTime.Add(time.Second / time.Duration(t.framesPerSecond))
		time.Sleep(time.Until(dueTime))
	}
}
