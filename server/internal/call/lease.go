package call

import (
	"context"
	"fmt"
	"sync"
	"time"

	"github.com/lib/pq"
	"gorm.io/gorm"

	"highbeam/server/internal/realtime"
	"highbeam/server/internal/sfu"
)

const (
	// participantLease keeps the slot of a caller whose socket has dropped, or whose node has crashed.
	participantLease = 35 * time.Second
	renewalInterval  = 5 * time.Second
)

// Start begins to renew and expire the participants' leases.
func (s *Service) Start(ctx context.Context) error {
	ctx, cancel := context.WithCancel(ctx)
	var renewals sync.WaitGroup
	s.stopRenewals = func() {
		cancel()
		renewals.Wait()
	}
	renewals.Go(func() {
		for {
			select {
			case <-ctx.Done():
				return
			case <-time.After(renewalInterval):
			}
			if err := s.RenewLeases(ctx); err != nil && ctx.Err() == nil {
				s.logger.WarnContext(ctx, "renew call leases", "error", err)
			}
		}
	})
	return nil
}

// Stop waits for a renewal in progress.
func (s *Service) Stop() error {
	s.stopRenewals()
	return nil
}

// RenewLeases extends the lease of each participant with a socket on this node, then removes the expired ones.
func (s *Service) RenewLeases(ctx context.Context) error {
	var userIDs, joinIDs pq.StringArray
	s.mutex.Lock()
	for _, admission := range s.admissionsByConn {
		userIDs, joinIDs = append(userIDs, admission.UserID.String()), append(joinIDs, admission.ID.String())
	}
	s.mutex.Unlock()

	now := s.clock.Now()
	if len(userIDs) > 0 {
		// A locked row is being rejoined or removed. Skipping it avoids a deadlock with that transaction.
		err := s.db.WithContext(ctx).Exec(`
			UPDATE call_participants SET expires_at = ? WHERE user_id IN (
				SELECT user_id FROM call_participants
				WHERE (user_id, join_id) IN (SELECT * FROM unnest(?::uuid[], ?::uuid[]))
					AND EXISTS (SELECT FROM sessions WHERE sessions.id = session_id)
				FOR UPDATE SKIP LOCKED)`, now.Add(participantLease), userIDs, joinIDs).Error
		if err != nil {
			return fmt.Errorf("renew %d leases: %w", len(userIDs), err)
		}
	}
	return s.removeParticipants(ctx, gorm.Expr("expires_at <= ?", now), removalSilent)
}

// trackAdmission renews admission until conn closes.
func (s *Service) trackAdmission(conn *realtime.Conn, admission sfu.Admission) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.admissionsByConn[conn] = admission
	conn.OnClose("call", func(context.Context) { s.forgetConn(conn) })
}

func (s *Service) untrackAdmission(conn *realtime.Conn, admission sfu.Admission) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.admissionsByConn[conn] == admission {
		delete(s.admissionsByConn, conn)
	}
}

func (s *Service) forgetConn(conn *realtime.Conn) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	delete(s.admissionsByConn, conn)
	delete(s.watchedByConn, conn)
}
