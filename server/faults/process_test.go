//go:build faults

package faults

import (
	"fmt"
	"net"
	"os"
	"os/exec"
	"path/filepath"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

const (
	recoveryTimeout = 60 * time.Second
	pollInterval    = 50 * time.Millisecond
)

// binaryPath is the production binary, outside the checkout.
var binaryPath string

func TestMain(m *testing.M) {
	directory, err := os.MkdirTemp("", "highbeam-binary")
	if err != nil {
		panic(err)
	}
	defer os.RemoveAll(directory)
	binaryPath = filepath.Join(directory, "highbeam")
	if output, err := exec.Command("go", "build", "-o", binaryPath, "../cmd/highbeam").CombinedOutput(); err != nil {
		panic(fmt.Sprintf("build the production binary: %v\n%s", err, output))
	}
	m.Run()
}

// process is a child process that a test can kill and start again.
type process struct {
	buildCommand func() *exec.Cmd
	isReady      func() bool
	killSignal   os.Signal
	logPath      string
	command      *exec.Cmd
}

func startProcess(t *testing.T, killSignal os.Signal, buildCommand func() *exec.Cmd, isReady func() bool) *process {
	t.Helper()
	p := &process{buildCommand: buildCommand, isReady: isReady, killSignal: killSignal, logPath: filepath.Join(t.TempDir(), "log")}
	t.Cleanup(func() {
		p.kill()
		if log := p.readLog(t); t.Failed() {
			t.Logf("end of the log of %s:\n%s", p.command.Path, log[max(0, len(log)-3000):])
		}
	})
	p.start(t)
	return p
}

func (p *process) start(t *testing.T) {
	t.Helper()
	logFile, err := os.OpenFile(p.logPath, os.O_APPEND|os.O_CREATE|os.O_WRONLY, 0o600)
	require.NoError(t, err)
	defer logFile.Close()
	p.command = p.buildCommand()
	p.command.Stdout, p.command.Stderr = logFile, logFile
	require.NoError(t, p.command.Start())
	require.Eventually(t, p.isReady, recoveryTimeout, pollInterval, "%s is not ready", p.command.Path)
}

// kill stops the process without a graceful shutdown. It does nothing if the process has exited.
func (p *process) kill() {
	if p.command.Process != nil && p.command.Process.Signal(p.killSignal) == nil {
		_ = p.command.Wait() // The exit status reports the signal.
	}
}

func (p *process) readLog(t *testing.T) string {
	t.Helper()
	content, err := os.ReadFile(p.logPath)
	require.NoError(t, err)
	return string(content)
}

func findFreePort(t *testing.T) string {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer listener.Close()
	return strconv.Itoa(listener.Addr().(*net.TCPAddr).Port)
}

func runCommand(t *testing.T, command *exec.Cmd) string {
	t.Helper()
	output, err := command.CombinedOutput()
	require.NoError(t, err, "%s: %s", command, output)
	return strings.TrimSpace(string(output))
}
