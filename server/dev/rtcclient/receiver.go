package rtcclient

import (
	"github.com/go-json-experiment/json"
	"github.com/pion/webrtc/v4"

	"highbeam/server/internal/sfu"
)

// StreamStats counts what one slot has received.
type StreamStats struct {
	PacketCount int
	// ByteCount includes RTP headers, but not SRTP, UDP or IP overhead.
	ByteCount int
	// ContiguousCount is the number of packets, from the first, up to the first that is still missing.
	ContiguousCount int
}

// GetStats returns the counters of the slot with streamID, such as "audio-0" or "video-2".
func (c *Client) GetStats(streamID string) StreamStats {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.stats[streamID]
}

// CountReceivedBytes returns the sum of ByteCount over every slot.
func (c *Client) CountReceivedBytes() (byteCount int) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	for _, stats := range c.stats {
		byteCount += stats.ByteCount
	}
	return byteCount
}

// GetLayout returns the last layout from the data channel.
func (c *Client) GetLayout() sfu.MediaLayout {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.layout
}

func (c *Client) receiveLayout(message webrtc.DataChannelMessage) {
	var layout sfu.MediaLayout
	if json.Unmarshal(message.Data, &layout) == nil {
		c.mutex.Lock()
		defer c.mutex.Unlock()
		c.layout = layout
	}
}

func (c *Client) receiveTrack(track *webrtc.TrackRemote, _ *webrtc.RTPReceiver) {
	var stats StreamStats
	var nextSequenceNumber uint16
	pending := map[uint16]bool{}
	for {
		packet, _, err := track.ReadRTP()
		if err != nil {
			return
		}
		if stats.PacketCount == 0 {
			nextSequenceNumber = packet.SequenceNumber
		}
		stats.PacketCount++
		stats.ByteCount += packet.MarshalSize()
		for pending[packet.SequenceNumber] = true; pending[nextSequenceNumber]; nextSequenceNumber++ {
			delete(pending, nextSequenceNumber)
			stats.ContiguousCount++
		}
		c.mutex.Lock()
		c.stats[track.StreamID()] = stats
		c.mutex.Unlock()
	}
}
