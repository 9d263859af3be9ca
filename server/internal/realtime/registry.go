package realtime

import (
	"maps"
	"slices"
	"sync"

	"github.com/google/uuid"
)

// registry indexes this node's sockets by user and by topic.
type registry struct {
	// onPresenceChange is called, with mutex held, when a user gains a first socket or loses the last one.
	onPresenceChange func(userID uuid.UUID, isOnline bool)

	mutex sync.RWMutex
	// topicsByConn has a key for every open socket, authenticated or not.
	topicsByConn map[*Conn][]string
	// connsByUser lists authenticated sockets, oldest first.
	connsByUser  map[uuid.UUID][]*Conn
	connsByTopic map[string]map[*Conn]struct{}
}

func newRegistry(onPresenceChange func(userID uuid.UUID, isOnline bool)) *registry {
	return &registry{
		onPresenceChange: onPresenceChange,
		topicsByConn:     map[*Conn][]string{},
		connsByUser:      map[uuid.UUID][]*Conn{},
		connsByTopic:     map[string]map[*Conn]struct{}{},
	}
}

func (r *registry) add(conn *Conn) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.topicsByConn[conn] = nil
}

// addToUser makes conn receive its user's events, and returns the user's oldest sockets beyond maxSocketCount.
func (r *registry) addToUser(conn *Conn, maxSocketCount int) []*Conn {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	userID := conn.identity.UserID
	conns := append(r.connsByUser[userID], conn)
	r.connsByUser[userID] = conns
	if len(conns) == 1 {
		r.onPresenceChange(userID, true)
	}
	return slices.Clone(conns[:max(0, len(conns)-maxSocketCount)])
}

func (r *registry) remove(conn *Conn) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	for _, topic := range r.topicsByConn[conn] {
		r.removeFromTopic(conn, topic)
	}
	delete(r.topicsByConn, conn)

	userID := conn.identity.UserID
	conns := r.connsByUser[userID]
	index := slices.Index(conns, conn)
	if index < 0 {
		return
	}
	r.connsByUser[userID] = slices.Delete(conns, index, index+1)
	if len(conns) == 1 {
		delete(r.connsByUser, userID)
		r.onPresenceChange(userID, false)
	}
}

func (r *registry) subscribe(conn *Conn, topic string) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	topics, isOpen := r.topicsByConn[conn]
	if !isOpen || slices.Contains(topics, topic) {
		return
	}
	r.topicsByConn[conn] = append(topics, topic)
	if r.connsByTopic[topic] == nil {
		r.connsByTopic[topic] = map[*Conn]struct{}{}
	}
	r.connsByTopic[topic][conn] = struct{}{}
}

func (r *registry) unsubscribe(conn *Conn, topic string) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	topics := r.topicsByConn[conn]
	if index := slices.Index(topics, topic); index >= 0 {
		r.topicsByConn[conn] = slices.Delete(topics, index, index+1)
		r.removeFromTopic(conn, topic)
	}
}

// removeFromTopic requires r.mutex.
func (r *registry) removeFromTopic(conn *Conn, topic string) {
	delete(r.connsByTopic[topic], conn)
	if len(r.connsByTopic[topic]) == 0 {
		delete(r.connsByTopic, topic)
	}
}

func (r *registry) isSubscribed(conn *Conn, topic string) bool {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	return slices.Contains(r.topicsByConn[conn], topic)
}

func (r *registry) listAll() []*Conn {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	return slices.Collect(maps.Keys(r.topicsByConn))
}

// listByUsers returns each socket once, even if userIDs has duplicates.
func (r *registry) listByUsers(userIDs ...uuid.UUID) []*Conn {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	var conns []*Conn
	isListed := make(map[uuid.UUID]bool, len(userIDs))
	for _, userID := range userIDs {
		if !isListed[userID] {
			isListed[userID] = true
			conns = append(conns, r.connsByUser[userID]...)
		}
	}
	return conns
}

func (r *registry) listByTopic(topic string, excludedUserIDs []uuid.UUID) []*Conn {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	var conns []*Conn
	for conn := range r.connsByTopic[topic] {
		if !slices.Contains(excludedUserIDs, conn.identity.UserID) {
			conns = append(conns, conn)
		}
	}
	return conns
}

func (r *registry) listBySessions(sessionIDs []uuid.UUID) []*Conn {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	var conns []*Conn
	for _, userConns := range r.connsByUser {
		for _, conn := range userConns {
			if slices.Contains(sessionIDs, conn.identity.SessionID) {
				conns = append(conns, conn)
			}
		}
	}
	return conns
}
