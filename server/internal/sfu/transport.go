package sfu

import (
	"context"
	"errors"
	"fmt"
	"net"
	"net/netip"

	"github.com/pion/ice/v4"
	"github.com/pion/interceptor"
	"github.com/pion/interceptor/pkg/nack"
	"github.com/pion/logging"
	"github.com/pion/sdp/v3"
	"github.com/pion/webrtc/v4"
)

const (
	udpBufferBytes = 4 << 20
	// tcpWriteBufferBytes makes a slow TCP peer lose packets instead of blocking the publisher.
	tcpWriteBufferBytes  = 1 << 20
	tcpReadBufferPackets = 64
	// retransmissionWindow is how many packets back a retransmission is requested, served and accepted.
	retransmissionWindow = 512
	maxNacksPerPacket    = 10
)

// The only codecs. Every phone encodes both, so the relay never transcodes.
var (
	OpusCodec = webrtc.RTPCodecCapability{
		MimeType: webrtc.MimeTypeOpus, ClockRate: 48000, Channels: 2, SDPFmtpLine: "minptime=10;useinbandfec=1",
	}
	VP8Codec = webrtc.RTPCodecCapability{MimeType: webrtc.MimeTypeVP8, ClockRate: 90000}
)

// Config holds the addresses of the relay.
type Config struct {
	// Host is the IPv4 address of the media ports. 0.0.0.0 means every interface except loopback.
	Host netip.Addr `env:"SFU_HOST" envDefault:"127.0.0.1"`
	// Port is used for both UDP and TCP. 0 picks free ports.
	Port uint16 `env:"SFU_PORT" envDefault:"7882"`
	// PublicIP replaces Host in the candidates, behind a 1:1 NAT.
	PublicIP string `env:"SFU_PUBLIC_IP"`
	// NodeURL is the origin that reaches this node and no other. A single node needs none.
	NodeURL string `env:"SFU_NODE_URL"`
}

// transport is the two listening ports, and the API that creates peer connections on them.
type transport struct {
	api    *webrtc.API
	udpMux ice.UDPMux
	tcpMux ice.TCPMux
}

func openTransport(ctx context.Context, config Config) (*transport, error) {
	if !config.Host.Is4() {
		return nil, fmt.Errorf("SFU_HOST %q is not an IPv4 address", config.Host)
	}
	isListenIP := func(ip net.IP) bool {
		return ip.Equal(config.Host.AsSlice()) || (config.Host.IsUnspecified() && !ip.IsLoopback())
	}
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp4", netip.AddrPortFrom(config.Host, config.Port).String())
	if err != nil {
		return nil, fmt.Errorf("listen on SFU_HOST and SFU_PORT: %w", err)
	}
	udpMux, err := ice.NewMultiUDPMuxFromPort(int(config.Port),
		ice.UDPMuxFromPortWithIPFilter(isListenIP), ice.UDPMuxFromPortWithLoopback(),
		ice.UDPMuxFromPortWithNetworks(ice.NetworkTypeUDP4),
		ice.UDPMuxFromPortWithReadBufferSize(udpBufferBytes), ice.UDPMuxFromPortWithWriteBufferSize(udpBufferBytes))
	if err != nil {
		return nil, errors.Join(fmt.Errorf("listen on SFU_HOST and SFU_PORT: %w", err), listener.Close())
	}
	opened := &transport{udpMux: udpMux, tcpMux: ice.NewTCPMuxDefault(ice.TCPMuxParams{
		Listener: listener, ReadBufferSize: tcpReadBufferPackets, WriteBufferSize: tcpWriteBufferBytes,
	})}

	var settings webrtc.SettingEngine
	// A lite agent only answers, so an offer cannot make the node send to an address of its choice.
	settings.SetLite(true)
	settings.DisableActiveTCP(true)
	settings.SetICEUDPMux(opened.udpMux)
	settings.SetICETCPMux(opened.tcpMux)
	settings.SetNetworkTypes([]webrtc.NetworkType{webrtc.NetworkTypeUDP4, webrtc.NetworkTypeTCP4})
	settings.SetIPFilter(isListenIP)
	if config.PublicIP != "" {
		err = settings.SetICEAddressRewriteRules(webrtc.ICEAddressRewriteRule{
			External: []string{config.PublicIP}, AsCandidateType: webrtc.ICECandidateTypeHost,
		})
	}
	if err == nil {
		opened.api, err = NewAPI(settings)
	}
	if err != nil {
		return nil, errors.Join(fmt.Errorf("configure WebRTC with SFU_PUBLIC_IP %q: %w", config.PublicIP, err), opened.close())
	}
	return opened, nil
}

func (t *transport) close() error {
	return errors.Join(t.udpMux.Close(), t.tcpMux.Close())
}

// NewAPI returns a WebRTC API with the relay's codecs, NACK, reports and congestion feedback, on the network of settings.
func NewAPI(settings webrtc.SettingEngine) (*webrtc.API, error) {
	settings.SetIncludeLoopbackCandidate(true)
	settings.SetICEMulticastDNSMode(ice.MulticastDNSModeDisabled)
	settings.SetSRTPReplayProtectionWindow(retransmissionWindow)
	// pion logs a peer's ordinary disconnect as an error.
	settings.LoggerFactory = &logging.DefaultLoggerFactory{DefaultLogLevel: logging.LogLevelDisabled}

	engine, registry := &webrtc.MediaEngine{}, &interceptor.Registry{}
	audio, video := webrtc.RTPCodecTypeAudio, webrtc.RTPCodecTypeVideo
	nackOptions := []nack.GeneratorOption{nack.GeneratorSize(retransmissionWindow), nack.GeneratorMaxNacksPerPacket(maxNacksPerPacket)}
	err := errors.Join(
		engine.RegisterCodec(webrtc.RTPCodecParameters{RTPCodecCapability: OpusCodec, PayloadType: OpusPayloadType}, audio),
		engine.RegisterCodec(webrtc.RTPCodecParameters{RTPCodecCapability: VP8Codec, PayloadType: VP8PayloadType}, video),
		engine.RegisterHeaderExtension(webrtc.RTPHeaderExtensionCapability{URI: sdp.AudioLevelURI}, audio),
		webrtc.ConfigureNackWithOptions(engine, registry, nackOptions, nack.ResponderSize(retransmissionWindow)),
		webrtc.ConfigureRTCPReports(registry),
		webrtc.ConfigureTWCCSender(engine, registry),
	)
	if err != nil {
		return nil, fmt.Errorf("register codecs and interceptors: %w", err)
	}
	return webrtc.NewAPI(webrtc.WithSettingEngine(settings), webrtc.WithMediaEngine(engine), webrtc.WithInterceptorRegistry(registry)), nil
}

// FindAudioLevelID returns the negotiated id of the audio-level header extension, or 0.
func FindAudioLevelID(parameters webrtc.RTPParameters) uint8 {
	for _, extension := range parameters.HeaderExtensions {
		if extension.URI == sdp.AudioLevelURI {
			return uint8(extension.ID)
		}
	}
	return 0
}

// CreateControlChannel opens the data channel for MediaPreferences and MediaLayout, which both ends create with id 0.
func CreateControlChannel(connection *webrtc.PeerConnection) (*webrtc.DataChannel, error) {
	return connection.CreateDataChannel("control", &webrtc.DataChannelInit{Negotiated: new(true), ID: new(uint16(0))})
}
