package apitest

import (
	"testing"

	"github.com/google/uuid"
	"github.com/pquerna/otp/totp"
	"github.com/stretchr/testify/require"

	"highbeam/server/internal/auth"
	"highbeam/server/internal/model"
	"highbeam/server/internal/support"
)

// AdminTOTPSecret is the authenticator secret of every admin from CreateAdmin.
const AdminTOTPSecret = "JBSWY3DPEHPK3PXPJBSWY3DPEHPK3PXP" //nolint:gosec // Only tests import this package.

// CreateAdmin returns an admin who is not signed in.
func (s *Server) CreateAdmin(t testing.TB) model.User {
	t.Helper()
	admin, err := s.Console.Credentials.SaveAdmin(t.Context(), auth.Destination(uuid.NewString()+"@example.com"), "Morgan Ellis", AdminTOTPSecret)
	require.NoError(t, err)
	return admin
}

// GenerateTOTP returns the current authenticator code of the admins from CreateAdmin.
func (s *Server) GenerateTOTP(t testing.TB) string {
	t.Helper()
	code, err := totp.GenerateCode(AdminTOTPSecret, s.Clock.Now())
	require.NoError(t, err)
	return code
}

// SubmitAdminEmailCode returns a new browser that has completed the console's email step for email, and its page.
func (s *Server) SubmitAdminEmailCode(t testing.TB, email string) (*Browser, *Response) {
	t.Helper()
	browser := s.NewBrowser()
	browser.Open(t, "/admin/sign-in").RequireOK(t)
	browser.Submit(t, "/admin/sign-in", map[string]string{"email": email}).RequireOK(t)
	code, _ := s.Outbox.FindLastCode(email)
	return browser, browser.Submit(t, "/admin/sign-in/code", map[string]string{"email": email, "code": code})
}

// OpenConsole returns a browser that is signed in to the console as a new admin.
func (s *Server) OpenConsole(t testing.TB) *Browser {
	t.Helper()
	browser, _ := s.SubmitAdminEmailCode(t, *s.CreateAdmin(t).Email)
	browser.Submit(t, "/admin/sign-in/authenticator", map[string]string{"code": s.GenerateTOTP(t)}).RequireOK(t)
	require.Equal(t, "/admin", browser.Path)
	return browser
}

// SendReport reports a target as spam.
func (c *Client) SendReport(t testing.TB, targetType string, targetID uuid.UUID) *Response {
	t.Helper()
	return c.Post(t, "/reports", Object{"targetType": targetType, "targetId": targetID, "reason": "spam"})
}

// CreateReport reports a target as spam, and returns the stored report.
func (c *Client) CreateReport(t testing.TB, targetType string, targetID uuid.UUID) model.Report {
	t.Helper()
	c.SendReport(t, targetType, targetID).RequireOK(t)
	var report model.Report
	require.NoError(t, c.Server.DB.Last(&report, "reporter_id = ? AND target_id = ?", c.ID, targetID).Error)
	return report
}

// CreateTicket opens a bug ticket with message.
func (c *Client) CreateTicket(t testing.TB, message string) support.TicketDetail {
	t.Helper()
	return Decode[support.TicketDetail](t, c.Post(t, "/support/tickets", Object{"category": "bug", "message": message}))
}
