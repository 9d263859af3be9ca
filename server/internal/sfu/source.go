package sfu

import (
	"slices"
	"sync"
	"sync/atomic"
	"time"

	"github.com/pion/interceptor"
	"github.com/pion/rtcp"
	"github.com/pion/rtp"
	"github.com/pion/webrtc/v4"
	"golang.org/x/time/rate"
)

const (
	maxPacketBytes = 1500
	// The relay drops what a publisher sends beyond these rates. They allow a burst of one second.
	maxAudioBytesPerSecond = 256_000 / 8
	maxVideoBytesPerSecond = 3_000_000 / 8
	minKeyFrameInterval    = 500 * time.Millisecond
)

// source is the audio or the video that one peer publishes.
type source struct {
	owner        *peer
	limiter      *rate.Limiter
	notifyChange func()
	voice        voiceDetector
	// track is nil until the first packet.
	track         atomic.Pointer[webrtc.TrackRemote]
	needsKeyFrame atomic.Bool
	lastPLITime   time.Time

	// slots is replaced, never modified, so that forwarding takes no lock.
	slots      atomic.Pointer[[]*slot]
	slotsMutex sync.Mutex
}

// sourcePacket is an RTP packet with what a slot needs to know to start on it.
type sourcePacket struct {
	rtp.Packet
	arrivalTime time.Time
	// canStartSlot is true for a packet that is not late and, in video, begins a key frame.
	canStartSlot bool
}

func newSource(owner *peer, bytesPerSecond int, notifyChange func()) *source {
	created := &source{owner: owner, limiter: rate.NewLimiter(rate.Limit(bytesPerSecond), bytesPerSecond), notifyChange: notifyChange}
	created.slots.Store(&[]*slot{})
	return created
}

func (s *source) setSubscribed(target *slot, isSubscribed bool) {
	s.slotsMutex.Lock()
	defer s.slotsMutex.Unlock()
	slots := slices.DeleteFunc(slices.Clone(*s.slots.Load()), func(other *slot) bool { return other == target })
	if isSubscribed {
		slots = append(slots, target)
	}
	s.slots.Store(&slots)
}

// readTrack forwards track until the connection closes. A source has one track: it ignores a second.
func (s *source) readTrack(track *webrtc.TrackRemote, receiver *webrtc.RTPReceiver) {
	if !s.track.CompareAndSwap(nil, track) {
		return
	}
	go readRTCP(receiver.Read, func(packet rtcp.Packet) {
		if report, isReport := packet.(*rtcp.SenderReport); isReport && report.SSRC == uint32(track.SSRC()) {
			for _, slot := range *s.slots.Load() {
				slot.forwardSenderReport(s, *report)
			}
		}
	})

	isVideo, audioLevelID := track.Kind() == webrtc.RTPCodecTypeVideo, FindAudioLevelID(receiver.GetParameters())
	buffer := make([]byte, maxPacketBytes)
	var packet sourcePacket
	var order sequenceTracker
	for {
		size, _, err := track.Read(buffer)
		if err != nil && size == 0 {
			return
		}
		packet.arrivalTime = time.Now()
		if !s.limiter.AllowN(packet.arrivalTime, size) || packet.Unmarshal(buffer[:size]) != nil {
			continue
		}
		packet.canStartSlot = order.advance(packet.SequenceNumber) > 0
		if isVideo {
			s.prepareVideo(&packet)
		} else if s.voice.observe(packet.GetExtension(audioLevelID), packet.arrivalTime) {
			s.notifyChange()
		}
		for _, slot := range *s.slots.Load() {
			slot.forward(s, &packet)
		}
	}
}

func (s *source) prepareVideo(packet *sourcePacket) {
	var isKeyFrameStart bool
	packet.Payload, isKeyFrameStart = stripVP8Descriptor(packet.Payload)
	packet.canStartSlot = packet.canStartSlot && isKeyFrameStart
	if packet.canStartSlot && s.needsKeyFrame.Swap(false) {
		s.notifyChange()
	}
}

// flushKeyFrameRequest repeats a PLI every minKeyFrameInterval while a key frame is needed. It needs the room's mutex.
func (s *source) flushKeyFrameRequest(now time.Time) {
	track := s.track.Load()
	if track == nil || !s.needsKeyFrame.Load() || now.Sub(s.lastPLITime) < minKeyFrameInterval {
		return
	}
	s.lastPLITime = now
	// A request that is not sent is repeated like one that is lost.
	_ = s.owner.connection.WriteRTCP([]rtcp.Packet{&rtcp.PictureLossIndication{MediaSSRC: uint32(track.SSRC())}})
}

// readRTCP passes each packet to handle until the stream closes.
func readRTCP(read func([]byte) (int, interceptor.Attributes, error), handle func(rtcp.Packet)) {
	buffer := make([]byte, maxPacketBytes)
	for {
		size, _, err := read(buffer)
		if err != nil {
			return
		}
		packets, _ := rtcp.Unmarshal(buffer[:size]) // A malformed compound packet yields none.
		for _, packet := range packets {
			handle(packet)
		}
	}
}
