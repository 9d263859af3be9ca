package auth

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"math"
	"math/big"
	"strconv"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"highbeam/server/internal/apperror"
	"highbeam/server/internal/httpapi"
	"highbeam/server/internal/mail"
	"highbeam/server/internal/model"
)

const (
	codeLifetime   = 10 * time.Minute
	resendInterval = 30 * time.Second
)

// Errors of SendCode.
var (
	ErrCodeRequestedTooSoon = apperror.New(apperror.RateLimited, "code_requested_too_soon", "a code was sent less than 30 s ago")
	ErrDeliveryFailed       = apperror.New(apperror.Unavailable, "delivery_failed", "the code could not be delivered")
	errPhoneDisabled        = apperror.NewField("phone", "phone_disabled", "this server has no SMS gateway")
)

// CodePurpose separates codes, so that a code sent for one action is refused by every other.
type CodePurpose struct {
	Name string
	// Action completes the user-facing sentence "Use it to …".
	Action string
}

// SendCode replaces the destination's code for purpose with a new one and delivers it.
func (s *Service) SendCode(ctx context.Context, destination Destination, purpose CodePurpose) error {
	return s.sendCodeWithRole(ctx, destination, purpose, "")
}

func (s *Service) sendCodeWithRole(ctx context.Context, destination Destination, purpose CodePurpose, role model.Role) error {
	if !destination.IsEmail() && s.smsSender == nil {
		return errPhoneDisabled
	}
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return fmt.Errorf("generate code: %w", err)
	}
	code := fmt.Sprintf("%06d", number)
	row := model.SignInCode{
		Destination: string(destination),
		Purpose:     purpose.Name,
		CodeHash:    s.hashCode(destination, purpose, code),
		Role:        role,
		SentAt:      s.clock.Now(),
	}
	if err := s.storeCode(ctx, row); err != nil {
		return err
	}
	if err := s.deliverCode(ctx, destination, purpose, code); err != nil {
		return errors.Join(ErrDeliveryFailed, err, s.discardCode(context.WithoutCancel(ctx), row))
	}
	return nil
}

func (s *Service) hashCode(destination Destination, purpose CodePurpose, code string) []byte {
	return s.ComputeHMAC("code", purpose.Name, string(destination), code)
}

func (s *Service) storeCode(ctx context.Context, row model.SignInCode) error {
	counters := []counter{s.getSendCounter(Destination(row.Destination)), s.getIPCounter(httpapi.GetClientIP(ctx))}
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		for _, sendCounter := range counters {
			if err := sendCounter.lockAndCheck(tx, row.SentAt); err != nil {
				return err
			}
			if err := sendCounter.increment(tx, row.SentAt); err != nil {
				return err
			}
		}
		var previous model.SignInCode
		if err := tx.Find(&previous, "destination = ? AND purpose = ?", row.Destination, row.Purpose).Error; err != nil {
			return fmt.Errorf("find previous code: %w", err)
		}
		if remaining := previous.SentAt.Add(resendInterval).Sub(row.SentAt); remaining > 0 {
			seconds := strconv.Itoa(int(math.Ceil(remaining.Seconds())))
			return ErrCodeRequestedTooSoon.WithParams(map[string]string{"retryAfterSeconds": seconds})
		}
		return tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&row).Error
	})
}

// discardCode removes an undelivered code and its count, so that the user can retry at once.
func (s *Service) discardCode(ctx context.Context, row model.SignInCode) error {
	db, counterKey := s.db.WithContext(ctx), s.getSendCounter(Destination(row.Destination)).key
	return errors.Join(
		db.Where("sent_at = ?", row.SentAt).Delete(&row).Error,
		db.Delete(&model.SignInEvent{}, "counter_key = ? AND created_at = ?", counterKey, row.SentAt).Error,
	)
}

func (s *Service) deliverCode(ctx context.Context, destination Destination, purpose CodePurpose, code string) error {
	subject := code + " is your Highbeam code"
	body := subject + ". Use it to " + purpose.Action + " within 10 minutes. Never share it."
	if !destination.IsEmail() {
		return s.smsSender.Send(ctx, string(destination), body)
	}
	body += "\n\nIf you didn't ask for this code, you can ignore this email.\n"
	return s.mailSender.Send(ctx, mail.Message{To: string(destination), Subject: subject, Text: body})
}
