//go:build faults

package faults

import (
	"net/http"
	"os"
	"os/exec"
	"testing"
)

// cluster is a deployment of the production binary, as docs/deployment.md describes it.
type cluster struct {
	postgres *postgresServer
	redis    *process
	redisURL string
	smtp     *smtpServer
	s3       *s3Server
	nodes    []*node
}

type node struct {
	*process
	url        string
	metricsURL string
}

func startCluster(t *testing.T, nodeCount int) *cluster {
	t.Helper()
	c := &cluster{postgres: startPostgres(t), smtp: startSMTP(t), s3: startS3(t)}
	c.redis, c.redisURL = startRedis(t)
	runCommand(t, c.buildCommand("migrate"))
	for range nodeCount {
		c.nodes = append(c.nodes, c.startNode(t))
	}
	return c
}

func (c *cluster) buildCommand(name string, extraSettings ...string) *exec.Cmd {
	command := exec.Command(binaryPath, name)
	command.Dir = os.TempDir()
	command.Env = append([]string{
		"PATH=" + os.Getenv("PATH"),
		"PUBLIC_URL=https://highbeam.example",
		"AUTH_SECRET=a-secret-of-at-least-32-characters",
		"OPERATOR_NAME=Example Operator",
		"OPERATOR_CONTACT=support@example.com",
		"DATABASE_URL=" + c.postgres.url,
		"REDIS_URL=" + c.redisURL,
		"SMTP_HOST=127.0.0.1",
		"SMTP_PORT=" + c.smtp.port,
		"MAIL_FROM=codes@example.com",
		"MEDIA_BUCKET_URL=" + c.s3.bucketURL,
		"AWS_ACCESS_KEY_ID=test",
		"AWS_SECRET_ACCESS_KEY=test",
		"AWS_EC2_METADATA_DISABLED=true",
		"SFU_PORT=0",
	}, extraSettings...)
	return command
}

func (c *cluster) startNode(t *testing.T) *node {
	t.Helper()
	port, metricsAddress := findFreePort(t), "127.0.0.1:"+findFreePort(t)
	n := &node{url: "http://127.0.0.1:" + port, metricsURL: "http://" + metricsAddress + "/metrics"}
	n.process = startProcess(t, os.Kill,
		func() *exec.Cmd { return c.buildCommand("serve", "PORT="+port, "METRICS_ADDRESS="+metricsAddress) },
		func() bool { return n.getStatus("/readyz") == http.StatusOK })
	return n
}

// getStatus returns 0 if the node is unreachable.
func (n *node) getStatus(path string) int {
	response, err := account{}.sendJSON(n.url+path, http.MethodGet, nil)
	if err != nil {
		return 0
	}
	return response.Status
}
