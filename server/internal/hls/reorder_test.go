package hls

import (
	"testing"
	"time"

	"github.com/pion/rtp"
	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"
)

type recordingBuffer struct {
	reorderBuffer
	emitted   []uint16
	lossCount int
}

func newRecordingBuffer() *recordingBuffer {
	b := &recordingBuffer{}
	b.emit = func(packet *rtp.Packet) { b.emitted = append(b.emitted, packet.SequenceNumber) }
	b.onLoss = func() { b.lossCount++ }
	return b
}

func (b *recordingBuffer) pushAll(sequenceNumbers ...uint16) {
	for _, sequenceNumber := range sequenceNumbers {
		b.push(&rtp.Packet{Header: rtp.Header{SequenceNumber: sequenceNumber}, Payload: []byte{1}}, time.Time{})
	}
}

func TestReorderBuffer_RestoresAnyOrderWithDuplicatesAcrossWraparound(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		expected := []uint16{rapid.Uint16Min(65500).Draw(t, "first")}
		for range rapid.IntRange(1, 60).Draw(t, "count") {
			expected = append(expected, expected[len(expected)-1]+1)
		}
		buffer := newRecordingBuffer()

		buffer.pushAll(expected[0])
		buffer.pushAll(rapid.Permutation(append(expected[1:], expected...)).Draw(t, "arrivals")...)

		assert.Equal(t, expected, buffer.emitted)
		assert.Zero(t, buffer.lossCount)
	})
}

func TestReorderBuffer_GivesUpAGapAfterTheTimeout(t *testing.T) {
	buffer := newRecordingBuffer()
	buffer.pushAll(1, 3)

	buffer.flush(time.Time{}.Add(reorderTimeout))
	buffer.pushAll(2)

	assert.Equal(t, []uint16{1, 3}, buffer.emitted)
	assert.Equal(t, 1, buffer.lossCount)
}

func TestReorderBuffer_LeavesNoGapForPadding(t *testing.T) {
	buffer := newRecordingBuffer()

	buffer.pushAll(1)
	buffer.push(&rtp.Packet{Header: rtp.Header{SequenceNumber: 2}}, time.Time{})
	buffer.pushAll(3)

	assert.Equal(t, []uint16{1, 2}, buffer.emitted)
}
