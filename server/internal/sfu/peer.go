package sfu

import (
	"bytes"
	"fmt"
	"sync"
	"sync/atomic"
	"time"

	"github.com/go-json-experiment/json"
	"github.com/google/uuid"
	"github.com/pion/rtcp"
	"github.com/pion/webrtc/v4"
)

const (
	maxPreferencesBytes = 1024
	// maxUnsentLayoutBytes stops layouts from queueing for a peer without a signal. It gets the latest one afterwards.
	maxUnsentLayoutBytes = 8 << 10
)

// peer is one participant's connection.
type peer struct {
	id               uuid.UUID
	admission        Admission
	connection       *webrtc.PeerConnection
	channel          *webrtc.DataChannel
	audio, video     *source
	audioSlots       []*slot
	videoSlots       []*slot
	negotiationMutex sync.Mutex
	// requested is the last MediaPreferences from the peer.
	requested atomic.Pointer[MediaPreferences]

	// The room's mutex guards the remaining fields.
	preferences MediaPreferences
	// activeAt is when the peer last spoke, unmuted or turned its camera on.
	activeAt   time.Time
	layout     MediaLayout
	sentLayout []byte
}

func newPeer(api *webrtc.API, admission Admission, preferences MediaPreferences, notifyChange func()) (*peer, error) {
	connection, err := api.NewPeerConnection(webrtc.Configuration{})
	if err != nil {
		return nil, fmt.Errorf("create peer connection: %w", err)
	}
	p := &peer{id: uuid.New(), admission: admission, connection: connection, preferences: preferences}
	p.requested.Store(&preferences)
	p.audio = newSource(p, maxAudioBytesPerSecond, notifyChange)
	p.video = newSource(p, maxVideoBytesPerSecond, notifyChange)
	if p.channel, err = CreateControlChannel(connection); err != nil {
		p.close()
		return nil, fmt.Errorf("create data channel: %w", err)
	}

	p.channel.OnOpen(notifyChange)
	p.channel.OnMessage(func(message webrtc.DataChannelMessage) {
		var received MediaPreferences
		// The next routing tick applies it, so a flood of messages causes no more work than one.
		if len(message.Data) <= maxPreferencesBytes && json.Unmarshal(message.Data, &received) == nil {
			p.requested.Store(&received)
		}
	})
	connection.OnConnectionStateChange(func(webrtc.PeerConnectionState) { notifyChange() })
	connection.OnTrack(func(track *webrtc.TrackRemote, receiver *webrtc.RTPReceiver) {
		if track.Kind() == webrtc.RTPCodecTypeAudio {
			p.audio.readTrack(track, receiver)
		} else {
			p.video.readTrack(track, receiver)
		}
	})
	return p, nil
}

// addSlots attaches a track to each receiving section of the offer, in order.
func (p *peer) addSlots(counts SlotCounts) error {
	for index := range counts.Audio {
		added, err := p.addSlot(OpusCodec, fmt.Sprintf("audio-%d", index))
		if err != nil {
			return err
		}
		p.audioSlots = append(p.audioSlots, added)
	}
	for index := range counts.Video {
		added, err := p.addSlot(VP8Codec, fmt.Sprintf("video-%d", index))
		if err != nil {
			return err
		}
		p.videoSlots = append(p.videoSlots, added)
	}
	return nil
}

func (p *peer) addSlot(codec webrtc.RTPCodecCapability, streamID string) (*slot, error) {
	track, err := webrtc.NewTrackLocalStaticRTP(codec, streamID, streamID)
	if err != nil {
		return nil, fmt.Errorf("create track %s: %w", streamID, err)
	}
	sender, err := p.connection.AddTrack(track)
	if err != nil {
		return nil, fmt.Errorf("add track %s: %w", streamID, err)
	}
	added := newTrackSlot(track)
	// Reading also drives the interceptor that answers NACKs.
	go readRTCP(sender.Read, func(packet rtcp.Packet) {
		switch packet.(type) {
		case *rtcp.PictureLossIndication, *rtcp.FullIntraRequest:
			added.requestKeyFrame()
		}
	})
	return added, nil
}

func (p *peer) isConnected() bool {
	return p.connection.ConnectionState() == webrtc.PeerConnectionStateConnected
}

// isClosed is true once the peer has hung up, or ICE has been silent for 30 s.
func (p *peer) isClosed() bool {
	state := p.connection.ConnectionState()
	return state == webrtc.PeerConnectionStateFailed || state == webrtc.PeerConnectionStateClosed
}

// applyPreferences needs the room's mutex.
func (p *peer) applyPreferences(now time.Time) {
	requested := *p.requested.Load()
	if (p.preferences.IsMuted && !requested.IsMuted) || (!p.preferences.IsCameraOn && requested.IsCameraOn) {
		// Just before now, so that a current speaker ranks higher.
		p.activeAt = now.Add(-time.Millisecond)
	}
	p.preferences = requested
}

// sendLayout sends p.layout if it has changed. After a failure the next routing tick tries again.
func (p *peer) sendLayout() {
	if p.channel.ReadyState() != webrtc.DataChannelStateOpen || p.channel.BufferedAmount() > maxUnsentLayoutBytes {
		return
	}
	encoded, err := json.Marshal(p.layout)
	if err == nil && !bytes.Equal(encoded, p.sentLayout) && p.channel.SendText(string(encoded)) == nil {
		p.sentLayout = encoded
	}
}

func (p *peer) close() {
	// The error only repeats that a transport had already failed.
	_ = p.connection.GracefulClose()
}
