package integration

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"highbeam/server/internal/apitest"
)

const day = 24 * time.Hour

type (
	object = apitest.Object
	// fields is the content of a web form.
	fields = map[string]string
)

func waitUntil(t *testing.T, description string, condition func() bool) {
	t.Helper()
	require.Eventually(t, condition, time.Minute, 50*time.Millisecond, description)
}
