// Package depotdash holds the listing of Highbeam's own game. The game itself is in games/depotDash.
package depotdash

import (
	"bytes"
	"context"
	_ "embed"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/auth"
	"highbeam/server/internal/game"
	"highbeam/server/internal/model"
)

// GameID is the same on every server, so that Publish updates the listing that it made earlier.
var GameID = uuid.MustParse("0194f0c8-7a00-7d3e-9b41-de907da5b001")

//go:embed cover.jpg
var cover []byte

// Publish lists Depot Dash at gameURL as an approved game of the portal account developerEmail.
func Publish(ctx context.Context, db *gorm.DB, games *game.Service, developerEmail auth.Destination, gameURL string) error {
	developer, err := game.EnsureDeveloper(db.WithContext(ctx), developerEmail)
	if err != nil {
		return err
	}
	coverID, err := games.StoreCover(ctx, bytes.NewReader(cover))
	if err != nil {
		return err
	}
	saved, err := games.SaveListing(ctx, developer.ID, GameID, game.Listing{
		Title:           "Depot Dash",
		URL:             gameURL,
		Description:     "Three laps of the yard with a trailer that swings wide. Play only when parked.",
		CoverID:         coverID,
		Category:        "racing",
		ScoreType:       model.ScoreTime,
		MinPlayers:      game.MinPlayerCount,
		MaxPlayers:      game.MaxPlayerCount,
		DurationMinutes: 2,
	})
	if err != nil || saved.Status == model.GameApproved {
		return err
	}
	return game.ApproveGame(db.WithContext(ctx), GameID, saved.Version)
}
