package ratelimit

import "net/netip"

const ipv6SubscriberPrefixBits = 64

// GetAddressKey returns the key under which the requests of clientIP are counted.
// One IPv6 subscriber holds a whole /64, so its addresses share a key.
func GetAddressKey(clientIP string) string {
	if address, err := netip.ParseAddr(clientIP); err == nil && address.Unmap().Is6() {
		return netip.PrefixFrom(address, ipv6SubscriberPrefixBits).Masked().String()
	}
	return clientIP
}
