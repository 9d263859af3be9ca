package support

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"highbeam/server/internal/apperror"
	"highbeam/server/internal/database"
	"highbeam/server/internal/model"
	"highbeam/server/internal/notification"
)

// maxReplyCount bounds the response of GetTicket, which is not paged. An admin can always reply.
const maxReplyCount = 100

var errTicketFull = apperror.New(apperror.Conflict, "ticket_full", fmt.Sprintf("the ticket has the maximum of %d replies", maxReplyCount))

var errReplyIDInUse = apperror.NewField("id", "invalid", "id belongs to a reply of another ticket or author")

// LockTicket returns the ticket ticketID, locked until tx ends, or ErrNotFound.
func LockTicket(tx *gorm.DB, ticketID uuid.UUID) (model.SupportTicket, error) {
	var ticket model.SupportTicket
	err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).Take(&ticket, "id = ?", ticketID).Error
	return ticket, database.ReplaceNotFound(err, apperror.ErrNotFound)
}

// CreateUserReply adds a message to a ticket of userID, and returns the ticket to the queue.
func (s *Service) CreateUserReply(ctx context.Context, userID, ticketID uuid.UUID, request CreateTicketReplyRequest) error {
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) error {
		ticket, err := LockTicket(tx, ticketID)
		if err != nil {
			return err
		}
		if ticket.UserID != userID {
			return apperror.ErrNotFound
		}
		isInserted, err := s.insertReply(tx, ticket, userID, request)
		if isInserted && ticket.ReplyCount >= maxReplyCount {
			return errTicketFull
		}
		return err
	})
}

// CreateAdminReply adds an admin's message to a ticket from LockTicket, and notifies its user.
// It reports false for a retry with the same request.ID. tx must come from database.RunTransaction.
func (s *Service) CreateAdminReply(tx *gorm.DB, ticket model.SupportTicket, adminID uuid.UUID, request CreateTicketReplyRequest) (bool, error) {
	isInserted, err := s.insertReply(tx, ticket, adminID, request)
	if err != nil || !isInserted {
		return false, err
	}
	return true, s.notifications.Create(tx, notification.Input{
		UserID: ticket.UserID, Category: model.NotificationSupportReply,
		Title: "Highbeam support replied", Body: request.Body, LinkPath: "/support/tickets/" + ticket.ID.String(),
	})
}

// SetTicketStatus closes or reopens the ticket ticketID.
func (s *Service) SetTicketStatus(tx *gorm.DB, ticketID uuid.UUID, status model.TicketStatus) error {
	err := tx.Model(&model.SupportTicket{}).Where("id = ? AND status <> ?", ticketID, status).
		Updates(map[string]any{"status": status, "status_changed_at": s.clock.Now()}).Error
	if err != nil {
		return fmt.Errorf("set status of ticket %s to %s: %w", ticketID, status, err)
	}
	return nil
}

// insertReply stores the reply and opens the ticket. It reports false, and changes nothing, for a retry with the same request.ID.
func (s *Service) insertReply(tx *gorm.DB, ticket model.SupportTicket, authorID uuid.UUID, request CreateTicketReplyRequest) (bool, error) {
	reply := model.SupportReply{ID: model.ResolveID(request.ID), TicketID: ticket.ID, AuthorID: authorID, Body: request.Body}
	result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&reply)
	if result.Error != nil {
		return false, fmt.Errorf("create reply %s: %w", reply.ID, result.Error)
	}
	if result.RowsAffected == 0 {
		err := tx.Take(&model.SupportReply{}, "id = ? AND ticket_id = ? AND author_id = ?", reply.ID, ticket.ID, authorID).Error
		return false, database.ReplaceNotFound(err, errReplyIDInUse)
	}
	isAnswered := authorID != ticket.UserID
	if isAnswered || ticket.IsAnswered || ticket.Status == model.TicketClosed {
		ticket.StatusChangedAt = reply.CreatedAt
	}
	ticket.Status, ticket.IsAnswered = model.TicketOpen, isAnswered
	ticket.ReplyCount++
	if err := tx.Save(&ticket).Error; err != nil {
		return false, fmt.Errorf("update ticket %s: %w", ticket.ID, err)
	}
	return true, nil
}
