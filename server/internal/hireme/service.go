// Package hireme keeps the cards with which drivers announce that they are looking for work.
package hireme

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"highbeam/server/internal/apperror"
	"highbeam/server/internal/city"
	"highbeam/server/internal/clock"
	"highbeam/server/internal/database"
	"highbeam/server/internal/model"
	"highbeam/server/internal/notification"
	"highbeam/server/internal/pagination"
	"highbeam/server/internal/text"
)

const cardLifetime = 30 * 24 * time.Hour

var (
	errLicenceRejected = apperror.New(apperror.Forbidden, "licence_rejected", "a driver whose verification is rejected cannot post a card")
	errCardWithdrawn   = apperror.New(apperror.Conflict, "card_withdrawn", "a withdrawn card cannot be renewed")
)

// Service implements hire-me cards.
type Service struct {
	db            *gorm.DB
	clock         clock.Clock
	notifications *notification.Service
}

// NewService returns a Service.
func NewService(db *gorm.DB, timeSource clock.Clock, notifications *notification.Service) *Service {
	return &Service{db: db, clock: timeSource, notifications: notifications}
}

// CreateCard posts a card and withdraws the previous one. A retry with the same request.ID changes nothing.
func (s *Service) CreateCard(ctx context.Context, driverID uuid.UUID, request CreateHireMeCardRequest) (OwnHireMeCard, error) {
	if _, err := city.Validate("cityId", request.CityID); err != nil {
		return OwnHireMeCard{}, err
	}
	cardID := model.ResolveID(request.ID)
	var card model.HireMeCard
	err := database.RunTransaction(ctx, s.db, func(tx *gorm.DB) error {
		if err := lockEligibleDriver(tx, driverID); err != nil {
			return err
		}
		existing := tx.Find(&card, "id = ?", cardID)
		if existing.Error != nil {
			return fmt.Errorf("find card %s: %w", cardID, existing.Error)
		}
		if existing.RowsAffected > 0 {
			if card.DriverID != driverID {
				return apperror.ErrNotFound
			}
			return nil
		}
		if err := replaceHiddenBusinesses(tx, driverID, request.HiddenPageIDs); err != nil {
			return err
		}
		card = model.HireMeCard{
			ID: cardID, DriverID: driverID, Headline: text.CollapseSpaces(request.Headline),
			CityID: request.CityID, JobType: request.JobType, AvailableFrom: request.AvailableFrom,
		}
		return s.activateCard(tx, &card)
	})
	return buildOwnCard(card, s.clock.Now()), err
}

// RenewCard restarts the lifetime of an active or expired card, and withdraws any other.
func (s *Service) RenewCard(ctx context.Context, driverID, cardID uuid.UUID) (OwnHireMeCard, error) {
	var card model.HireMeCard
	err := database.RunTransaction(ctx, s.db, func(tx *gorm.DB) error {
		if err := lockEligibleDriver(tx, driverID); err != nil {
			return err
		}
		err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).
			Take(&card, "id = ? AND driver_id = ?", cardID, driverID).Error
		if err != nil {
			return database.ReplaceNotFound(err, apperror.ErrNotFound)
		}
		if card.Status == model.CardWithdrawn {
			return errCardWithdrawn
		}
		return s.activateCard(tx, &card)
	})
	return buildOwnCard(card, s.clock.Now()), err
}

// WithdrawCard withdraws the driver's card cardID. It succeeds for a card that is no longer active.
func (s *Service) WithdrawCard(ctx context.Context, driverID, cardID uuid.UUID) error {
	db := s.db.WithContext(ctx)
	if err := db.Take(&model.HireMeCard{}, "id = ? AND driver_id = ?", cardID, driverID).Error; err != nil {
		return database.ReplaceNotFound(err, apperror.ErrNotFound)
	}
	return WithdrawActiveCard(db.Where("id = ?", cardID), driverID, s.clock.Now())
}

// ListOwnCards returns the driver's cards, newest first.
func (s *Service) ListOwnCards(ctx context.Context, driverID uuid.UUID, params pagination.Params) (pagination.Page[OwnHireMeCard], error) {
	page, err := pagination.FindNewest(s.db.WithContext(ctx).Where("driver_id = ?", driverID), params, "posted_at", "id", getCardKey)
	now := s.clock.Now()
	return pagination.MapPage(page, func(card model.HireMeCard) OwnHireMeCard { return buildOwnCard(card, now) }), err
}

// FindActiveCard returns the card of driverID that is active at now, or nil.
func FindActiveCard(tx *gorm.DB, driverID uuid.UUID, now time.Time) (*OwnHireMeCard, error) {
	var card model.HireMeCard
	result := tx.Find(&card, "driver_id = ? AND status = 'active' AND expires_at > ?", driverID, now)
	if result.Error != nil || result.RowsAffected == 0 {
		return nil, result.Error
	}
	return new(buildOwnCard(card, now)), nil
}

// WithdrawActiveCard ends the active card of driverID, if there is one. A lapsed card becomes expired.
func WithdrawActiveCard(tx *gorm.DB, driverID uuid.UUID, now time.Time) error {
	err := tx.Model(&model.HireMeCard{}).Where("driver_id = ? AND status = 'active'", driverID).
		Update("status", gorm.Expr("CASE WHEN expires_at > ? THEN 'withdrawn' ELSE 'expired' END", now)).Error
	if err != nil {
		return fmt.Errorf("withdraw card of driver %s: %w", driverID, err)
	}
	return nil
}

// RemoveCard deletes the card cardID for a moderator.
func RemoveCard(tx *gorm.DB, cardID uuid.UUID) error {
	return tx.Delete(&model.HireMeCard{}, "id = ?", cardID).Error
}

// DeleteUserData deletes the cards, card views and hidden businesses that refer to userID.
func DeleteUserData(tx *gorm.DB, userID uuid.UUID) error {
	err := tx.Exec(`WITH cards AS (DELETE FROM hire_me_cards WHERE driver_id = @id),
		views AS (DELETE FROM hire_me_card_views WHERE employer_id = @id)
		DELETE FROM hidden_businesses WHERE driver_id = @id OR owner_id = @id`, map[string]any{"id": userID}).Error
	if err != nil {
		return fmt.Errorf("delete hire-me data of user %s: %w", userID, err)
	}
	return nil
}

func (s *Service) activateCard(tx *gorm.DB, card *model.HireMeCard) error {
	now := s.clock.Now()
	if err := WithdrawActiveCard(tx, card.DriverID, now); err != nil {
		return err
	}
	card.Status, card.PostedAt, card.ExpiresAt, card.IsReminderSent = model.CardActive, now, now.Add(cardLifetime), false
	if err := tx.Save(card).Error; err != nil {
		return fmt.Errorf("save card %s: %w", card.ID, err)
	}
	return nil
}

// LockProfile returns the profile of driverID and locks it until tx ends. The lock orders a
// driver's card posts, profile edits and licence reviews.
func LockProfile(tx *gorm.DB, driverID uuid.UUID) (model.DriverProfile, error) {
	var profile model.DriverProfile
	err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).Take(&profile, "user_id = ?", driverID).Error
	return profile, database.ReplaceNotFound(err, apperror.ErrNotFound)
}

func lockEligibleDriver(tx *gorm.DB, driverID uuid.UUID) error {
	profile, err := LockProfile(tx, driverID)
	if err == nil && profile.Verification == model.VerificationRejected {
		return errLicenceRejected
	}
	return err
}

func getCardKey(card model.HireMeCard) pagination.TimeKey {
	return pagination.TimeKey{Time: card.PostedAt, ID: card.ID}
}
