package sfu

import (
	"sync"
	"time"

	"github.com/pion/rtp"
)

const (
	// An audio level is in -dBov: 0 is the loudest and 127 is silence.
	silenceLevel  = 127
	maxVoiceLevel = 50
	// minVoicePacketCount consecutive packets of 20 ms separate speech from a click.
	minVoicePacketCount = 3
	// speechHoldDuration bridges the pauses between words.
	speechHoldDuration = 1200 * time.Millisecond
	loudnessSmoothing  = 0.1
)

// voiceDetector derives speech from the audio-level header extension, without decoding.
type voiceDetector struct {
	mutex            sync.Mutex
	voicePacketCount int
	lastVoiceTime    time.Time
	// loudness is the moving average of the voiced packets, in dB above silence.
	loudness float64
}

// observe takes the extension of one packet, and reports whether speech starts with it.
func (d *voiceDetector) observe(extension []byte, now time.Time) (isSpeechStart bool) {
	var level rtp.AudioLevelExtension
	isVoice := level.Unmarshal(extension) == nil && level.Level <= maxVoiceLevel

	d.mutex.Lock()
	defer d.mutex.Unlock()
	if !isVoice {
		d.voicePacketCount = 0
		return false
	}
	if d.voicePacketCount++; d.voicePacketCount < minVoicePacketCount {
		return false
	}
	loudness := float64(silenceLevel - level.Level)
	if isSpeechStart = now.Sub(d.lastVoiceTime) > speechHoldDuration; isSpeechStart {
		d.loudness = loudness
	}
	d.loudness += (loudness - d.loudness) * loudnessSmoothing
	d.lastVoiceTime = now
	return isSpeechStart
}

// getLoudness returns 0 unless the source is speaking at now.
func (d *voiceDetector) getLoudness(now time.Time) float64 {
	d.mutex.Lock()
	defer d.mutex.Unlock()
	if now.Sub(d.lastVoiceTime) > speechHoldDuration {
		return 0
	}
	return d.loudness
}
