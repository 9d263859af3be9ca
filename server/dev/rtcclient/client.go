// Package rtcclient is a WebRTC participant for tests, benchmarks and the fake media room.
// It connects as the app does, on loopback only, and publishes a looped clip.
package rtcclient

import (
	"context"
	"errors"
	"fmt"
	"sync"
	"sync/atomic"

	"github.com/go-json-experiment/json"
	"github.com/google/uuid"
	"github.com/pion/ice/v4"
	"github.com/pion/rtcp"
	"github.com/pion/rtp"
	"github.com/pion/webrtc/v4"

	"highbeam/server/internal/sfu"
)

// The audio levels that the client reports, in -dBov.
const (
	speechLevel  = 25
	silenceLevel = 127
)

// Options describes one connection.
type Options struct {
	Grant       sfu.MediaGrant
	Preferences sfu.MediaPreferences
	// Negotiate delivers an offer to the relay, by HTTP or by a direct call.
	Negotiate func(sfu.MediaOffer) (sfu.MediaAnswer, error)
	IsTCPOnly bool
}

// Client is one connection. It publishes audio and video whatever its preferences say.
type Client struct {
	options      Options
	socket       *lossyConn
	mux          ice.UDPMux
	connection   *webrtc.PeerConnection
	connectionID uuid.UUID
	channel      *webrtc.DataChannel
	player       ClipPlayer
	isSpeaking   atomic.Bool
	stopPlayer   context.CancelFunc
	workers      sync.WaitGroup

	mutex  sync.Mutex
	layout sfu.MediaLayout
	stats  map[string]StreamStats
}

// Connect returns once the data channel is open.
func Connect(ctx context.Context, options Options) (*Client, error) {
	c := &Client{options: options, stats: map[string]StreamStats{}}
	playerContext, stopPlayer := context.WithCancel(context.Background())
	c.stopPlayer = stopPlayer
	if err := c.connect(ctx, playerContext); err != nil {
		c.Close()
		return nil, err
	}
	return c, nil
}

func (c *Client) connect(ctx, playerContext context.Context) error {
	if err := c.openConnection(c.options.IsTCPOnly); err != nil {
		return err
	}
	audioTrack, audioSender, audioErr := c.addSections(webrtc.RTPCodecTypeAudio, sfu.OpusCodec, c.options.Grant.Slots.Audio)
	videoTrack, videoSender, videoErr := c.addSections(webrtc.RTPCodecTypeVideo, sfu.VP8Codec, c.options.Grant.Slots.Video)
	channel, channelErr := sfu.CreateControlChannel(c.connection)
	if err := errors.Join(audioErr, videoErr, channelErr); err != nil {
		return fmt.Errorf("add media sections: %w", err)
	}
	opened := make(chan struct{})
	c.channel = channel
	channel.OnOpen(func() { close(opened) })
	channel.OnMessage(c.receiveLayout)
	c.connection.OnTrack(c.receiveTrack)
	if err := c.exchangeOffer(nil); err != nil {
		return err
	}
	select {
	case <-opened:
	case <-ctx.Done():
		return fmt.Errorf("open the data channel: %w", ctx.Err())
	}

	audioLevelID := sfu.FindAudioLevelID(audioSender.GetParameters().RTPParameters)
	c.workers.Go(func() { c.answerKeyFrameRequests(videoSender) })
	c.workers.Go(func() {
		// A failed write is a lost packet.
		c.player.Play(playerContext, func(kind webrtc.RTPCodecType, packet *rtp.Packet) {
			if kind == webrtc.RTPCodecTypeVideo {
				_ = videoTrack.WriteRTP(packet)
			} else if packet.SetExtension(audioLevelID, []byte{c.getAudioLevel()}) == nil {
				_ = audioTrack.WriteRTP(packet)
			}
		})
	})
	return nil
}

// addSections adds one sending section and slotCount receiving ones.
func (c *Client) addSections(
	kind webrtc.RTPCodecType, codec webrtc.RTPCodecCapability, slotCount int,
) (*webrtc.TrackLocalStaticRTP, *webrtc.RTPSender, error) {
	track, err := webrtc.NewTrackLocalStaticRTP(codec, kind.String(), "clip")
	if err != nil {
		return nil, nil, err
	}
	sending, err := c.connection.AddTransceiverFromTrack(track, webrtc.RTPTransceiverInit{Direction: webrtc.RTPTransceiverDirectionSendonly})
	for index := 0; err == nil && index < slotCount; index++ {
		_, err = c.connection.AddTransceiverFromKind(kind, webrtc.RTPTransceiverInit{Direction: webrtc.RTPTransceiverDirectionRecvonly})
	}
	if err != nil {
		return nil, nil, err
	}
	return track, sending.Sender(), nil
}

func (c *Client) exchangeOffer(options *webrtc.OfferOptions) error {
	offer, err := c.connection.CreateOffer(options)
	if err == nil {
		err = c.connection.SetLocalDescription(offer)
	}
	if err != nil {
		return fmt.Errorf("create offer: %w", err)
	}
	answer, err := c.options.Negotiate(sfu.MediaOffer{
		Token: c.options.Grant.Token, SDP: offer.SDP, ConnectionID: c.connectionID, Preferences: c.options.Preferences,
	})
	if err != nil {
		return err
	}
	c.connectionID = answer.ConnectionID
	return c.connection.SetRemoteDescription(webrtc.SessionDescription{Type: webrtc.SDPTypeAnswer, SDP: answer.SDP})
}

func (c *Client) answerKeyFrameRequests(sender *webrtc.RTPSender) {
	for {
		packets, _, err := sender.ReadRTCP()
		if err != nil {
			return
		}
		for _, packet := range packets {
			if _, isRequest := packet.(*rtcp.PictureLossIndication); isRequest {
				c.player.RequestKeyFrame()
			}
		}
	}
}

func (c *Client) getAudioLevel() byte {
	if c.isSpeaking.Load() {
		return speechLevel
	}
	return silenceLevel
}

// SetSpeaking chooses the audio level that the client reports.
func (c *Client) SetSpeaking(isSpeaking bool) {
	c.isSpeaking.Store(isSpeaking)
}

// SendPreferences sends preferences on the data channel.
func (c *Client) SendPreferences(preferences sfu.MediaPreferences) error {
	encoded, err := json.Marshal(preferences)
	if err != nil {
		return fmt.Errorf("encode preferences: %w", err)
	}
	return c.channel.SendText(string(encoded))
}

// RestartICE does what the app does after a network change.
func (c *Client) RestartICE() error {
	return c.exchangeOffer(&webrtc.OfferOptions{ICERestart: true})
}

// IsConnected is false once either end has closed the connection.
func (c *Client) IsConnected() bool {
	return c.connection.ConnectionState() == webrtc.PeerConnectionStateConnected
}

// Close hangs up and releases the socket. It may be called again.
func (c *Client) Close() {
	c.stopPlayer()
	if c.connection != nil {
		_ = c.connection.GracefulClose()
	}
	if c.mux != nil {
		_ = c.mux.Close()
	}
	c.workers.Wait()
}
