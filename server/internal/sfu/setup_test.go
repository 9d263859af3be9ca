package sfu_test

import (
	"context"
	"log/slog"
	"net/netip"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"go.uber.org/goleak"

	"highbeam/server/dev/rtcclient"
	"highbeam/server/internal/sfu"
)

const testTimeout = 30 * time.Second

var (
	loopbackConfig  = sfu.Config{Host: netip.MustParseAddr("127.0.0.1")}
	conferenceSlots = sfu.SlotCounts{Audio: 1, Video: 2}
	cameraOn        = sfu.MediaPreferences{IsCameraOn: true, TileCount: 2}
)

func TestMain(m *testing.M) {
	goleak.VerifyTestMain(m)
}

type testRoom struct {
	relay sfu.MediaRoom
	id    uuid.UUID
	slots sfu.SlotCounts
	ended chan struct{}

	mutex   sync.Mutex
	members []sfu.Member
}

type participant struct {
	*rtcclient.Client
	sfu.Admission
}

func startRelay(t *testing.T, config sfu.Config) *sfu.SFU {
	relay := sfu.New(config, []byte("test-key"), slog.New(slog.NewTextHandler(t.Output(), nil)))
	require.NoError(t, relay.Start(t.Context()))
	t.Cleanup(func() { assert.NoError(t, relay.Close()) })
	return relay
}

func createConference(t *testing.T) *testRoom {
	return createRoom(t, startRelay(t, loopbackConfig), sfu.RoomOptions{Slots: conferenceSlots, IdleTimeout: time.Hour})
}

func createRoom(t *testing.T, relay sfu.MediaRoom, options sfu.RoomOptions) *testRoom {
	room := &testRoom{relay: relay, id: uuid.New(), slots: options.Slots, ended: make(chan struct{})}
	room.admit() // A member who never connects keeps the room open.
	options.OnEnd = func(context.Context) { close(room.ended) }
	options.ListMembers = func(context.Context) ([]sfu.Member, error) {
		room.mutex.Lock()
		defer room.mutex.Unlock()
		return slices.Clone(room.members), nil
	}
	require.NoError(t, relay.CreateRoom(room.id, options))
	return room
}

func (r *testRoom) admit(hiddenUserIDs ...uuid.UUID) sfu.Admission {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	admission := sfu.Admission{UserID: uuid.New(), ID: uuid.New()}
	r.members = append(r.members, sfu.Member{Admission: admission, HiddenUserIDs: hiddenUserIDs})
	return admission
}

func (r *testRoom) removeMembers(isMatch func(sfu.Member) bool) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.members = slices.DeleteFunc(r.members, isMatch)
}

// buildOptions applies editOffer to each offer before the relay receives it.
func (r *testRoom) buildOptions(t *testing.T, admission sfu.Admission, editOffer func(*sfu.MediaOffer)) rtcclient.Options {
	token, err := r.relay.JoinToken(r.id, admission)
	require.NoError(t, err)
	return rtcclient.Options{
		Grant:       sfu.MediaGrant{Token: token, Slots: r.slots},
		Preferences: cameraOn,
		Negotiate: func(offer sfu.MediaOffer) (sfu.MediaAnswer, error) {
			editOffer(&offer)
			return r.relay.Negotiate(t.Context(), admission.UserID, offer)
		},
	}
}

func (r *testRoom) connect(t *testing.T, admission sfu.Admission) participant {
	client, err := connectClient(t, r.buildOptions(t, admission, func(*sfu.MediaOffer) {}))
	require.NoError(t, err)
	return participant{Client: client, Admission: admission}
}

func (r *testRoom) join(t *testing.T) participant {
	return r.connect(t, r.admit())
}

func (r *testRoom) hasEnded() bool {
	select {
	case <-r.ended:
		return true
	default:
		return false
	}
}

func connectClient(t *testing.T, options rtcclient.Options) (*rtcclient.Client, error) {
	ctx, cancel := context.WithTimeout(t.Context(), testTimeout)
	defer cancel()
	client, err := rtcclient.Connect(ctx, options)
	if err == nil {
		t.Cleanup(client.Close)
	}
	return client, err
}

func waitUntil(t *testing.T, description string, condition func() bool) {
	t.Helper()
	require.Eventually(t, condition, testTimeout, 10*time.Millisecond, description)
}

// waitForPackets waits until the slot streamID has received packetCount more packets, with none missing.
func (p participant) waitForPackets(t *testing.T, streamID string, packetCount int) {
	t.Helper()
	expectedCount := p.GetStats(streamID).PacketCount + packetCount
	waitUntil(t, "contiguous packets on "+streamID, func() bool { return p.GetStats(streamID).ContiguousCount >= expectedCount })
}

// waitForVideo returns the stream that carries the picture of publisher, once it has packets.
func (p participant) waitForVideo(t *testing.T, publisher participant) (streamID string) {
	t.Helper()
	waitUntil(t, "a tile with video", func() bool {
		tile := p.findTile(publisher)
		streamID = tile.StreamID
		return tile.HasVideo
	})
	p.waitForPackets(t, streamID, 5)
	return streamID
}

func (p participant) findTile(publisher participant) sfu.MediaTile {
	for _, tile := range p.GetLayout().Tiles {
		if tile.UserID == publisher.UserID {
			return tile
		}
	}
	return sfu.MediaTile{}
}
