package auth

import (
	"context"
	"crypto/hmac"
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"highbeam/server/internal/apperror"
	"highbeam/server/internal/database"
	"highbeam/server/internal/model"
)

const maxCodeAttempts = 5

// ErrInvalidCode reports a code that is wrong, expired, used or out of attempts.
var ErrInvalidCode = apperror.New(apperror.Invalid, "invalid_code", "the code is wrong or expired")

// ConsumeCode checks typedCode and, if it is correct, runs onAccepted in the transaction that deletes it.
// If onAccepted fails, the code stays usable.
func (s *Service) ConsumeCode(
	ctx context.Context, destination Destination, purpose CodePurpose, typedCode string,
	onAccepted func(tx *gorm.DB, code model.SignInCode) error,
) error {
	now, failures := s.clock.Now(), s.getFailureCounter(destination)
	isAccepted := false
	err := database.RunTransaction(ctx, s.db, func(tx *gorm.DB) error {
		if err := failures.lockAndCheck(tx, now); err != nil {
			return err
		}
		var code model.SignInCode
		result := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).
			Where("destination = ? AND purpose = ?", destination, purpose.Name).
			Where("sent_at > ? AND attempt_count < ?", now.Add(-codeLifetime), maxCodeAttempts).Find(&code)
		if result.Error != nil || result.RowsAffected == 0 {
			return result.Error
		}
		isAccepted = hmac.Equal(code.CodeHash, s.hashCode(destination, purpose, ExtractDigits(typedCode)))
		if !isAccepted {
			// Returning nil commits the failed attempt.
			if err := tx.Model(&code).Update("attempt_count", code.AttemptCount+1).Error; err != nil {
				return fmt.Errorf("count code attempt: %w", err)
			}
			return failures.increment(tx, now)
		}
		if err := tx.Delete(&code).Error; err != nil {
			return fmt.Errorf("delete used code: %w", err)
		}
		return onAccepted(tx, code)
	})
	if err == nil && !isAccepted {
		return ErrInvalidCode
	}
	return err
}
