package sfu

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func FuzzValidateOffer(f *testing.F) {
	const header = "v=0\r\no=- 1 1 IN IP4 127.0.0.1\r\ns=-\r\nt=0 0\r\n"
	f.Add(header)
	f.Add(header + "m=audio 9 UDP/TLS/RTP/SAVPF 111\r\na=rtpmap:111 opus/48000/2\r\na=sendonly\r\n" +
		"m=video 9 UDP/TLS/RTP/SAVPF 96\r\na=rtpmap:96 VP8/90000\r\na=sendonly\r\nm=application 9 UDP/DTLS/SCTP webrtc-datachannel\r\n")
	f.Fuzz(func(t *testing.T, offerSDP string) {
		if validateOffer(offerSDP, SlotCounts{}) == nil {
			assert.GreaterOrEqual(t, strings.Count(offerSDP, "m="), 3)
			assert.Error(t, validateOffer(offerSDP, SlotCounts{Audio: 1}), "one offer fits two shapes of room")
		}
	})
}
