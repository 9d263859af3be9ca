package hls

import (
	"context"
	"errors"
	"fmt"
	"math/rand/v2"
	"net"
	"os"
	"time"
)

const (
	// The range is below the ephemeral ports, so the kernel gives none of it to another socket before ffmpeg binds.
	firstPort = 20000
	lastPort  = 32000
	// portsPerStream is an RTP and an RTCP port for each of audio and video.
	portsPerStream  = 4
	maxPortAttempts = 20
	probeInterval   = 20 * time.Millisecond
)

// portPair holds the loopback RTP ports of one ffmpeg process.
type portPair struct{ audio, video int }

func buildLoopbackAddress(port int) *net.UDPAddr {
	return &net.UDPAddr{IP: net.IPv4(127, 0, 0, 1), Port: port}
}

func findFreePorts() (ports portPair, err error) {
	for range maxPortAttempts {
		port := firstPort + portsPerStream*rand.IntN((lastPort-firstPort)/portsPerStream) //nolint:gosec // A port is no secret.
		if err = checkPortsFree(port); err == nil {
			return portPair{audio: port, video: port + 2}, nil
		}
	}
	return ports, fmt.Errorf("find %d free UDP ports from %d to %d: %w", portsPerStream, firstPort, lastPort, err)
}

func checkPortsFree(startPort int) error {
	for offset := range portsPerStream {
		conn, err := net.ListenUDP("udp4", buildLoopbackAddress(startPort+offset))
		if err == nil {
			err = conn.Close()
		}
		if err != nil {
			return err
		}
	}
	return nil
}

// dialWhenListening returns once port no longer refuses a probe. ffmpeg ignores the probe, which is too short for RTP.
func dialWhenListening(ctx context.Context, port int) (*net.UDPConn, error) {
	conn, err := net.DialUDP("udp4", nil, buildLoopbackAddress(port))
	if err != nil {
		return nil, fmt.Errorf("dial RTP port %d: %w", port, err)
	}
	probe := []byte{0}
	for ctx.Err() == nil {
		// A refusal of the write is returned by the read. The deadline is set last, so that a delay cannot expire it.
		_, writeErr := conn.Write(probe)
		deadlineErr := conn.SetReadDeadline(time.Now().Add(probeInterval))
		if _, readErr := conn.Read(probe); writeErr == nil && deadlineErr == nil && errors.Is(readErr, os.ErrDeadlineExceeded) {
			return conn, nil
		}
		time.Sleep(probeInterval)
	}
	return nil, errors.Join(ctx.Err(), conn.Close())
}
