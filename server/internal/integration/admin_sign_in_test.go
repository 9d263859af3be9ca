package integration

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"highbeam/server/internal/apitest"
	"highbeam/server/internal/auth"
	"highbeam/server/internal/model"
)

const (
	consoleSignInPath        = "/admin/sign-in"
	consoleAuthenticatorPath = "/admin/sign-in/authenticator"
	sessionCookieName        = "__Host-highbeam_admin"
)

func TestConsole_RedirectsEveryRouteWithoutASession(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	browser := server.OpenConsole(t)
	csrfToken := browser.CSRFToken
	require.NoError(t, server.DB.Exec("DELETE FROM web_sessions").Error)

	for _, route := range server.Router.GetRoutes(true) {
		if !strings.HasPrefix(route.Path, "/admin") || strings.HasPrefix(route.Path, consoleSignInPath) {
			continue
		}
		path := strings.ReplaceAll(route.Path, ":id", model.NewID().String())
		if route.Method == http.MethodPost {
			browser.Submit(t, path, fields{"csrf": csrfToken})
		} else {
			browser.Open(t, path)
		}
		assert.Equal(t, consoleSignInPath, browser.Path, "%s %s", route.Method, route.Path)
	}
}

func TestSignIn_NeedsTheAuthenticatorAfterTheEmailCode(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	browser, _ := server.SubmitAdminEmailCode(t, *server.CreateAdmin(t).Email)
	browser.Cookies[sessionCookieName] = &http.Cookie{Name: sessionCookieName, Value: browser.Cookies[sessionCookieName+"_sign_in"].Value}

	browser.Open(t, "/admin")

	assert.Equal(t, consoleSignInPath, browser.Path)
}

func TestSignIn_NeedsTheEmailCodeBeforeTheAuthenticator(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateAdmin(t)
	browser := server.NewBrowser()
	browser.Open(t, consoleSignInPath)

	browser.Submit(t, consoleAuthenticatorPath, fields{"code": server.GenerateTOTP(t)})

	assert.Equal(t, consoleSignInPath, browser.Path)
}

func TestSignIn_RespondsAlikeForAnyAddress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	adminEmail, browser := *server.CreateAdmin(t).Email, server.NewBrowser()
	browser.Open(t, consoleSignInPath)
	getPage := func(email string) string {
		return strings.ReplaceAll(browser.Submit(t, consoleSignInPath, fields{"email": email}).GetText(), email, "")
	}

	assert.Equal(t, getPage("nobody@example.com"), getPage(adminEmail))
}

func TestSignIn_RefusesADriverWithACorrectCode(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	_, response := server.SubmitAdminEmailCode(t, *server.CreateDriver(t).Email)

	assert.Contains(t, response.GetText(), "Wrong or expired code")
}

func TestSignIn_AcceptsAnEmailCodeOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	email := *server.CreateAdmin(t).Email
	browser, _ := server.SubmitAdminEmailCode(t, email)
	code, _ := server.Outbox.FindLastCode(email)

	response := browser.Submit(t, consoleSignInPath+"/code", fields{"email": email, "code": code})

	assert.Contains(t, response.GetText(), "Wrong or expired code")
}

func TestSignIn_AcceptsAnAuthenticatorCodeOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	email, code := *server.CreateAdmin(t).Email, server.GenerateTOTP(t)
	first, _ := server.SubmitAdminEmailCode(t, email)
	second, _ := server.SubmitAdminEmailCode(t, email)
	first.Submit(t, consoleAuthenticatorPath, fields{"code": code[:3] + " " + code[3:]}).RequireOK(t)

	response := second.Submit(t, consoleAuthenticatorPath, fields{"code": code})

	assert.Contains(t, response.GetText(), "Wrong or expired code")
}

func TestSignIn_LocksForAnHourAfterFiveWrongAuthenticatorCodes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	email := *server.CreateAdmin(t).Email
	browser, _ := server.SubmitAdminEmailCode(t, email)
	for range 5 {
		browser.Submit(t, consoleAuthenticatorPath, fields{"code": "12345"})
	}

	browser, _ = server.SubmitAdminEmailCode(t, email)
	assert.Contains(t, browser.Submit(t, consoleAuthenticatorPath, fields{"code": server.GenerateTOTP(t)}).GetText(), "Too many attempts")

	server.Clock.Advance(time.Hour)
	browser, _ = server.SubmitAdminEmailCode(t, email)
	browser.Submit(t, consoleAuthenticatorPath, fields{"code": server.GenerateTOTP(t)})
	assert.Equal(t, "/admin", browser.Path)
}

func TestSession_Ends(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	getNewestEmail := func() auth.Destination {
		var admin model.User
		require.NoError(t, server.DB.Last(&admin).Error)
		return auth.Destination(*admin.Email)
	}
	for name, endSession := range map[string]func(*apitest.Browser){
		"at sign-out":    func(browser *apitest.Browser) { browser.Submit(t, "/admin/sign-out", nil) },
		"after 12 hours": func(*apitest.Browser) { server.Clock.Advance(12 * time.Hour) },
		"at revocation": func(*apitest.Browser) {
			require.NoError(t, server.Console.Credentials.RevokeAdmin(t.Context(), getNewestEmail()))
		},
		"with a new secret": func(*apitest.Browser) {
			_, err := server.Console.Credentials.SaveAdmin(t.Context(), getNewestEmail(), "Morgan Ellis", apitest.AdminTOTPSecret)
			require.NoError(t, err)
		},
	} {
		browser := server.OpenConsole(t)

		endSession(browser)
		browser.Open(t, "/admin")

		assert.Equal(t, consoleSignInPath, browser.Path, name)
	}
}

func TestSession_HasAProtectedCookieAndAStrictPolicy(t *testing.T) {
	t.Parallel()
	browser := apitest.NewServer(t).OpenConsole(t)

	policy := browser.Open(t, "/admin").Header.Get("Content-Security-Policy")

	cookie := browser.Cookies[sessionCookieName]
	assert.True(t, cookie.HttpOnly && cookie.Secure && cookie.SameSite == http.SameSiteLaxMode, cookie.Raw)
	assert.Contains(t, policy, "default-src 'none'")
	assert.NotContains(t, policy, "script-src")
}

func TestSession_RefusesAFormWithoutItsOwnCSRFToken(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	browser, driver := server.OpenConsole(t), server.CreateDriver(t)

	for _, token := range []string{"", server.OpenConsole(t).CSRFToken} {
		response := browser.Submit(t, "/admin/users/"+driver.ID.String()+"/suspend", fields{"reason": "Spam", "csrf": token})

		assert.Equal(t, http.StatusForbidden, response.Status)
	}
	driver.Get(t, "/me").RequireOK(t)
}

func TestSaveAdmin_EncryptsTheSecret(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	var credential model.AdminCredential

	require.NoError(t, server.DB.Take(&credential, "user_id = ?", server.CreateAdmin(t).ID).Error)

	assert.NotContains(t, string(credential.EncryptedTOTPSecret), apitest.AdminTOTPSecret)
}

func TestSaveAdmin_RefusesAMembersAddress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	_, err := server.Console.Credentials.SaveAdmin(t.Context(), auth.Destination(*server.CreateDriver(t).Email), "Morgan", apitest.AdminTOTPSecret)

	assert.ErrorContains(t, err, "role driver")
}
