// Package auth signs users in with one-time codes and keeps their sessions.
package auth

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/clock"
	"highbeam/server/internal/mail"
	"highbeam/server/internal/model"
	"highbeam/server/internal/sms"
)

// Config holds the sign-in settings.
type Config struct {
	// Secret signs session tokens and keys the hashes of codes.
	Secret           string `env:"AUTH_SECRET,notEmpty"`
	HourlySendsPerIP int    `env:"SIGN_IN_HOURLY_SENDS_PER_IP" envDefault:"100"`
	// OperatorContact tells a suspended user where to appeal.
	OperatorContact string `env:"OPERATOR_CONTACT,notEmpty"`
}

// Service implements sign-in codes and sessions.
type Service struct {
	db             *gorm.DB
	clock          clock.Clock
	config         Config
	mailSender     mail.Sender
	smsSender      sms.Sender
	tokenKey       []byte
	revokeHandlers []func(ctx context.Context, sessionIDs []uuid.UUID)
}

// NewService returns a Service. With a nil smsSender it offers email only.
func NewService(db *gorm.DB, timeSource clock.Clock, config Config, mailSender mail.Sender, smsSender sms.Sender) *Service {
	service := &Service{db: db, clock: timeSource, config: config, mailSender: mailSender, smsSender: smsSender}
	service.tokenKey = service.ComputeHMAC("session-token-key")
	return service
}

// ComputeHMAC returns the keyed hash of parts. The first part names the use, so each use gets its own values.
func (s *Service) ComputeHMAC(parts ...string) []byte {
	hash := hmac.New(sha256.New, []byte(s.config.Secret))
	hash.Write([]byte(strings.Join(parts, "\x00")))
	return hash.Sum(nil)
}

// DeleteExpired removes expired codes, limit counters and sessions.
func (s *Service) DeleteExpired(ctx context.Context) error {
	db, now := s.db.WithContext(ctx), s.clock.Now()
	if err := db.Where("sent_at <= ?", now.Add(-codeLifetime)).Delete(&model.SignInCode{}).Error; err != nil {
		return fmt.Errorf("delete expired codes: %w", err)
	}
	if err := db.Where("created_at <= ?", now.Add(-counterWindow)).Delete(&model.SignInEvent{}).Error; err != nil {
		return fmt.Errorf("delete expired sign-in events: %w", err)
	}
	if err := db.Where("last_used_at <= ?", now.Add(-sessionLifetime)).Delete(&model.Session{}).Error; err != nil {
		return fmt.Errorf("delete expired sessions: %w", err)
	}
	return nil
}
