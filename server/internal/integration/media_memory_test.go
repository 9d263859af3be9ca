package integration

import (
	"bufio"
	"context"
	"fmt"
	"io"
	"net"
	"net/http"
	"runtime"
	"strings"
	"sync"
	"testing"
	"testing/iotest"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"highbeam/server/internal/apperror"
	"highbeam/server/internal/media"
	"highbeam/server/internal/model"
)

func measureHeapBytes() int {
	runtime.GC()
	var stats runtime.MemStats
	runtime.ReadMemStats(&stats)
	return int(stats.HeapAlloc)
}

// The tests that call it measure the process's heap, so they do not run in parallel.
func assertUnfinishedUploadsHoldNoMemory(t *testing.T, contentParameters string, expectedStatus int) {
	t.Helper()
	const uploadCount = 12
	const suffix = "\r\n--b--\r\n"
	prefix := "--b\r\nContent-Disposition: form-data; name=purpose\r\n\r\npost\r\n" +
		"--b\r\nContent-Disposition: form-data; " + contentParameters + "\r\n\r\n"
	account := createAccount(t)
	content := buildPaddedImageFile(t, media.MaxFileBytes)
	header := fmt.Sprintf("POST /media HTTP/1.1\r\nHost: localhost\r\nAuthorization: Bearer %s\r\nConnection: close\r\n"+
		"Content-Type: multipart/form-data; boundary=b\r\nContent-Length: %d\r\n\r\n", account.Token, len(prefix)+len(content)+len(suffix))
	initialBytes := measureHeapBytes()

	connections := make([]net.Conn, uploadCount)
	for index := range connections {
		connection, err := net.Dial("tcp", strings.TrimPrefix(account.Server.URL, "http://"))
		require.NoError(t, err)
		t.Cleanup(func() { _ = connection.Close() })
		_, err = (&net.Buffers{[]byte(header + prefix), content}).WriteTo(connection)
		require.NoError(t, err)
		connections[index] = connection
	}

	assert.Less(t, measureHeapBytes()-initialBytes, len(content), "%d unfinished uploads hold more than one file", uploadCount)
	runtime.KeepAlive(content)
	for _, connection := range connections {
		_, err := io.WriteString(connection, suffix)
		require.NoError(t, err)
		response, err := http.ReadResponse(bufio.NewReader(connection), nil)
		require.NoError(t, err)
		require.NoError(t, response.Body.Close())
		assert.Equal(t, expectedStatus, response.StatusCode)
	}
}

func TestUploadMedia_KeepsUnfinishedFilesOutOfMemory(t *testing.T) {
	assertUnfinishedUploadsHoldNoMemory(t, "name=file; filename=a.png", http.StatusCreated)
}

func TestUploadMedia_KeepsUnfinishedTextFieldsOutOfMemory(t *testing.T) {
	assertUnfinishedUploadsHoldNoMemory(t, "name=note", http.StatusRequestEntityTooLarge)
}

// hookReader calls itself on Read, and is empty.
type hookReader func()

func (r hookReader) Read([]byte) (int, error) {
	r()
	return 0, io.EOF
}

func TestStore_ReadsAtMostEightFilesAtOnce(t *testing.T) {
	t.Parallel()
	service := media.NewService(nil, nil, nil)
	var reading sync.WaitGroup
	for range 8 {
		reading.Add(1)
		blocked := hookReader(func() {
			reading.Done()
			<-t.Context().Done()
		})
		go func() { _, _ = service.Store(t.Context(), uuid.Nil, model.MediaPost, blocked) }()
	}
	reading.Wait()
	cancelled, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := service.Store(cancelled, uuid.Nil, model.MediaPost, iotest.ErrReader(io.ErrClosedPipe))

	assert.ErrorIs(t, err, apperror.ErrUnavailable)
	assert.NotErrorIs(t, err, io.ErrClosedPipe, "the ninth file was read")
}
