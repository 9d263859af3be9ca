package sfu

import (
	"sync"

	"github.com/pion/rtcp"
	"github.com/pion/rtp"
	"github.com/pion/webrtc/v4"
)

// slot is an outbound stream whose source changes without renegotiation.
type slot struct {
	streamID string
	writeRTP func(*rtp.Packet)
	// writeSenderReport is nil for a peer's slot, whose reports pion generates.
	writeSenderReport func(*rtcp.SenderReport)
	// holder is the peer that the slot is assigned to, with or without media. The room's mutex guards it.
	holder *peer

	mutex     sync.Mutex
	source    *source
	isStarted bool
	rewriter  rewriter
	output    rtp.Packet
}

func newTrackSlot(track *webrtc.TrackLocalStaticRTP) *slot {
	return &slot{
		streamID: track.StreamID(),
		rewriter: rewriter{clockRate: track.Codec().ClockRate},
		// A failed write is a lost packet. The connection's state reports a lasting failure.
		writeRTP: func(packet *rtp.Packet) { _ = track.WriteRTP(packet) },
	}
}

func newSinkSlot(sink Sink, kind webrtc.RTPCodecType, ssrc uint32, payloadType uint8) *slot {
	clockRate := OpusCodec.ClockRate
	if kind == webrtc.RTPCodecTypeVideo {
		clockRate = VP8Codec.ClockRate
	}
	return &slot{
		rewriter: rewriter{clockRate: clockRate},
		writeRTP: func(packet *rtp.Packet) {
			packet.SSRC, packet.PayloadType = ssrc, payloadType
			sink.WriteRTP(kind, packet)
		},
		writeSenderReport: func(report *rtcp.SenderReport) {
			report.SSRC = ssrc
			sink.WriteSenderReport(kind, report)
		},
	}
}

// setSource stops the previous source at once. The next one starts at its first packet that allows it.
// It returns whether the slot is already carrying next.
func (s *slot) setSource(next *source) (isStarted bool) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if next != s.source {
		if s.source != nil {
			s.source.setSubscribed(s, false)
		}
		s.source, s.isStarted = next, false
		if next != nil {
			next.setSubscribed(s, true)
		}
	}
	return s.isStarted
}

// setVideoSource is setSource, and asks for the key frame that the slot waits for.
func (s *slot) setVideoSource(next *source) (isStarted bool) {
	if isStarted = s.setSource(next); !isStarted {
		s.requestKeyFrame()
	}
	return isStarted
}

func (s *slot) requestKeyFrame() {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.source != nil {
		s.source.needsKeyFrame.Store(true)
	}
}

func (s *slot) forward(from *source, packet *sourcePacket) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if from != s.source || (!s.isStarted && !packet.canStartSlot) {
		return
	}
	if !s.isStarted {
		s.rewriter.switchSource(packet.SequenceNumber, packet.Timestamp, packet.arrivalTime)
		s.isStarted = true
	}
	sequenceNumber, timestamp, isForwarded := s.rewriter.rewrite(packet.SequenceNumber, packet.Timestamp, packet.arrivalTime)
	if !isForwarded {
		return
	}
	// Header extensions are left out, because their ids belong to the publisher's connection.
	s.output = rtp.Packet{Payload: packet.Payload, Header: rtp.Header{
		Version: 2, Marker: packet.Marker, SequenceNumber: sequenceNumber, Timestamp: timestamp,
		Padding: packet.Padding, PaddingSize: packet.Header.PaddingSize,
	}}
	s.writeRTP(&s.output)
}

func (s *slot) forwardSenderReport(from *source, report rtcp.SenderReport) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.writeSenderReport == nil || from != s.source || !s.isStarted {
		return
	}
	report.RTPTime += s.rewriter.timestampOffset
	report.Reports, report.ProfileExtensions = nil, nil
	s.writeSenderReport(&report)
}
