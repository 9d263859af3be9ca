package sfu_test

import (
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/pion/rtcp"
	"github.com/pion/rtp"
	"github.com/pion/webrtc/v4"
	"github.com/stretchr/testify/assert"

	"highbeam/server/internal/sfu"
)

type recordingSink struct {
	mutex       sync.Mutex
	packets     map[uint32][]*rtp.Packet
	reportSSRCs []uint32
}

func (s *recordingSink) WriteRTP(_ webrtc.RTPCodecType, packet *rtp.Packet) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.packets[packet.SSRC] = append(s.packets[packet.SSRC], packet.Clone())
}

func (s *recordingSink) WriteSenderReport(_ webrtc.RTPCodecType, report *rtcp.SenderReport) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.reportSSRCs = append(s.reportSSRCs, report.SSRC)
}

func (s *recordingSink) hasReport(ssrc uint32) bool {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Contains(s.reportSSRCs, ssrc)
}

func (s *recordingSink) listPackets(ssrc uint32) []*rtp.Packet {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.packets[ssrc])
}

func (s *recordingSink) waitForVideo(t *testing.T, packetCount int) []*rtp.Packet {
	expectedCount := len(s.listPackets(sfu.SinkVideoSSRC)) + packetCount
	waitUntil(t, "video packets", func() bool { return len(s.listPackets(sfu.SinkVideoSSRC)) >= expectedCount })
	return s.listPackets(sfu.SinkVideoSSRC)
}

func createBroadcast(t *testing.T) (*testRoom, *recordingSink) {
	sink := &recordingSink{packets: map[uint32][]*rtp.Packet{}}
	return createRoom(t, startRelay(t, loopbackConfig), sfu.RoomOptions{Sink: sink, IdleTimeout: time.Hour}), sink
}

func isKeyFrameStart(packet *rtp.Packet) bool {
	return packet.Payload[0] == 0x10 && packet.Payload[1]&1 == 0
}

func TestBroadcast_HandsMediaAndSenderReportsToTheSink(t *testing.T) {
	t.Parallel()
	room, sink := createBroadcast(t)

	room.join(t)

	waitUntil(t, "sender reports", func() bool { return sink.hasReport(sfu.SinkAudioSSRC) && sink.hasReport(sfu.SinkVideoSSRC) })
	firstVideo := sink.listPackets(sfu.SinkVideoSSRC)[0]
	assert.True(t, isKeyFrameStart(firstVideo))
	assert.EqualValues(t, sfu.VP8PayloadType, firstVideo.PayloadType)
	assert.EqualValues(t, sfu.OpusPayloadType, sink.listPackets(sfu.SinkAudioSSRC)[0].PayloadType)
}

func TestBroadcast_StaysContinuousWhenThePublisherReconnects(t *testing.T) {
	t.Parallel()
	room, sink := createBroadcast(t)
	publisher := room.join(t)
	sink.waitForVideo(t, 5)

	room.connect(t, publisher.Admission)

	packets := sink.waitForVideo(t, 20)
	for index, packet := range packets[1:] {
		assert.Equal(t, packets[index].SequenceNumber+1, packet.SequenceNumber)
		assert.Less(t, packet.Timestamp-packets[index].Timestamp, uint32(testTimeout.Seconds()*90000))
	}
}

func TestRequestKeyFrame_ReachesThePublisher(t *testing.T) {
	t.Parallel()
	room, sink := createBroadcast(t)
	room.join(t)
	packetCount := len(sink.waitForVideo(t, 5))

	room.relay.RequestKeyFrame(room.id)

	var keyFrame *rtp.Packet
	waitUntil(t, "a key frame", func() bool {
		packets := sink.listPackets(sfu.SinkVideoSSRC)[packetCount:]
		if index := slices.IndexFunc(packets, isKeyFrameStart); index >= 0 {
			keyFrame = packets[index]
		}
		return keyFrame != nil
	})
	const clipTicks = 3 * 90000 // Without a request, the next key frame is one clip length after the first.
	assert.NotZero(t, (keyFrame.Timestamp-sink.listPackets(sfu.SinkVideoSSRC)[0].Timestamp)%clipTicks)
}
