package apitest

import "testing"

// RegisterPushToken attaches an Android device token to the client's session.
func (c *Client) RegisterPushToken(t testing.TB, token string) {
	t.Helper()
	c.Put(t, "/me/push-token", Object{"platform": "android", "token": token}).RequireOK(t)
}
