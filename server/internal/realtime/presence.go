package realtime

import (
	"context"
	"fmt"
	"log/slog"
	"sync"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

// presence tells the other nodes which users have a socket on this one.
// The node subscribes to one silent Redis channel per connected user, and a user is online while that channel has a
// subscriber. Redis drops a crashed node's subscriptions and go-redis restores them after a Redis restart, so there
// are no keys to expire.
type presence struct {
	client        redis.UniversalClient
	channelPrefix string
	logger        *slog.Logger
	changed       chan struct{}

	mutex          sync.Mutex
	pendingChanges map[uuid.UUID]bool
}

func newPresence(client redis.UniversalClient, channelPrefix string, logger *slog.Logger) *presence {
	return &presence{
		client:         client,
		channelPrefix:  channelPrefix,
		logger:         logger,
		changed:        make(chan struct{}, 1),
		pendingChanges: map[uuid.UUID]bool{},
	}
}

// setOnline records a change for runUpdater. It never blocks.
func (p *presence) setOnline(userID uuid.UUID, isOnline bool) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.pendingChanges[userID] = isOnline
	select {
	case p.changed <- struct{}{}:
	default:
	}
}

func (p *presence) isOnline(ctx context.Context, userID uuid.UUID) (bool, error) {
	channel := p.channelPrefix + userID.String()
	subscriberCounts, err := p.client.PubSubNumSub(ctx, channel).Result()
	if err != nil {
		return false, fmt.Errorf("count subscribers of Redis channel %q: %w", channel, err)
	}
	return subscriberCounts[channel] > 0, nil
}

// runUpdater applies recorded changes to subscription until stop is closed.
func (p *presence) runUpdater(ctx context.Context, subscription *redis.PubSub, stop <-chan struct{}) {
	for {
		select {
		case <-p.changed:
			// After an error go-redis keeps the channel list, and applies it when it reconnects.
			onlineChannels, offlineChannels := p.takeChanges()
			if len(onlineChannels) > 0 {
				p.logError(subscription.Subscribe(ctx, onlineChannels...))
			}
			if len(offlineChannels) > 0 {
				p.logError(subscription.Unsubscribe(ctx, offlineChannels...))
			}
		case <-stop:
			return
		}
	}
}

func (p *presence) takeChanges() (onlineChannels, offlineChannels []string) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	for userID, isOnline := range p.pendingChanges {
		if isOnline {
			onlineChannels = append(onlineChannels, p.channelPrefix+userID.String())
		} else {
			offlineChannels = append(offlineChannels, p.channelPrefix+userID.String())
		}
	}
	clear(p.pendingChanges)
	return onlineChannels, offlineChannels
}

func (p *presence) logError(err error) {
	if err != nil {
		p.logger.Warn("update presence", "error", err)
	}
}
