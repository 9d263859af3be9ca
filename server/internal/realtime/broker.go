package realtime

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync/atomic"
	"time"

	"github.com/go-json-experiment/json"
	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

const (
	brokerQueueLength   = 8192
	maxPublishBatchSize = 256
	resyncRetryInterval = time.Second
)

// broker exchanges commands with the other nodes over one Redis pub/sub channel.
// Pub/sub stores nothing, so a node that may have missed or dropped a command triggers commandResync.
type broker struct {
	client  redis.UniversalClient
	channel string
	nodeID  uuid.UUID
	logger  *slog.Logger
	queue   chan []byte
	// hasDroppedCommands is set until the other nodes have been sent commandResync.
	hasDroppedCommands atomic.Bool
}

func newBroker(client redis.UniversalClient, channel string, logger *slog.Logger) *broker {
	return &broker{
		client:  client,
		channel: channel,
		nodeID:  uuid.New(),
		logger:  logger,
		queue:   make(chan []byte, brokerQueueLength),
	}
}

// enqueue never blocks, so a slow or stopped Redis delays no handler.
func (b *broker) enqueue(cmd command) {
	cmd.NodeID = b.nodeID
	data, err := json.Marshal(cmd)
	if err != nil {
		b.recordDrop(err)
		return
	}
	select {
	case b.queue <- data:
	default:
		b.recordDrop(fmt.Errorf("queue of %d commands is full", brokerQueueLength))
	}
}

func (b *broker) recordDrop(err error) {
	if !b.hasDroppedCommands.Swap(true) {
		b.logger.Warn("commands for other nodes were dropped", "error", err)
	}
}

// runPublisher publishes queued commands in order. When stop is closed it flushes the queue and returns.
func (b *broker) runPublisher(ctx context.Context, stop <-chan struct{}) {
	ticker := time.NewTicker(resyncRetryInterval)
	defer ticker.Stop()
	for {
		select {
		case data := <-b.queue:
			b.publishBatch(ctx, data)
		case <-ticker.C:
			if b.hasDroppedCommands.Swap(false) {
				b.enqueue(command{Kind: commandResync})
			}
		case <-stop:
			for len(b.queue) > 0 {
				b.publishBatch(ctx, <-b.queue)
			}
			return
		}
	}
}

// publishBatch publishes first and the commands queued behind it in one round trip.
func (b *broker) publishBatch(ctx context.Context, first []byte) {
	pipeline := b.client.Pipeline()
	pipeline.Publish(ctx, b.channel, first)
	for len(b.queue) > 0 && pipeline.Len() < maxPublishBatchSize {
		pipeline.Publish(ctx, b.channel, <-b.queue)
	}
	if _, err := pipeline.Exec(ctx); err != nil {
		b.recordDrop(err)
	}
}

// subscribe returns after Redis has confirmed the subscription.
func (b *broker) subscribe(ctx context.Context) (*redis.PubSub, error) {
	subscription := b.client.Subscribe(ctx, b.channel)
	if _, err := subscription.Receive(ctx); err != nil {
		return nil, errors.Join(fmt.Errorf("subscribe to Redis channel %q: %w", b.channel, err), subscription.Close())
	}
	return subscription, nil
}

// runSubscriber passes the other nodes' commands to apply until subscription is closed.
func (b *broker) runSubscriber(subscription *redis.PubSub, apply func(command)) {
	for received := range subscription.ChannelWithSubscriptions() {
		switch received := received.(type) {
		case *redis.Subscription:
			// go-redis subscribes again after a reconnect, and whatever was published in between is lost.
			if received.Channel == b.channel {
				b.logger.Warn("Redis subscription was interrupted")
				apply(command{Kind: commandResync})
			}
		case *redis.Message:
			var cmd command
			if err := json.Unmarshal([]byte(received.Payload), &cmd); err != nil {
				b.logger.Error("decode command", "error", err)
			} else if cmd.NodeID != b.nodeID {
				apply(cmd)
			}
		}
	}
}
