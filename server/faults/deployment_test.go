//go:build faults

package faults

import (
	"net/http"
	"os/exec"
	"path/filepath"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"highbeam/server/internal/apitest"
	"highbeam/server/internal/model"
)

func TestProductionBinary_CompletesSignUpJobPostAndApplication(t *testing.T) {
	c := startCluster(t, 1)
	employer, driver := c.signUp(t, model.RoleEmployer), c.signUp(t, model.RoleDriver)

	jobID := c.createApplication(t, employer, driver)

	applicants := employer.get(t, c.nodes[0].url+"/jobs/"+jobID+"/applications").RequireOK(t)
	assert.Contains(t, string(applicants.Body), driver.id.String())
}

func TestProductionBinary_RefusesToStartWithoutItsSecret(t *testing.T) {
	command := exec.Command(binaryPath, "serve")
	command.Env = []string{}

	output, err := command.CombinedOutput()

	require.Error(t, err)
	assert.Contains(t, string(output), "AUTH_SECRET")
}

func TestProductionBinary_ExitsCleanlyOnSIGTERM(t *testing.T) {
	command := startCluster(t, 1).nodes[0].command

	require.NoError(t, command.Process.Signal(syscall.SIGTERM))

	assert.NoError(t, command.Wait())
}

func TestProductionBinary_LogsRequestIDsButNoSecrets(t *testing.T) {
	c := startCluster(t, 1)
	driver := c.signUp(t, model.RoleDriver)
	c.postgres.kill()

	requestID := driver.get(t, c.nodes[0].url+"/me").Header.Get("X-Request-ID")

	log := c.nodes[0].readLog(t)
	assert.Contains(t, log, `"requestId":"`+requestID+`"`)
	assert.NotRegexp(t, `\b`+c.smtp.getCode(t, driver.email)+`\b[^,}]`, log)
	for _, secret := range []string{driver.token, driver.email, licenceNumber} {
		assert.NotContains(t, log, secret)
	}
}

func TestProductionBinary_ServesMetricsOnlyOnTheirOwnListener(t *testing.T) {
	node := startCluster(t, 1).nodes[0]

	metrics := account{}.get(t, node.metricsURL).RequireOK(t)

	assert.Contains(t, string(metrics.Body), `highbeam_http_request_duration_seconds_count{method="GET",route="/readyz",status="200"}`)
	assert.Equal(t, http.StatusNotFound, node.getStatus("/metrics"))
}

func TestRestore_KeepsSessionsApplicationsAndImages(t *testing.T) {
	c := startCluster(t, 1)
	employer, driver := c.signUp(t, model.RoleEmployer), c.signUp(t, model.RoleDriver)
	jobID := c.createApplication(t, employer, driver)
	imageURL := apitest.Decode[apitest.Object](t, driver.uploadAvatar(t, c.nodes[0]))["url"].(string)
	dumpPath := filepath.Join(t.TempDir(), "highbeam.dump")
	runCommand(t, c.postgres.buildCommand("pg_dump", "--format=custom", "--file", dumpPath, c.postgres.url))
	c.nodes[0].kill()
	c.postgres.kill()

	c.postgres = startPostgres(t)
	runCommand(t, c.postgres.buildCommand("pg_restore", "--no-owner", "--exit-on-error", "--dbname", c.postgres.url, dumpPath))
	runCommand(t, c.buildCommand("migrate"))
	c.nodes[0].start(t)

	assert.Contains(t, string(driver.get(t, c.nodes[0].url+"/me/applications").RequireOK(t).Body), jobID)
	driver.get(t, c.nodes[0].url+imageURL).RequireOK(t)
}
