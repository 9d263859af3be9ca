//go:build !linux

package hls

import "syscall"

// buildProcessAttributes returns the defaults, because only Linux has a parent-death signal.
func buildProcessAttributes() *syscall.SysProcAttr {
	return nil
}
