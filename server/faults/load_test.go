//go:build faults

package faults

import (
	"context"
	"fmt"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/coder/websocket"
	"github.com/coder/websocket/wsjson"
	"github.com/go-json-experiment/json"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"highbeam/server/internal/apitest"
	"highbeam/server/internal/model"
)

const (
	workerCount = 8
	// maxRoundCount keeps each driver under the hourly limit on applications.
	maxRoundCount = 90
	roundInterval = 50 * time.Millisecond
)

// load is a set of employer and driver pairs. In each round a pair posts a job, applies and sends a
// message. Like the app, it retries a failed write with the same id, here on the other node.
type load struct {
	cluster *cluster
	workers sync.WaitGroup
	stop    context.CancelFunc

	mutex              sync.Mutex
	ackedIDsByTable    map[string][]string
	retryCount         int
	unexpectedFailures []string
}

func startLoad(t *testing.T, c *cluster) *load {
	t.Helper()
	ctx, stop := context.WithCancel(t.Context())
	l := &load{cluster: c, stop: stop, ackedIDsByTable: map[string][]string{}}
	var pairs [][2]account
	for range workerCount {
		pairs = append(pairs, [2]account{c.signUp(t, model.RoleEmployer), c.signUp(t, model.RoleDriver)})
	}
	for _, pair := range pairs {
		c.createApplication(t, pair[0], pair[1])
	}
	for _, table := range []string{"jobs", "applications"} {
		l.ackedIDsByTable[table] = c.postgres.queryColumn(t, "SELECT id FROM "+table)
	}
	for _, pair := range pairs {
		l.workers.Go(func() { l.runWorker(ctx, pair[0], pair[1]) })
	}
	l.waitForProgress(t)
	return l
}

func (l *load) runWorker(ctx context.Context, employer, driver account) {
	for round := 0; round < maxRoundCount && ctx.Err() == nil; round++ {
		jobID := l.writeUntilAcked("jobs", round, func(url, id string) (*apitest.Response, error) {
			return employer.sendJSON(url+"/jobs", http.MethodPost, employer.buildJobRequest(id))
		})
		l.writeUntilAcked("applications", round, func(url, id string) (*apitest.Response, error) {
			return driver.sendJSON(url+"/jobs/"+jobID+"/applications", http.MethodPost, apitest.Object{"id": id})
		})
		l.writeUntilAcked("messages", round, func(url, id string) (*apitest.Response, error) {
			return driver.sendMessage(url, apitest.Object{"id": id, "recipientId": employer.id, "body": "On my way"})
		})
		time.Sleep(roundInterval)
	}
}

// writeUntilAcked retries a lost connection and the code unavailable. Any other failure is recorded.
func (l *load) writeUntilAcked(table string, nodeIndex int, write func(url, id string) (*apitest.Response, error)) string {
	id := model.NewID().String()
	for deadline := time.Now().Add(recoveryTimeout); ; nodeIndex++ {
		response, err := write(l.cluster.nodes[nodeIndex%len(l.cluster.nodes)].url, id)
		isRetryable := err != nil || response.ErrorCode() == "unavailable"
		if isRetryable && time.Now().Before(deadline) {
			l.update(func() { l.retryCount++ })
			time.Sleep(pollInterval)
			continue
		}
		l.update(func() {
			if err == nil && response.Status < http.StatusMultipleChoices {
				l.ackedIDsByTable[table] = append(l.ackedIDsByTable[table], id)
			} else {
				l.unexpectedFailures = append(l.unexpectedFailures, fmt.Sprintf("%s: %v %+v", table, err, response))
			}
		})
		return id
	}
}

// sendMessage sends one message:send on a new socket, and returns its ack or error frame as a response.
func (a account) sendMessage(url string, payload apitest.Object) (*apitest.Response, error) {
	ctx, cancel := context.WithTimeout(context.Background(), httpClient.Timeout)
	defer cancel()
	//nolint:bodyclose // Dial takes over the body of the handshake response.
	socket, _, err := websocket.Dial(ctx, url+"/ws", &websocket.DialOptions{HTTPHeader: http.Header{"Authorization": {"Bearer " + a.token}}})
	if err != nil {
		return nil, err
	}
	defer func() { _ = socket.CloseNow() }()
	if err := wsjson.Write(ctx, socket, apitest.Object{"type": "message:send", "id": "1", "payload": payload}); err != nil {
		return nil, err
	}
	var frame apitest.Frame
	for frame.ID != "1" {
		_, data, err := socket.Read(ctx)
		if err == nil {
			err = json.Unmarshal(data, &frame)
		}
		if err != nil {
			return nil, err
		}
	}
	if frame.Type == "error" {
		return &apitest.Response{Status: http.StatusBadRequest, Body: frame.Payload}, nil
	}
	return &apitest.Response{Status: http.StatusOK}, nil
}

func (l *load) update(change func()) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	change()
}

func (l *load) countRounds() (roundCount int) {
	l.update(func() { roundCount = len(l.ackedIDsByTable["messages"]) })
	return roundCount
}

func (l *load) countRetries() (retryCount int) {
	l.update(func() { retryCount = l.retryCount })
	return retryCount
}

// waitForProgress waits for about three more rounds of each worker.
func (l *load) waitForProgress(t *testing.T) {
	t.Helper()
	expected := l.countRounds() + 3*workerCount
	require.Eventually(t, func() bool { return l.countRounds() >= expected }, recoveryTimeout, pollInterval)
}

// waitForRetries waits until a fault has reached the workers.
func (l *load) waitForRetries(t *testing.T) {
	t.Helper()
	require.Eventually(t, func() bool { return l.countRetries() >= 5*workerCount }, recoveryTimeout, pollInterval)
}

// assertWritesStoredOnce stops the load, and compares the acknowledged writes with the database.
func (l *load) assertWritesStoredOnce(t *testing.T) {
	t.Helper()
	l.waitForProgress(t)
	l.stop()
	l.workers.Wait()
	t.Logf("%d rounds, %d retries", l.countRounds(), l.retryCount)

	assert.Empty(t, l.unexpectedFailures)
	for table, ackedIDs := range l.ackedIDsByTable {
		assert.ElementsMatch(t, ackedIDs, l.cluster.postgres.queryColumn(t, "SELECT id FROM "+table), table)
	}
	notificationIDs := l.cluster.postgres.queryColumn(t, "SELECT id FROM notifications WHERE category = 'application_received'")
	assert.Len(t, notificationIDs, len(l.ackedIDsByTable["applications"]))
}
