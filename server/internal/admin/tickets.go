package admin

import (
	"errors"
	"fmt"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/apperror"
	"highbeam/server/internal/database"
	"highbeam/server/internal/model"
	"highbeam/server/internal/pagination"
	"highbeam/server/internal/support"
	"highbeam/server/internal/websession"
)

const ticketQueueCondition = "status = 'open' AND NOT is_answered"

var ticketSection = section{
	Path: "/tickets", Label: "Support", Icon: "lifebuoy", Order: 30,
	QueueSQL: "SELECT id, status_changed_at AS waiting_since FROM support_tickets WHERE " + ticketQueueCondition,
	AuditLabels: map[string]string{
		"ticket.replied": "Replied to a ticket", "ticket.closed": "Closed a ticket", "ticket.reopened": "Reopened a ticket",
	},
}

var ticketConditionsByFilter = map[string]string{
	"": ticketQueueCondition, "answered": "status = 'open' AND is_answered", "closed": "status = 'closed'",
}

type ticketReplyForm struct {
	// ID is issued with the form, so that submitting it twice sends one reply.
	ID          uuid.UUID `form:"id"`
	Body        string    `form:"body" minGraphemes:"1" maxGraphemes:"2000"`
	ShouldClose bool      `form:"shouldClose"`
}

type ticketThread struct {
	Ticket  model.SupportTicket
	User    model.User
	Replies []listRow[model.SupportReply]
	Form    ticketReplyForm
}

func (s *Console) registerTickets() {
	router := s.addSection(ticketSection)
	router.Get("", s.showTickets)
	router.Get("/:id", func(c fiber.Ctx) error { return s.renderTicket(c, ticketReplyForm{ID: model.NewID()}, nil) })
	router.Post("/:id/reply", s.replyToTicket)
	router.Post("/:id/close", s.newTicketStatusHandler(model.TicketClosed, "ticket.closed", "Ticket closed."))
	router.Post("/:id/reopen", s.newTicketStatusHandler(model.TicketOpen, "ticket.reopened", "Ticket reopened."))
}

func (s *Console) showTickets(c fiber.Ctx) error {
	params, err := readListParams(c)
	if err != nil {
		return err
	}
	condition, isKnown := ticketConditionsByFilter[params.Filter]
	if !isKnown {
		return apperror.ErrNotFound
	}
	content, err := loadList(s.getDB(c), params, listQuery[model.SupportTicket]{
		Query: s.getDB(c).Where(condition), TimeColumn: "status_changed_at", IDColumn: "id", IsOldestFirst: params.Filter == "",
		GetKey: func(ticket model.SupportTicket) pagination.TimeKey {
			return pagination.TimeKey{Time: ticket.StatusChangedAt, ID: ticket.ID}
		},
		GetUserID: func(ticket model.SupportTicket) *uuid.UUID { return &ticket.UserID },
	})
	if err != nil {
		return err
	}
	return s.renderPage(c, page{Template: "tickets", Title: ticketSection.Label, Content: content})
}

func (s *Console) getTicket(c fiber.Ctx) (model.SupportTicket, error) {
	var ticket model.SupportTicket
	err := s.getDB(c).Take(&ticket, "id = ?", getPathID(c)).Error
	return ticket, database.ReplaceNotFound(err, apperror.ErrNotFound)
}

func (s *Console) renderTicket(c fiber.Ctx, form ticketReplyForm, formErrors map[string]string) error {
	ticket, err := s.getTicket(c)
	if err != nil {
		return err
	}
	db, content := s.getDB(c), ticketThread{Ticket: ticket, Form: form}
	var replies []model.SupportReply
	err = errors.Join(db.Take(&content.User, "id = ?", ticket.UserID).Error, db.Order("created_at, id").Find(&replies, "ticket_id = ?", ticket.ID).Error)
	if err != nil {
		return fmt.Errorf("load thread of ticket %s: %w", ticket.ID, err)
	}
	if content.Replies, err = attachUsers(db, replies, func(reply model.SupportReply) *uuid.UUID { return &reply.AuthorID }); err != nil {
		return err
	}
	return s.renderPage(c, page{Template: "ticket", Title: "Support ticket", Content: content, Errors: formErrors})
}

func (s *Console) replyToTicket(c fiber.Ctx) error {
	var form ticketReplyForm
	formErrors, err := websession.ReadForm(c, &form)
	if err != nil {
		return err
	}
	if len(formErrors) > 0 {
		return s.renderTicket(c, form, formErrors)
	}
	adminID, ticketURL := s.getAdmin(c).ID, ticketSection.getItemURL(getPathID(c))
	err = database.RunTransaction(c.Context(), s.DB, func(tx *gorm.DB) error {
		ticket, err := support.LockTicket(tx, getPathID(c))
		if err != nil {
			return err
		}
		isCreated, err := s.Support.CreateAdminReply(tx, ticket, adminID, support.CreateTicketReplyRequest{ID: &form.ID, Body: form.Body})
		if err != nil || !isCreated {
			return err
		}
		entry := model.AuditEntry{Action: "ticket.replied", SubjectID: &ticket.UserID, LinkPath: ticketURL}
		if form.ShouldClose {
			entry.Detail = "Closed with the reply"
			if err := s.Support.SetTicketStatus(tx, ticket.ID, model.TicketClosed); err != nil {
				return err
			}
		}
		return createAuditEntry(tx, adminID, entry)
	})
	if err != nil {
		return err
	}
	return s.sessions.Redirect(c, ticketURL, "Reply sent.")
}

func (s *Console) newTicketStatusHandler(status model.TicketStatus, auditAction, notice string) fiber.Handler {
	return func(c fiber.Ctx) error {
		ticket, err := s.getTicket(c)
		if err != nil {
			return err
		}
		entry := model.AuditEntry{Action: auditAction, SubjectID: &ticket.UserID, LinkPath: ticketSection.getItemURL(ticket.ID)}
		if err := s.runAction(c, entry, func(tx *gorm.DB) error { return s.Support.SetTicketStatus(tx, ticket.ID, status) }); err != nil {
			return err
		}
		return s.sessions.Redirect(c, entry.LinkPath, notice)
	}
}
