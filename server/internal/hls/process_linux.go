package hls

import "syscall"

// buildProcessAttributes makes the kernel kill ffmpeg if the server crashes.
func buildProcessAttributes() *syscall.SysProcAttr {
	return &syscall.SysProcAttr{Pdeathsig: syscall.SIGKILL}
}
