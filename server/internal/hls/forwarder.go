package hls

import (
	"context"
	"io"
	"time"

	"github.com/pion/rtcp"
	"github.com/pion/rtp"
	"github.com/pion/webrtc/v4"
)

const (
	// queueLength holds several seconds of media, which covers the start of ffmpeg.
	queueLength   = 2048
	flushInterval = 50 * time.Millisecond
)

// queuedPacket has either packet or report.
type queuedPacket struct {
	kind   webrtc.RTPCodecType
	packet *rtp.Packet
	report *rtcp.SenderReport
}

// forwarder implements sfu.Sink, and sends what it receives to ffmpeg's ports.
type forwarder struct {
	ports           portPair
	requestKeyFrame func()
	queue           chan queuedPacket
}

func newForwarder(ports portPair, requestKeyFrame func()) *forwarder {
	return &forwarder{ports: ports, requestKeyFrame: requestKeyFrame, queue: make(chan queuedPacket, queueLength)}
}

// WriteRTP implements sfu.Sink.
func (f *forwarder) WriteRTP(kind webrtc.RTPCodecType, packet *rtp.Packet) {
	f.enqueue(queuedPacket{kind: kind, packet: packet.Clone()})
}

// WriteSenderReport implements sfu.Sink. ffmpeg aligns sound and picture by these reports.
func (f *forwarder) WriteSenderReport(kind webrtc.RTPCodecType, report *rtcp.SenderReport) {
	f.enqueue(queuedPacket{kind: kind, report: new(*report)})
}

// enqueue drops queued if the queue is full, like a packet that the network lost.
func (f *forwarder) enqueue(queued queuedPacket) {
	select {
	case f.queue <- queued:
	default:
	}
}

// forwardPackets runs until ctx is done.
func (f *forwarder) forwardPackets(ctx context.Context) error {
	audio, err := dialWhenListening(ctx, f.ports.audio)
	if err != nil {
		return err
	}
	defer func() { _ = audio.Close() }()
	video, err := dialWhenListening(ctx, f.ports.video)
	if err != nil {
		return err
	}
	defer func() { _ = video.Close() }()
	outputs := map[webrtc.RTPCodecType]io.Writer{webrtc.RTPCodecTypeAudio: audio, webrtc.RTPCodecTypeVideo: video}

	buffer := reorderBuffer{emit: func(packet *rtp.Packet) { sendPacket(video, packet) }, onLoss: f.requestKeyFrame}
	ticker := time.NewTicker(flushInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return ctx.Err()
		case now := <-ticker.C:
			buffer.flush(now)
		case queued := <-f.queue:
			switch {
			case queued.kind == webrtc.RTPCodecTypeVideo && queued.packet != nil:
				buffer.push(queued.packet, time.Now())
			case !buffer.isStarted:
				// ffmpeg probes the first second of its input, which must contain the picture.
			case queued.packet != nil:
				sendPacket(audio, queued.packet)
			default:
				sendPacket(outputs[queued.kind], queued.report)
			}
		}
	}
}

// sendPacket treats a failure as a lost packet. The exit of ffmpeg reports a lasting one.
func sendPacket(output io.Writer, packet interface{ Marshal() ([]byte, error) }) {
	if encoded, err := packet.Marshal(); err == nil {
		_, _ = output.Write(encoded)
	}
}
