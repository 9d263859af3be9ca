// Package fake holds the stand-ins for outside services that the dev entry and tests use.
package fake

import (
	"context"
	"log/slog"
	"regexp"
	"slices"
	"sync"

	"highbeam/server/internal/mail"
	"highbeam/server/internal/sms"
)

var codePattern = regexp.MustCompile(`\b\d{6}\b`)

// Message is a recorded email or SMS. Subject is empty for an SMS.
type Message struct {
	Subject string
	Text    string
}

// Outbox records and logs messages instead of delivering them. It is safe for concurrent use.
type Outbox struct {
	logger *slog.Logger

	mutex                 sync.Mutex
	messagesByDestination map[string][]Message
	failure               error
}

// NewOutbox returns an empty Outbox.
func NewOutbox(logger *slog.Logger) *Outbox {
	return &Outbox{logger: logger, messagesByDestination: map[string][]Message{}}
}

// MailSender returns a mail.Sender that records into the outbox.
func (o *Outbox) MailSender() mail.Sender { return mailSender{o} }

// SmsSender returns an sms.Sender that records into the outbox.
func (o *Outbox) SmsSender() sms.Sender { return smsSender{o} }

// SetFailure makes both senders return err and record nothing. A nil err restores them.
func (o *Outbox) SetFailure(err error) {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	o.failure = err
}

// ListMessages returns the messages sent to an email address or E.164 number, oldest first.
func (o *Outbox) ListMessages(destination string) []Message {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	return slices.Clone(o.messagesByDestination[destination])
}

// FindLastCode returns the six-digit code of the newest message to destination that has one.
func (o *Outbox) FindLastCode(destination string) (string, bool) {
	for _, message := range slices.Backward(o.ListMessages(destination)) {
		if code := codePattern.FindString(message.Text); code != "" {
			return code, true
		}
	}
	return "", false
}

func (o *Outbox) recordMessage(ctx context.Context, channel, destination string, message Message) error {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	if o.failure != nil {
		return o.failure
	}
	o.messagesByDestination[destination] = append(o.messagesByDestination[destination], message)
	o.logger.InfoContext(ctx, "outbox message", "channel", channel, "to", destination, "text", message.Text)
	return nil
}

type mailSender struct{ outbox *Outbox }

func (s mailSender) Send(ctx context.Context, message mail.Message) error {
	return s.outbox.recordMessage(ctx, "email", message.To, Message{Subject: message.Subject, Text: message.Text})
}

type smsSender struct{ outbox *Outbox }

func (s smsSender) Send(ctx context.Context, phoneNumber, text string) error {
	return s.outbox.recordMessage(ctx, "sms", phoneNumber, Message{Text: text})
}
