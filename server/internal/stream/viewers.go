package stream

import (
	"maps"
	"sync"
	"time"

	"github.com/google/uuid"
)

const (
	// viewerTimeout is how long a player counts as a viewer after its last request.
	viewerTimeout = 6 * time.Second
	// authorizationLifetime is how long a viewer keeps playing after a block or a sign-out.
	authorizationLifetime = 5 * time.Second
)

type viewerActivity struct {
	authorizedSessionID       uuid.UUID
	authorizedAt, requestedAt time.Time
}

// viewerSet holds the players of one broadcast, in the app and on the web.
type viewerSet struct {
	mutex        sync.Mutex
	activityByID map[uuid.UUID]viewerActivity
}

// recordRequest counts viewerID as watching. It calls authorize unless sessionID passed it last, within authorizationLifetime.
func (v *viewerSet) recordRequest(viewerID, sessionID uuid.UUID, now time.Time, authorize func() error) error {
	v.mutex.Lock()
	activity := v.activityByID[viewerID]
	v.mutex.Unlock()
	if activity.authorizedSessionID != sessionID || now.Sub(activity.authorizedAt) >= authorizationLifetime {
		if err := authorize(); err != nil {
			return err
		}
		activity.authorizedSessionID, activity.authorizedAt = sessionID, now
	}
	activity.requestedAt = now

	v.mutex.Lock()
	defer v.mutex.Unlock()
	if v.activityByID == nil {
		v.activityByID = map[uuid.UUID]viewerActivity{}
	}
	v.activityByID[viewerID] = activity
	return nil
}

// count also forgets the players that have stopped.
func (v *viewerSet) count(now time.Time) int {
	v.mutex.Lock()
	defer v.mutex.Unlock()
	maps.DeleteFunc(v.activityByID, func(_ uuid.UUID, activity viewerActivity) bool {
		return now.Sub(activity.requestedAt) > viewerTimeout
	})
	return len(v.activityByID)
}
