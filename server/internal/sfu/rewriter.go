package sfu

import (
	"time"

	"github.com/pion/rtp/codecs"
)

// sequenceTracker follows the highest RTP sequence number across wraparound.
type sequenceTracker struct {
	highest   uint16
	isStarted bool
}

// advance returns how far sequenceNumber is ahead of the highest so far: 0 or less for a duplicate or late packet.
func (t *sequenceTracker) advance(sequenceNumber uint16) int {
	distance := 1
	if t.isStarted {
		distance = int(int16(sequenceNumber - t.highest))
	}
	if distance > 0 {
		t.highest, t.isStarted = sequenceNumber, true
	}
	return distance
}

// rewriter makes consecutive sources look like one RTP stream. Gaps within a source remain, so that NACK works.
type rewriter struct {
	clockRate       uint32
	sequenceOffset  uint16
	timestampOffset uint32
	output          sequenceTracker
	// sourceSpan is the number of sequence numbers since the last switch.
	sourceSpan      int
	lastTimestamp   uint32
	lastArrivalTime time.Time
}

// switchSource maps the first packet of a new source to the next sequence number, and to a timestamp that has
// advanced by the time since the last packet.
func (r *rewriter) switchSource(sequenceNumber uint16, timestamp uint32, arrivalTime time.Time) {
	r.sourceSpan = 0
	if !r.output.isStarted {
		return
	}
	elapsedTicks := max(1, int64(arrivalTime.Sub(r.lastArrivalTime).Seconds()*float64(r.clockRate)))
	r.sequenceOffset = r.output.highest + 1 - sequenceNumber
	r.timestampOffset = r.lastTimestamp + uint32(elapsedTicks) - timestamp
}

// rewrite returns false for a packet from before the switch, whose number belongs to the previous source.
func (r *rewriter) rewrite(sequenceNumber uint16, timestamp uint32, arrivalTime time.Time) (uint16, uint32, bool) {
	sequenceNumber += r.sequenceOffset
	timestamp += r.timestampOffset
	distance := r.output.advance(sequenceNumber)
	if distance > 0 {
		r.sourceSpan += distance
		r.lastTimestamp, r.lastArrivalTime = timestamp, arrivalTime
	}
	return sequenceNumber, timestamp, -distance < r.sourceSpan
}

// stripVP8Descriptor reduces the payload descriptor to its first byte, in place. Without picture ids a decoder orders
// frames by sequence number, which rewriter keeps continuous across a switch.
func stripVP8Descriptor(payload []byte) (stripped []byte, isKeyFrameStart bool) {
	const extensionBit, interFrameBit = 0x80, 0x01
	var descriptor codecs.VP8Packet
	frameData, err := descriptor.Unmarshal(payload)
	if err != nil || len(frameData) == 0 {
		return payload, false
	}
	stripped = payload[len(payload)-len(frameData)-1:]
	stripped[0] = payload[0] &^ extensionBit
	return stripped, descriptor.S == 1 && descriptor.PID == 0 && frameData[0]&interFrameBit == 0
}
