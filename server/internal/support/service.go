// Package support keeps support tickets and their replies.
package support

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"highbeam/server/internal/apperror"
	"highbeam/server/internal/clock"
	"highbeam/server/internal/database"
	"highbeam/server/internal/model"
	"highbeam/server/internal/notification"
	"highbeam/server/internal/pagination"
)

// Service owns the ticket tables.
type Service struct {
	db            *gorm.DB
	clock         clock.Clock
	notifications *notification.Service
}

// NewService returns a Service.
func NewService(db *gorm.DB, timeSource clock.Clock, notifications *notification.Service) *Service {
	return &Service{db: db, clock: timeSource, notifications: notifications}
}

// CreateTicket opens a ticket for userID. A retry with the same request.ID returns the first ticket.
func (s *Service) CreateTicket(ctx context.Context, userID uuid.UUID, request CreateTicketRequest) (TicketDetail, error) {
	now := s.clock.Now()
	ticket := model.SupportTicket{
		ID: model.ResolveID(request.ID), UserID: userID, Category: request.Category, Message: request.Message,
		DeviceInfo: request.DeviceInfo, Status: model.TicketOpen, CreatedAt: now, StatusChangedAt: now,
	}
	if err := s.db.WithContext(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&ticket).Error; err != nil {
		return TicketDetail{}, fmt.Errorf("create ticket %s: %w", ticket.ID, err)
	}
	return s.GetTicket(ctx, userID, ticket.ID)
}

// ListTickets returns one page of the tickets of userID.
func (s *Service) ListTickets(ctx context.Context, userID uuid.UUID, params pagination.Params) (pagination.Page[TicketSummary], error) {
	page, err := pagination.FindNewest(s.db.WithContext(ctx).Where("user_id = ?", userID), params, "status_changed_at", "id",
		func(ticket model.SupportTicket) pagination.TimeKey {
			return pagination.TimeKey{Time: ticket.StatusChangedAt, ID: ticket.ID}
		})
	return pagination.MapPage(page, buildSummary), err
}

// GetTicket returns a ticket with its messages, or ErrNotFound if it does not belong to userID.
func (s *Service) GetTicket(ctx context.Context, userID, ticketID uuid.UUID) (TicketDetail, error) {
	db := s.db.WithContext(ctx)
	var ticket model.SupportTicket
	if err := db.Take(&ticket, "id = ? AND user_id = ?", ticketID, userID).Error; err != nil {
		return TicketDetail{}, database.ReplaceNotFound(err, apperror.ErrNotFound)
	}
	var replies []model.SupportReply
	if err := db.Order("created_at, id").Find(&replies, "ticket_id = ?", ticketID).Error; err != nil {
		return TicketDetail{}, fmt.Errorf("list replies of ticket %s: %w", ticketID, err)
	}
	messages := []TicketMessage{{ID: ticket.ID, Body: ticket.Message, CreatedAt: ticket.CreatedAt}}
	for _, reply := range replies {
		messages = append(messages, TicketMessage{
			ID: reply.ID, Body: reply.Body, IsFromSupport: reply.AuthorID != userID, CreatedAt: reply.CreatedAt,
		})
	}
	return TicketDetail{TicketSummary: buildSummary(ticket), Messages: messages}, nil
}

// DeleteUserData deletes the tickets of userID with their replies.
func DeleteUserData(tx *gorm.DB, userID uuid.UUID) error {
	if err := tx.Delete(&model.SupportTicket{}, "user_id = ?", userID).Error; err != nil {
		return fmt.Errorf("delete tickets of user %s: %w", userID, err)
	}
	return nil
}
