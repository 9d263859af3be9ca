package admin

import (
	"context"
	"crypto/aes"
	"crypto/cipher"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/pquerna/otp/hotp"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"highbeam/server/internal/apperror"
	"highbeam/server/internal/auth"
	"highbeam/server/internal/clock"
	"highbeam/server/internal/model"
	"highbeam/server/internal/websession"
)

const (
	totpPeriodSeconds = 30
	maxTOTPFailures   = 5
	totpLockDuration  = time.Hour
)

// Credentials creates admins and checks their authenticator codes.
type Credentials struct {
	db    *gorm.DB
	clock clock.Clock
	auth  *auth.Service
}

// NewCredentials returns Credentials whose encryption key derives from the secret of authService.
func NewCredentials(db *gorm.DB, timeSource clock.Clock, authService *auth.Service) *Credentials {
	return &Credentials{db: db, clock: timeSource, auth: authService}
}

// SaveAdmin creates the admin with email, or replaces that admin's name and secret and ends their sessions.
// totpSecret is in base32. It returns an error if email belongs to a driver or an employer.
func (s *Credentials) SaveAdmin(ctx context.Context, email auth.Destination, name, totpSecret string) (model.User, error) {
	secretCipher, err := s.buildCipher()
	if err != nil {
		return model.User{}, err
	}
	var admin model.User
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if admin, err = findOrCreateAdmin(tx, email); err != nil {
			return err
		}
		credential := model.AdminCredential{
			UserID: admin.ID, EncryptedTOTPSecret: secretCipher.Seal(nil, nil, []byte(totpSecret), admin.ID[:]),
		}
		if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&credential).Error; err != nil {
			return fmt.Errorf("save credential of admin %s: %w", admin.ID, err)
		}
		if err := tx.Model(&admin).Update("display_name", name).Error; err != nil {
			return fmt.Errorf("save name of admin %s: %w", admin.ID, err)
		}
		return websession.RevokeSessions(tx, admin.ID)
	})
	return admin, err
}

func findOrCreateAdmin(tx *gorm.DB, email auth.Destination) (model.User, error) {
	user, isFound, err := auth.FindUser(tx, email)
	switch {
	case err != nil:
		return user, err
	case !isFound:
		return auth.CreateUser(tx, email, model.RoleAdmin)
	case user.Role != model.RoleAdmin:
		return user, fmt.Errorf("email %s belongs to an account with role %s; an admin needs another address", email, user.Role)
	}
	return user, nil
}

// RevokeAdmin ends the console access of the admin with email. Their name stays in the audit log.
func (s *Credentials) RevokeAdmin(ctx context.Context, email auth.Destination) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		admin, isAdmin, err := findAdmin(tx.Where("email = ?", email))
		if err != nil {
			return err
		}
		if !isAdmin {
			return fmt.Errorf("no admin has the email %s", email)
		}
		return errors.Join(tx.Delete(&model.AdminCredential{UserID: admin.ID}).Error, websession.RevokeSessions(tx, admin.ID))
	})
}

// consumeTOTP accepts typedCode once. It returns auth.ErrInvalidCode for a wrong or used code,
// and ErrRateLimited for totpLockDuration after maxTOTPFailures failures.
func (s *Credentials) consumeTOTP(ctx context.Context, adminID uuid.UUID, typedCode string) error {
	now, isAccepted := s.clock.Now(), false
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var credential model.AdminCredential
		err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).Take(&credential, "user_id = ?", adminID).Error
		if err != nil {
			return fmt.Errorf("lock credential of admin %s: %w", adminID, err)
		}
		if now.Sub(credential.LastFailureAt) >= totpLockDuration {
			credential.FailureCount = 0
		}
		if credential.FailureCount >= maxTOTPFailures {
			return apperror.ErrRateLimited
		}
		secret, err := s.decryptSecret(credential)
		if err != nil {
			return err
		}
		var step int64
		if step, isAccepted = findTOTPStep(secret, auth.ExtractDigits(typedCode), now, credential.LastTOTPStep); isAccepted {
			credential.LastTOTPStep, credential.FailureCount = step, 0
		} else {
			credential.FailureCount, credential.LastFailureAt = credential.FailureCount+1, now
		}
		return tx.Save(&credential).Error
	})
	if err == nil && !isAccepted {
		return auth.ErrInvalidCode
	}
	return err
}

// findTOTPStep returns the time step of code, if it is after lastUsedStep and at most one step from now.
func findTOTPStep(secret, code string, now time.Time, lastUsedStep int64) (step int64, isFound bool) {
	currentStep := now.Unix() / totpPeriodSeconds
	for step = max(currentStep-1, lastUsedStep+1); step <= currentStep+1; step++ {
		if hotp.Validate(code, uint64(max(step, 0)), secret) {
			return step, true
		}
	}
	return 0, false
}

func (s *Credentials) decryptSecret(credential model.AdminCredential) (string, error) {
	secretCipher, err := s.buildCipher()
	if err != nil {
		return "", err
	}
	secret, err := secretCipher.Open(nil, nil, credential.EncryptedTOTPSecret, credential.UserID[:])
	if err != nil {
		return "", fmt.Errorf("decrypt TOTP secret of admin %s (after a change of AUTH_SECRET, run create-admin again): %w", credential.UserID, err)
	}
	return string(secret), nil
}

func (s *Credentials) buildCipher() (cipher.AEAD, error) {
	block, err := aes.NewCipher(s.auth.ComputeHMAC("admin-totp-key"))
	if err != nil {
		return nil, fmt.Errorf("create TOTP secret cipher: %w", err)
	}
	return cipher.NewGCMWithRandomNonce(block)
}
