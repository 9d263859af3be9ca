package sfu

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"
)

func TestRewriter_JoinsAnySourcesIntoOneStream(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		subject, now := rewriter{clockRate: 1000}, time.Now()
		var previousNumber uint16
		var previousTimestamp uint32
		for sourceIndex := range rapid.IntRange(1, 5).Draw(t, "sourceCount") {
			number, timestamp := rapid.Uint16().Draw(t, "number"), rapid.Uint32().Draw(t, "timestamp")
			subject.switchSource(number, timestamp, now)
			for index := range rapid.IntRange(1, 50).Draw(t, "packetCount") {
				outputNumber, outputTimestamp, isForwarded := subject.rewrite(number+uint16(index), timestamp+uint32(index*1000), now)

				require.True(t, isForwarded)
				if sourceIndex+index > 0 {
					require.Equal(t, previousNumber+1, outputNumber)
					require.Equal(t, previousTimestamp+1000, outputTimestamp)
				}
				previousNumber, previousTimestamp, now = outputNumber, outputTimestamp, now.Add(time.Second)
			}
		}
	})
}

func TestRewriter_ForwardsALatePacketOnlyFromAfterTheSwitch(t *testing.T) {
	subject, now := rewriter{clockRate: 1000}, time.Now()
	subject.rewrite(7, 0, now)
	subject.switchSource(65535, 0, now)
	subject.rewrite(65535, 0, now)
	subject.rewrite(1, 0, now)

	lateNumber, _, isLateForwarded := subject.rewrite(0, 0, now)
	_, _, isEarlierForwarded := subject.rewrite(65534, 0, now)

	assert.True(t, isLateForwarded)
	assert.EqualValues(t, 9, lateNumber)
	assert.False(t, isEarlierForwarded)
}

func TestStripVP8Descriptor_RemovesThePictureID(t *testing.T) {
	stripped, isKeyFrameStart := stripVP8Descriptor([]byte{0x90, 0x80, 0x81, 0x02, 0x50, 0xAA})

	assert.Equal(t, []byte{0x10, 0x50, 0xAA}, stripped)
	assert.True(t, isKeyFrameStart)
}

func TestStripVP8Descriptor_AcceptsAnyBytes(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		payload := rapid.SliceOfN(rapid.Byte(), 0, 10).Draw(t, "payload")

		stripped, _ := stripVP8Descriptor(payload)

		require.LessOrEqual(t, len(stripped), len(payload))
	})
}

func TestVoiceDetector_IgnoresAClick(t *testing.T) {
	var detector voiceDetector
	now := time.Now()

	for _, level := range []byte{10, 10, silenceLevel, 10} {
		detector.observe([]byte{level}, now)
	}

	assert.Zero(t, detector.getLoudness(now))
}

func TestVoiceDetector_HoldsSpeechThroughAPause(t *testing.T) {
	var detector voiceDetector
	now := time.Now()

	for _, level := range []byte{27, 27, 27, silenceLevel} {
		detector.observe([]byte{level}, now)
	}

	assert.EqualValues(t, 100, detector.getLoudness(now.Add(speechHoldDuration)))
	assert.Zero(t, detector.getLoudness(now.Add(2*speechHoldDuration)))
}
