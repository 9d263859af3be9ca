package main

import (
	"crypto/rand"
	"log/slog"

	"highbeam/server/dev/fake"
	"highbeam/server/internal/sfu"
)

// buildMediaRoom returns nil, which selects the real relay, unless --fake-media is given.
func buildMediaRoom(config sfu.Config, logger *slog.Logger) sfu.MediaRoom {
	if !*isMediaFake {
		return nil
	}
	return fake.NewClipMediaRoom(sfu.New(config, []byte(rand.Text()), logger), logger)
}
