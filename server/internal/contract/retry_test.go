package contract

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestPutAndDelete_SucceedWhenRetried(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	for _, o := range listWrites() {
		// The fixture's deleteAccount and revokeSession end the session that a retry needs.
		if o.Method == http.MethodPost || o.ID == "deleteAccount" || o.ID == "revokeSession" {
			continue
		}
		t.Run(o.ID, func(t *testing.T) {
			t.Parallel()
			valid := newFixture(t, server).buildValidRequest(o)
			o.send(t, valid.caller, valid, "first attempt").RequireOK(t)

			response := o.send(t, valid.caller, valid, "retry")

			assert.Equal(t, success, getOutcome(response), "%.300s", response.Body)
		})
	}
}
