package mail

import (
	"context"
	"crypto/tls"
	"errors"
	"fmt"
	"io"
	"net"
	netmail "net/mail"
	"net/smtp"
	"strconv"
	"time"

	"gopkg.in/gomail.v2"
)

const (
	implicitTLSPort = 465
	// sendTimeout bounds one delivery, from the TCP dial to the final SMTP reply.
	sendTimeout = 10 * time.Second
)

// SMTPSender delivers each message over its own SMTP connection.
type SMTPSender struct {
	config        Config
	tlsConfig     *tls.Config
	isImplicitTLS bool
	timeout       time.Duration
}

// NewSMTPSender returns a Sender for the server in config. It opens no connection.
func NewSMTPSender(config Config) *SMTPSender {
	return &SMTPSender{
		config:        config,
		tlsConfig:     &tls.Config{ServerName: config.Host},
		isImplicitTLS: config.Port == implicitTLSPort,
		timeout:       sendTimeout,
	}
}

// Send delivers message. It closes the connection and returns an error when
// ctx is done or sendTimeout elapses.
func (s *SMTPSender) Send(ctx context.Context, message Message) error {
	ctx, cancel := context.WithTimeout(ctx, s.timeout)
	defer cancel()

	from, err := netmail.ParseAddress(s.config.From)
	if err != nil {
		return fmt.Errorf("parse MAIL_FROM %q: %w", s.config.From, err)
	}
	email := gomail.NewMessage()
	email.SetAddressHeader("From", from.Address, from.Name)
	email.SetAddressHeader("To", message.To, "")
	email.SetHeader("Subject", message.Subject)
	email.SetBody("text/plain", message.Text)

	// gomail.Dialer sets no read deadline and hides its connection, so it cannot be cancelled.
	transport := gomail.SendFunc(func(_ string, recipients []string, content io.WriterTo) error {
		return s.deliverMessage(ctx, from.Address, recipients[0], content)
	})
	if err := gomail.Send(transport, email); err != nil {
		return fmt.Errorf("send email through %s: %w", s.config.Host, errors.Join(err, ctx.Err()))
	}
	return nil
}

func (s *SMTPSender) deliverMessage(ctx context.Context, from, recipient string, content io.WriterTo) error {
	var dialer net.Dialer
	connection, err := dialer.DialContext(ctx, "tcp", net.JoinHostPort(s.config.Host, strconv.Itoa(s.config.Port)))
	if err != nil {
		return err
	}
	// Send cancels ctx when it returns, so this closes the connection on every path.
	context.AfterFunc(ctx, func() { _ = connection.Close() })

	client, err := s.startSession(connection)
	if err != nil {
		return err
	}
	if err := writeMessage(client, from, recipient, content); err != nil {
		return err
	}
	// The server has accepted the message, so a failed QUIT is not a delivery failure.
	_ = client.Quit()
	return nil
}

// startSession negotiates TLS and authenticates. smtp.PlainAuth refuses to send
// credentials over an unencrypted connection to any host but localhost.
func (s *SMTPSender) startSession(connection net.Conn) (*smtp.Client, error) {
	if s.isImplicitTLS {
		connection = tls.Client(connection, s.tlsConfig)
	}
	client, err := smtp.NewClient(connection, s.config.Host)
	if err != nil {
		return nil, fmt.Errorf("read greeting: %w", err)
	}
	if hasStartTLS, _ := client.Extension("STARTTLS"); hasStartTLS {
		if err := client.StartTLS(s.tlsConfig); err != nil {
			return nil, fmt.Errorf("STARTTLS: %w", err)
		}
	}
	if s.config.Username != "" {
		if err := client.Auth(smtp.PlainAuth("", s.config.Username, s.config.Password, s.config.Host)); err != nil {
			return nil, fmt.Errorf("AUTH: %w", err)
		}
	}
	return client, nil
}

func writeMessage(client *smtp.Client, from, recipient string, content io.WriterTo) error {
	if err := client.Mail(from); err != nil {
		return fmt.Errorf("MAIL FROM: %w", err)
	}
	if err := client.Rcpt(recipient); err != nil {
		return fmt.Errorf("RCPT TO: %w", err)
	}
	writer, err := client.Data()
	if err != nil {
		return fmt.Errorf("DATA: %w", err)
	}
	if _, err := content.WriteTo(writer); err != nil {
		return fmt.Errorf("write content: %w", err)
	}
	return writer.Close()
}
