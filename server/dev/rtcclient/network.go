package rtcclient

import (
	"fmt"
	"math/rand/v2"
	"net"
	"sync"

	"github.com/pion/ice/v4"
	"github.com/pion/webrtc/v4"

	"highbeam/server/internal/sfu"
)

const udpBufferBytes = 1 << 20

// lossyConn drops a share of the datagrams in each direction.
type lossyConn struct {
	net.PacketConn
	mutex    sync.Mutex
	random   *rand.Rand
	lossRate float64
}

func (c *lossyConn) setLossRate(lossRate float64) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.lossRate = lossRate
}

func (c *lossyConn) isDropped() bool {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.random.Float64() < c.lossRate
}

func (c *lossyConn) ReadFrom(buffer []byte) (int, net.Addr, error) {
	for {
		if size, address, err := c.PacketConn.ReadFrom(buffer); err != nil || !c.isDropped() {
			return size, address, err
		}
	}
}

func (c *lossyConn) WriteTo(buffer []byte, address net.Addr) (int, error) {
	if c.isDropped() {
		return len(buffer), nil
	}
	return c.PacketConn.WriteTo(buffer, address)
}

// openConnection creates the peer connection, which uses only loopback.
func (c *Client) openConnection(isTCPOnly bool) error {
	socket, err := net.ListenUDP("udp4", &net.UDPAddr{IP: net.IPv4(127, 0, 0, 1)})
	if err != nil {
		return fmt.Errorf("listen on loopback: %w", err)
	}
	c.socket = &lossyConn{PacketConn: socket, random: rand.New(rand.NewPCG(1, 2))}
	c.mux = ice.NewUDPMuxDefault(ice.UDPMuxParams{UDPConn: c.socket})
	if err := socket.SetReadBuffer(udpBufferBytes); err != nil {
		return fmt.Errorf("set the read buffer: %w", err)
	}

	var settings webrtc.SettingEngine
	settings.SetIPFilter(net.IP.IsLoopback)
	settings.SetRemoteIPFilter(net.IP.IsLoopback)
	if isTCPOnly {
		settings.SetNetworkTypes([]webrtc.NetworkType{webrtc.NetworkTypeTCP4})
	} else {
		settings.SetNetworkTypes([]webrtc.NetworkType{webrtc.NetworkTypeUDP4})
		settings.SetICEUDPMux(c.mux)
	}
	api, err := sfu.NewAPI(settings)
	if err != nil {
		return err
	}
	c.connection, err = api.NewPeerConnection(webrtc.Configuration{})
	return err
}

// SetLossRate drops that share of the UDP datagrams, in each direction.
func (c *Client) SetLossRate(lossRate float64) {
	c.socket.setLossRate(lossRate)
}
