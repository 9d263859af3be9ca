package notification

import (
	"cmp"
	"fmt"
	"slices"
	"strings"

	"github.com/go-json-experiment/json"
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"highbeam/server/internal/access"
	"highbeam/server/internal/model"
	"highbeam/server/internal/text"
)

const (
	maxTitleGraphemes = 120
	maxBodyGraphemes  = 300
	insertBatchSize   = 1000
)

// Input describes one notification, in the user's words. Compose a text that holds names with text.FormatSentence.
type Input struct {
	UserID uuid.UUID
	// ActorID is the user who caused it, or the zero value for the system.
	ActorID  uuid.UUID
	Category model.NotificationCategory
	Title    string
	Body     string
	// LinkPath is the deep-link path of the screen that a tap opens, such as /j/<id>.
	LinkPath string
	// DedupeKey makes a repeat for the same user a no-op. Empty means that every call notifies.
	DedupeKey string
}

// candidate is an Input as the SQL in this file reads it.
type candidate struct {
	ID        uuid.UUID                  `json:"id"`
	UserID    uuid.UUID                  `json:"user_id"`
	ActorID   uuid.UUID                  `json:"actor_id,omitzero"`
	Category  model.NotificationCategory `json:"category"`
	Title     string                     `json:"title"`
	Body      string                     `json:"body"`
	LinkPath  string                     `json:"link_path"`
	DedupeKey string                     `json:"dedupe_key"`
}

// delivery is a candidate that reaches its user, with the facts that decide how it is announced.
type delivery struct {
	model.Notification
	IsFromEmployer bool
	IsOptedOut     bool
	HasDevice      bool
}

// allowedCandidatesSQL drops a candidate whose user is inactive, is the actor, or has a block with the actor.
const allowedCandidatesSQL = `
	SELECT candidate.* FROM jsonb_to_recordset(?::jsonb) AS candidate (
		id uuid, user_id uuid, actor_id uuid, category text, title text, body text, link_path text, dedupe_key text)
	WHERE ? AND candidate.actor_id IS DISTINCT FROM candidate.user_id AND ?`

const insertCandidatesSQL = `
	INSERT INTO notifications (id, user_id, actor_id, category, title, body, link_path, dedupe_key, created_at)
	SELECT allowed.*, ? FROM (?) allowed ON CONFLICT (user_id, dedupe_key) DO NOTHING RETURNING *`

const listDeliveriesSQL = `
	WITH accepted AS (?)
	SELECT accepted.*,
		coalesce((SELECT role = 'employer' FROM users WHERE users.id = accepted.actor_id), false) AS is_from_employer,
		EXISTS (SELECT FROM notification_opt_outs opt_out
			WHERE opt_out.user_id = accepted.user_id AND opt_out.category = accepted.category) AS is_opted_out,
		EXISTS (SELECT FROM sessions WHERE sessions.user_id = accepted.user_id AND push_token IS NOT NULL) AS has_device
	FROM accepted`

// Create adds a notification to an inbox, and announces it after tx commits.
// tx must come from database.RunTransaction.
func (s *Service) Create(tx *gorm.DB, input Input) error {
	return s.CreateMany(tx, []Input{input})
}

// CreateMany is Create for a fan-out. It runs two statements for each 1,000 inputs.
func (s *Service) CreateMany(tx *gorm.DB, inputs []Input) error {
	for batch := range slices.Chunk(inputs, insertBatchSize) {
		candidates, err := selectAllowedCandidates(batch)
		if err != nil {
			return err
		}
		deliveries, err := listDeliveries(tx, gorm.Expr(insertCandidatesSQL, s.clock.Now(), candidates))
		if err != nil {
			return err
		}
		s.publishAfterCommit(tx, deliveries)
		if err := s.createPendingPushes(tx, deliveries); err != nil {
			return err
		}
	}
	return nil
}

// CreatePush sends a push after tx commits, without an inbox entry. It ignores input.DedupeKey.
func (s *Service) CreatePush(tx *gorm.DB, input Input) error {
	if s.pushSender == nil {
		return nil
	}
	candidates, err := selectAllowedCandidates([]Input{input})
	if err != nil {
		return err
	}
	deliveries, err := listDeliveries(tx, candidates)
	if err != nil {
		return err
	}
	return s.createPendingPushes(tx, deliveries)
}

func selectAllowedCandidates(inputs []Input) (clause.Expr, error) {
	candidates := make([]candidate, len(inputs))
	for index, input := range inputs {
		id := model.NewID()
		candidates[index] = candidate{
			ID:        id,
			UserID:    input.UserID,
			ActorID:   input.ActorID,
			Category:  input.Category,
			Title:     text.Truncate(input.Title, maxTitleGraphemes),
			Body:      text.Truncate(text.CollapseSpaces(input.Body), maxBodyGraphemes),
			LinkPath:  "/" + strings.TrimPrefix(input.LinkPath, "/"),
			DedupeKey: cmp.Or(input.DedupeKey, id.String()),
		}
	}
	encoded, err := json.Marshal(candidates)
	if err != nil {
		return clause.Expr{}, fmt.Errorf("encode %d notifications: %w", len(inputs), err)
	}
	return gorm.Expr(allowedCandidatesSQL, string(encoded),
		access.IsActiveUser("candidate.user_id"), access.IsUnblockedPair("candidate.user_id", "candidate.actor_id")), nil
}

func listDeliveries(tx *gorm.DB, source clause.Expr) ([]delivery, error) {
	var deliveries []delivery
	if err := tx.Raw(listDeliveriesSQL, source).Scan(&deliveries).Error; err != nil {
		return nil, fmt.Errorf("create notifications: %w", err)
	}
	return deliveries, nil
}
