package fake

import (
	"context"
	"log/slog"
	"sync"

	"github.com/google/uuid"
	"github.com/pion/rtcp"
	"github.com/pion/rtp"
	"github.com/pion/webrtc/v4"

	"highbeam/server/dev/rtcclient"
	"highbeam/server/internal/sfu"
)

// ClipMediaRoom is a MediaRoom that plays a static clip, for work on the screens with one phone.
// A broadcast carries the clip instead of its publisher's media. In a conference, each member who has not asked for a
// join token, such as a seeded driver, sends the clip. The embedded relay provides the signalling and the transport.
type ClipMediaRoom struct {
	sfu.MediaRoom
	logger *slog.Logger
	// realAdmissions holds each sfu.Admission that JoinToken was called for.
	realAdmissions sync.Map
}

// NewClipMediaRoom returns a ClipMediaRoom on relay.
func NewClipMediaRoom(relay sfu.MediaRoom, logger *slog.Logger) *ClipMediaRoom {
	return &ClipMediaRoom{MediaRoom: relay, logger: logger}
}

// JoinToken implements sfu.MediaRoom.
func (m *ClipMediaRoom) JoinToken(roomID uuid.UUID, admission sfu.Admission) (string, error) {
	m.realAdmissions.Store(admission, true)
	return m.MediaRoom.JoinToken(roomID, admission)
}

// CreateRoom implements sfu.MediaRoom.
func (m *ClipMediaRoom) CreateRoom(roomID uuid.UUID, options sfu.RoomOptions) error {
	clips := &clipGroup{stopByAdmission: map[sfu.Admission]context.CancelFunc{}}
	relayOptions := options
	if options.Sink != nil {
		relayOptions.Sink = discardingSink{}
	}
	relayOptions.ListMembers = func(ctx context.Context) ([]sfu.Member, error) {
		members, err := options.ListMembers(ctx)
		for _, member := range members {
			if options.Sink != nil {
				clips.start(member.Admission, func(ctx context.Context) { new(rtcclient.ClipPlayer).Play(ctx, options.Sink.WriteRTP) })
			} else if _, isReal := m.realAdmissions.Load(member.Admission); !isReal {
				clips.start(member.Admission, func(ctx context.Context) { m.sendClip(ctx, roomID, member.Admission, options.Slots) })
			}
		}
		return members, err
	}
	relayOptions.OnEnd = func(ctx context.Context) {
		clips.stop()
		options.OnEnd(ctx)
	}
	return m.MediaRoom.CreateRoom(roomID, relayOptions)
}

// sendClip takes part in a conference as admission until ctx is done.
func (m *ClipMediaRoom) sendClip(ctx context.Context, roomID uuid.UUID, admission sfu.Admission, slots sfu.SlotCounts) {
	token, err := m.MediaRoom.JoinToken(roomID, admission)
	var client *rtcclient.Client
	if err == nil {
		client, err = rtcclient.Connect(ctx, rtcclient.Options{
			Grant:       sfu.MediaGrant{Token: token, Slots: slots},
			Preferences: sfu.MediaPreferences{IsCameraOn: true},
			Negotiate: func(offer sfu.MediaOffer) (sfu.MediaAnswer, error) {
				return m.Negotiate(ctx, admission.UserID, offer)
			},
		})
	}
	if err != nil {
		m.logger.WarnContext(ctx, "clip is not playing", "user", admission.UserID, "error", err)
		return
	}
	<-ctx.Done()
	client.Close()
}

// clipGroup runs at most one clip for each admission of a room.
type clipGroup struct {
	mutex           sync.Mutex
	stopByAdmission map[sfu.Admission]context.CancelFunc
	isStopped       bool
	players         sync.WaitGroup
}

func (g *clipGroup) start(admission sfu.Admission, play func(context.Context)) {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	if !g.isStopped && g.stopByAdmission[admission] == nil {
		ctx, stop := context.WithCancel(context.Background())
		g.stopByAdmission[admission] = stop
		g.players.Go(func() { play(ctx) })
	}
}

func (g *clipGroup) stop() {
	g.mutex.Lock()
	g.isStopped = true
	for _, stop := range g.stopByAdmission {
		stop()
	}
	g.mutex.Unlock()
	g.players.Wait()
}

type discardingSink struct{}

func (discardingSink) WriteRTP(webrtc.RTPCodecType, *rtp.Packet) {}

func (discardingSink) WriteSenderReport(webrtc.RTPCodecType, *rtcp.SenderReport) {}
