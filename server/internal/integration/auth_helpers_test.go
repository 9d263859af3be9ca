package integration

import (
	"testing"

	"github.com/stretchr/testify/require"

	"highbeam/server/internal/apitest"
)

const signInEmail = "name@example.com"

func postCodeRequest(t *testing.T, server *apitest.Server, address string) *apitest.Response {
	t.Helper()
	return server.Anonymous().Post(t, "/auth/code", apitest.Object{"email": address, "role": "driver"})
}

func requestSignInCode(t *testing.T, server *apitest.Server, address string) string {
	t.Helper()
	postCodeRequest(t, server, address).RequireOK(t)
	code, isFound := server.Outbox.FindLastCode(address)
	require.True(t, isFound)
	return code
}

func verifyCode(t *testing.T, server *apitest.Server, address, code string) *apitest.Response {
	t.Helper()
	return server.Anonymous().Post(t, "/auth/verify", apitest.Object{"email": address, "code": code})
}

func getWrongCode(code string) string {
	if code == "000000" {
		return "000001"
	}
	return "000000"
}
