package hls

import (
	"slices"
	"time"

	"github.com/pion/rtp"
)

// reorderTimeout is how long a gap waits for its retransmission.
const reorderTimeout = 500 * time.Millisecond

type heldPacket struct {
	packet      *rtp.Packet
	arrivalTime time.Time
}

// reorderBuffer emits video packets in sequence order. It delays a packet only behind a gap.
type reorderBuffer struct {
	emit func(*rtp.Packet)
	// onLoss runs when a gap is given up.
	onLoss func()

	isStarted bool
	next      uint16
	// paddingCount renumbers the output, because ffmpeg takes a packet without payload for a loss.
	paddingCount uint16
	// held is in sequence order.
	held []heldPacket
}

// push ignores a duplicate, and a packet whose gap was given up.
func (b *reorderBuffer) push(packet *rtp.Packet, now time.Time) {
	if !b.isStarted {
		b.isStarted, b.next = true, packet.SequenceNumber
	}
	distance := b.measureDistance(packet)
	index, isDuplicate := slices.BinarySearchFunc(b.held, distance, func(held heldPacket, target int) int {
		return b.measureDistance(held.packet) - target
	})
	if distance >= 0 && !isDuplicate {
		b.held = slices.Insert(b.held, index, heldPacket{packet: packet, arrivalTime: now})
	}
	b.flush(now)
}

func (b *reorderBuffer) flush(now time.Time) {
	for len(b.held) > 0 {
		first := b.held[0]
		if first.packet.SequenceNumber != b.next {
			if now.Sub(first.arrivalTime) < reorderTimeout && len(b.held) < queueLength {
				return
			}
			b.onLoss()
		}
		b.held, b.next = b.held[1:], first.packet.SequenceNumber+1
		if len(first.packet.Payload) == 0 {
			b.paddingCount++
			continue
		}
		first.packet.SequenceNumber -= b.paddingCount
		b.emit(first.packet)
	}
}

// measureDistance is negative for a packet before the next expected one, across wraparound.
func (b *reorderBuffer) measureDistance(packet *rtp.Packet) int {
	return int(int16(packet.SequenceNumber - b.next)) //nolint:gosec // Sequence numbers wrap.
}
