//go:build faults

package faults

import (
	"errors"
	"io"
	"net"
	"net/http"
	"net/http/httptest"
	"os"
	"os/exec"
	"regexp"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/require"
)

// startRedis starts a server that keeps nothing on disk, so a restart loses every key.
func startRedis(t *testing.T) (server *process, url string) {
	t.Helper()
	port := findFreePort(t)
	server = startProcess(t, os.Kill,
		func() *exec.Cmd {
			return exec.Command("redis-server", "--bind", "127.0.0.1", "--port", port, "--save", "")
		},
		func() bool { return exec.Command("redis-cli", "-h", "127.0.0.1", "-p", port, "ping").Run() == nil })
	return server, "redis://127.0.0.1:" + port
}

var codePattern = regexp.MustCompile(`(\d{6}) is your Highbeam code`)

type smtpServer struct {
	port             string
	isFailing        atomic.Bool
	codesByRecipient sync.Map
}

func startSMTP(t *testing.T) *smtpServer {
	t.Helper()
	server := &smtpServer{port: findFreePort(t)}
	listener, err := net.Listen("tcp", "127.0.0.1:"+server.port)
	require.NoError(t, err)
	protocol := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		if server.isFailing.Load() {
			return nil, errors.New("injected SMTP failure")
		}
		return &smtpSession{server: server}, nil
	}))
	go func() { _ = protocol.Serve(listener) }()
	t.Cleanup(func() { _ = protocol.Close() })
	return server
}

func (s *smtpServer) getCode(t *testing.T, recipient string) string {
	t.Helper()
	code, isFound := s.codesByRecipient.Load(recipient)
	require.True(t, isFound, "no code was sent to %s", recipient)
	return code.(string)
}

type smtpSession struct {
	server    *smtpServer
	recipient string
}

func (s *smtpSession) Mail(string, *smtp.MailOptions) error { return nil }
func (s *smtpSession) Reset()                               {}
func (s *smtpSession) Logout() error                        { return nil }

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipient = recipient
	return nil
}

func (s *smtpSession) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	if match := codePattern.FindSubmatch(content); match != nil {
		s.server.codesByRecipient.Store(s.recipient, string(match[1]))
	}
	return err
}

type s3Server struct {
	bucketURL string
	isFailing atomic.Bool
}

func startS3(t *testing.T) *s3Server {
	t.Helper()
	backend := s3mem.New()
	require.NoError(t, backend.CreateBucket("media"))
	server, protocol := &s3Server{}, gofakes3.New(backend).Server()
	listener := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if server.isFailing.Load() {
			http.Error(writer, "injected S3 failure", http.StatusInternalServerError)
			return
		}
		protocol.ServeHTTP(writer, request)
	}))
	t.Cleanup(listener.Close)
	server.bucketURL = "s3://media?region=auto&use_path_style=true&endpoint=" + listener.URL
	return server
}
