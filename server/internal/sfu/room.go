package sfu

import (
	"context"
	"fmt"
	"log/slog"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/pion/webrtc/v4"
)

const (
	routingInterval    = 200 * time.Millisecond
	memberPollInterval = 2 * time.Second
	callbackTimeout    = 10 * time.Second
)

// room owns its peers. Packets never take its mutex: they follow the slots that updateRouting has assigned.
type room struct {
	api     *webrtc.API
	options RoomOptions
	logger  *slog.Logger
	// sinkAudio and sinkVideo exist only in a broadcast.
	sinkAudio, sinkVideo *slot

	ctx     context.Context
	stop    context.CancelFunc
	changed chan struct{}
	ended   chan struct{}
	workers sync.WaitGroup
	// refreshMutex keeps an older result of ListMembers from replacing a newer one.
	refreshMutex sync.Mutex

	mutex   sync.Mutex
	members map[uuid.UUID]Member
	// peers is in joining order, with at most one peer for each user.
	peers       []*peer
	speakers    []*peer
	idleSince   time.Time
	reopenCount int
}

func newRoom(api *webrtc.API, options RoomOptions, logger *slog.Logger) *room {
	r := &room{
		api: api, options: options, logger: logger, idleSince: time.Now(),
		changed: make(chan struct{}, 1), ended: make(chan struct{}),
	}
	r.ctx, r.stop = context.WithCancel(context.Background())
	if options.Sink != nil {
		r.sinkAudio = newSinkSlot(options.Sink, webrtc.RTPCodecTypeAudio, SinkAudioSSRC, OpusPayloadType)
		r.sinkVideo = newSinkSlot(options.Sink, webrtc.RTPCodecTypeVideo, SinkVideoSSRC, VP8PayloadType)
	}
	return r
}

// run routes media until the room stops, then releases everything.
func (r *room) run() {
	defer close(r.ended)
	r.workers.Go(r.pollMembers)
	ticker := time.NewTicker(routingInterval)
	defer ticker.Stop()
	for r.ctx.Err() == nil {
		select {
		case <-ticker.C:
		case <-r.changed:
		case <-r.ctx.Done():
		}
		r.mutex.Lock()
		r.updateRouting(time.Now())
		r.mutex.Unlock()
	}

	r.mutex.Lock()
	r.removePeers(func(*peer) bool { return true })
	if r.options.Sink != nil {
		r.routeBroadcast() // Without a peer this detaches the sink.
	}
	r.mutex.Unlock()
	r.workers.Wait()
	ctx, cancel := context.WithTimeout(context.Background(), callbackTimeout)
	defer cancel()
	r.options.OnEnd(ctx)
}

// notifyChange schedules updateRouting. It never blocks.
func (r *room) notifyChange() {
	select {
	case r.changed <- struct{}{}:
	default:
	}
}

// keepOpen restarts the idle timeout for a new member. It returns false if the room has stopped.
func (r *room) keepOpen() bool {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.idleSince = time.Now()
	r.reopenCount++
	return r.ctx.Err() == nil
}

func (r *room) pollMembers() {
	for {
		select {
		case <-time.After(memberPollInterval):
			ctx, cancel := context.WithTimeout(r.ctx, callbackTimeout)
			r.refreshMembersOrLog(ctx)
			cancel()
		case <-r.ctx.Done():
			return
		}
	}
}

func (r *room) refreshMembersOrLog(ctx context.Context) {
	if err := r.refreshMembers(ctx); err != nil && r.ctx.Err() == nil {
		r.logger.WarnContext(ctx, "room keeps its previous members", "error", err)
	}
}

func (r *room) refreshMembers(ctx context.Context) error {
	r.refreshMutex.Lock()
	defer r.refreshMutex.Unlock()
	r.mutex.Lock()
	reopenCount := r.reopenCount
	r.mutex.Unlock()
	members, err := r.options.ListMembers(ctx)
	if err != nil {
		return fmt.Errorf("list members: %w", err)
	}

	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.members = make(map[uuid.UUID]Member, len(members))
	for _, member := range members {
		r.members[member.UserID] = member
	}
	r.removePeers(func(p *peer) bool { return !r.isAdmitted(p.admission) })
	// An empty list that predates a CreateRoom call does not include that call's member.
	if len(members) == 0 && reopenCount == r.reopenCount {
		r.stop()
	}
	r.updateRouting(time.Now())
	return nil
}

// isAdmitted needs r.mutex.
func (r *room) isAdmitted(admission Admission) bool {
	member, isMember := r.members[admission.UserID]
	return isMember && member.Admission == admission
}

// removePeers closes the matching peers in the background. It needs r.mutex.
func (r *room) removePeers(isMatch func(*peer) bool) {
	r.peers = slices.DeleteFunc(r.peers, func(p *peer) bool {
		if !isMatch(p) {
			return false
		}
		for _, slot := range slices.Concat(p.audioSlots, p.videoSlots) {
			slot.setSource(nil)
		}
		r.workers.Go(p.close)
		return true
	})
}
