//go:build faults

package faults

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"highbeam/server/internal/apitest"
	"highbeam/server/internal/model"
)

func TestKilledNode_LosesNoAcknowledgedWrite(t *testing.T) {
	c := startCluster(t, 2)
	load := startLoad(t, c)

	c.nodes[0].kill()
	load.waitForRetries(t)
	c.nodes[0].start(t)

	load.assertWritesStoredOnce(t)
}

func TestPostgresCrash_LosesNoAcknowledgedWrite(t *testing.T) {
	c := startCluster(t, 2)
	load := startLoad(t, c)

	c.postgres.kill()
	load.waitForRetries(t)
	c.postgres.start(t)

	load.assertWritesStoredOnce(t)
}

func TestPostgresCrash_FailsReadinessButNotLiveness(t *testing.T) {
	c := startCluster(t, 1)

	c.postgres.kill()

	assert.Equal(t, http.StatusServiceUnavailable, c.nodes[0].getStatus("/readyz"))
	assert.Equal(t, http.StatusOK, c.nodes[0].getStatus("/healthz"))
}

func TestRedisRestart_LosesNoAcknowledgedWrite(t *testing.T) {
	c := startCluster(t, 2)
	load := startLoad(t, c)

	c.redis.kill()
	load.waitForProgress(t)
	c.redis.start(t)

	load.assertWritesStoredOnce(t)
}

func TestRedisRestart_ResumesDeliveryBetweenNodes(t *testing.T) {
	c := startCluster(t, 2)
	employer, driver := c.signUp(t, model.RoleEmployer), c.signUp(t, model.RoleDriver)
	c.createApplication(t, employer, driver)
	sockets := []*apitest.Socket{
		apitest.ConnectSocket(t, c.nodes[0].url+"/ws", driver.token),
		apitest.ConnectSocket(t, c.nodes[1].url+"/ws", employer.token),
	}
	c.redis.kill()
	c.redis.start(t)
	// A node closes its sockets once it has subscribed again, so that clients backfill.
	for _, socket := range sockets {
		socket.AwaitClose(t)
	}
	recipient := apitest.ConnectSocket(t, c.nodes[1].url+"/ws", employer.token)

	_, err := driver.sendMessage(c.nodes[0].url, apitest.Object{"id": model.NewID(), "recipientId": employer.id, "body": "Back again"})

	require.NoError(t, err)
	assert.Contains(t, string(recipient.AwaitEvent(t, "message:new").Payload), "Back again")
}

func TestRedisOutage_KeepsTheSignInLimits(t *testing.T) {
	c := startCluster(t, 2)
	email := generateEmail()
	c.redis.kill()
	account{}.post(t, c.nodes[0].url+"/auth/code", apitest.Object{"email": email, "role": "driver"}).RequireOK(t)
	for attempt := range 5 {
		account{}.post(t, c.nodes[attempt%2].url+"/auth/verify", apitest.Object{"email": email, "code": "wrong"})
	}

	verification := account{}.post(t, c.nodes[1].url+"/auth/verify", apitest.Object{"email": email, "code": c.smtp.getCode(t, email)})
	resend := account{}.post(t, c.nodes[1].url+"/auth/code", apitest.Object{"email": email})

	assert.Equal(t, "invalid_code", verification.ErrorCode())
	assert.Equal(t, "code_requested_too_soon", resend.ErrorCode())
}

func TestSMTPFailure_IsRetryableAndAffectsNoOtherWrite(t *testing.T) {
	c := startCluster(t, 2)
	load := startLoad(t, c)
	request := apitest.Object{"email": generateEmail(), "role": "driver"}

	c.smtp.isFailing.Store(true)
	failure := account{}.post(t, c.nodes[0].url+"/auth/code", request)
	c.smtp.isFailing.Store(false)

	assert.Equal(t, "delivery_failed", failure.ErrorCode())
	account{}.post(t, c.nodes[1].url+"/auth/code", request).RequireOK(t)
	load.assertWritesStoredOnce(t)
}

func TestBlobStoreFailure_IsRetryableAndAffectsNoOtherWrite(t *testing.T) {
	c := startCluster(t, 2)
	driver := c.signUp(t, model.RoleDriver)
	load := startLoad(t, c)

	c.s3.isFailing.Store(true)
	failure := driver.uploadAvatar(t, c.nodes[0])
	c.s3.isFailing.Store(false)

	assert.Equal(t, "unavailable", failure.ErrorCode())
	driver.uploadAvatar(t, c.nodes[1]).RequireOK(t)
	load.assertWritesStoredOnce(t)
}
