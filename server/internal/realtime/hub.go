package realtime

import (
	"context"
	"fmt"
	"log/slog"
	"sync"
	"sync/atomic"

	"github.com/gofiber/contrib/v3/websocket"
	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"

	"highbeam/server/internal/access"
	"highbeam/server/internal/httpapi"
)

// Hub is one WebSocket endpoint on one node.
type Hub struct {
	config   Config
	logger   *slog.Logger
	protocol *protocol
	handlers map[string]handlerFunc
	ready    Event[Empty]
	registry *registry
	broker   *broker
	presence *presence
	// revocationCount lets a socket detect a revocation that raced with its authentication.
	revocationCount atomic.Uint64

	// mutex guards isRunning, and orders additions to openSockets before Close waits for it.
	mutex        sync.Mutex
	isRunning    bool
	openSockets  sync.WaitGroup
	subscription *redis.PubSub
	stop         chan struct{}
	senders      sync.WaitGroup
	receiver     sync.WaitGroup
}

// NewHub serves config.Path on router and describes it in api's OpenAPI document.
// It does no I/O, and refuses sockets until Start.
func NewHub(router fiber.Router, api *httpapi.API, config Config) *Hub {
	logger := config.Logger.With("hub", config.Name)
	channelPrefix := "realtime:" + config.Name + ":"
	hub := &Hub{
		config:   config,
		logger:   logger,
		protocol: newProtocol(api.GetOpenAPI(), config.Name, config.Path),
		handlers: map[string]handlerFunc{},
		broker:   newBroker(config.Redis, channelPrefix+"commands", logger),
		presence: newPresence(config.Redis, channelPrefix+"online:", logger),
		stop:     make(chan struct{}),
	}
	hub.registry = newRegistry(hub.presence.setOnline)
	hub.ready = NewEvent[Empty](hub, typeReady)
	Handle(hub, typePing, access.SignedIn, func(context.Context, *Conn, Empty) (Empty, error) { return Empty{}, nil })

	// Any origin may connect: the credential is a token, which a browser never attaches by itself.
	router.Get(config.Path, websocket.New(hub.acceptSocket, websocket.Config{WriteBufferPool: &sync.Pool{}}))
	return hub
}

// Start subscribes to the other nodes' commands and begins to accept sockets. Call it once.
func (h *Hub) Start(ctx context.Context) error {
	subscription, err := h.broker.subscribe(ctx)
	if err != nil {
		return err
	}
	ctx = context.WithoutCancel(ctx)
	h.receiver.Go(func() { h.broker.runSubscriber(subscription, h.applyCommand) })
	h.senders.Go(func() { h.broker.runPublisher(ctx, h.stop) })
	h.senders.Go(func() { h.presence.runUpdater(ctx, subscription, h.stop) })

	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.subscription = subscription
	h.isRunning = true
	return nil
}

// Close closes every socket, waits for running handlers and close callbacks, and publishes their last events.
// It does nothing unless the hub is running.
func (h *Hub) Close() error {
	h.mutex.Lock()
	wasRunning := h.isRunning
	h.isRunning = false
	h.mutex.Unlock()
	if !wasRunning {
		return nil
	}

	closeAll(h.registry.listAll(), closeShutdown)
	h.openSockets.Wait()
	close(h.stop)
	h.senders.Wait()
	defer h.receiver.Wait()
	if err := h.subscription.Close(); err != nil {
		return fmt.Errorf("close Redis subscription: %w", err)
	}
	return nil
}

// IsOnline reports whether userID has an authenticated socket on any node. Without Redis it knows only this node.
func (h *Hub) IsOnline(ctx context.Context, userID uuid.UUID) bool {
	if conns := h.registry.listByUsers(userID); len(conns) > 0 {
		return true
	}
	isOnline, err := h.presence.isOnline(ctx, userID)
	if err != nil {
		h.logger.WarnContext(ctx, "read presence", "error", err)
	}
	return isOnline
}

// UnsubscribeUser removes the sockets of userID from topic, on every node.
func (h *Hub) UnsubscribeUser(userID uuid.UUID, topic string) {
	h.broadcast(command{Kind: commandUnsubscribeUser, UserIDs: []uuid.UUID{userID}, Topic: topic})
}

// CloseSessions closes the sockets of sessionIDs on every node. Call it after the revocation has committed.
func (h *Hub) CloseSessions(_ context.Context, sessionIDs []uuid.UUID) {
	h.broadcast(command{Kind: commandCloseSessions, SessionIDs: sessionIDs})
}

// trackSocket reports whether the hub is running. If so, conn.release must follow.
func (h *Hub) trackSocket(conn *Conn) bool {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.isRunning {
		h.openSockets.Add(1)
		h.registry.add(conn)
	}
	return h.isRunning
}

// CountSockets returns the number of sockets that are open on this node.
func (h *Hub) CountSockets() int {
	return len(h.registry.listAll())
}
