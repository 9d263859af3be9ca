package realtime

import (
	"sync"
	"time"

	"github.com/gofiber/contrib/v3/websocket"
)

const (
	writeTimeout      = 10 * time.Second
	closeFrameTimeout = time.Second
)

// writer owns the outbound side of a socket. Its methods never block.
// Its goroutine exists only while frames are queued, so an idle socket pays for no second stack.
type writer struct {
	socket         *websocket.Conn
	maxQueuedBytes int
	// closed is closed after the network connection.
	closed chan struct{}

	mutex       sync.Mutex
	queue       [][]byte
	queuedBytes int
	isDraining  bool
	isClosing   bool
}

func newWriter(socket *websocket.Conn, maxQueuedBytes int) *writer {
	return &writer{socket: socket, maxQueuedBytes: maxQueuedBytes, closed: make(chan struct{})}
}

// enqueue queues one encoded frame, and closes the socket if the queue would exceed maxQueuedBytes.
func (w *writer) enqueue(data []byte) {
	w.mutex.Lock()
	defer w.mutex.Unlock()
	if w.isClosing {
		return
	}
	if w.queuedBytes+len(data) > w.maxQueuedBytes {
		w.beginClose(closeSlowConsumer)
		return
	}
	w.queue = append(w.queue, data)
	w.queuedBytes += len(data)
	if !w.isDraining {
		w.isDraining = true
		go w.drainQueue()
	}
}

// close discards queued frames, sends status and closes the network connection. Only the first call has an effect.
func (w *writer) close(status closeStatus) {
	w.mutex.Lock()
	defer w.mutex.Unlock()
	if !w.isClosing {
		w.beginClose(status)
	}
}

func (w *writer) isOpen() bool {
	w.mutex.Lock()
	defer w.mutex.Unlock()
	return !w.isClosing
}

// beginClose requires w.mutex.
func (w *writer) beginClose(status closeStatus) {
	w.isClosing = true
	w.queue = nil
	go func() {
		defer close(w.closed)
		// Both calls are safe during a write. An error means that the peer is gone or is not reading.
		message := websocket.FormatCloseMessage(status.code, status.reason)
		_ = w.socket.WriteControl(websocket.CloseMessage, message, time.Now().Add(closeFrameTimeout))
		_ = w.socket.Close()
	}()
}

func (w *writer) drainQueue() {
	for {
		data, ok := w.dequeue()
		if !ok {
			return
		}
		if err := w.writeFrame(data); err != nil {
			w.close(closeSlowConsumer)
		}
	}
}

func (w *writer) dequeue() ([]byte, bool) {
	w.mutex.Lock()
	defer w.mutex.Unlock()
	if len(w.queue) == 0 {
		w.queue = nil
		w.isDraining = false
		return nil, false
	}
	data := w.queue[0]
	w.queue = w.queue[1:]
	w.queuedBytes -= len(data)
	return data, true
}

func (w *writer) writeFrame(data []byte) error {
	if err := w.socket.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return w.socket.WriteMessage(websocket.TextMessage, data)
}
