package seed

import (
	"bytes"
	"context"
	"fmt"
	"time"

	"highbeam/server/internal/app"
	"highbeam/server/internal/depotdash"
	"highbeam/server/internal/game"
	"highbeam/server/internal/match"
	"highbeam/server/internal/model"
)

const developerEmail = "developer@example.com"

var weeklyTimesByDriver = map[string]time.Duration{
	"Sam Moyo":     57_080 * time.Millisecond,
	"Joy Dlamini":  63_510 * time.Millisecond,
	"Amara Okafor": 66_940 * time.Millisecond,
	"Lena Vogt":    71_270 * time.Millisecond,
	"Marek Nowak":  78_630 * time.Millisecond,
}

// publishDepotDash points the listing at the game's dev server, whose address changes with --lan.
func publishDepotDash(ctx context.Context, application *app.App) error {
	return depotdash.Publish(ctx, application.DB, application.Games, developerEmail, application.InsecureGameOrigin)
}

func (s *seeder) seedGames(ctx context.Context) error {
	if err := publishDepotDash(ctx, s.app); err != nil {
		return err
	}
	for name, duration := range weeklyTimesByDriver {
		err := s.db.Create(&model.WeeklyScore{
			GameID: depotdash.GameID, ScoreType: model.ScoreTime, WeekStart: match.GetWeekStart(s.now),
			UserID: s.users[name].ID, Score: duration.Milliseconds(), SortKey: duration.Milliseconds(),
		}).Error
		if err != nil {
			return fmt.Errorf("create weekly score of %s: %w", name, err)
		}
	}
	return s.seedSubmittedGame(ctx)
}

// seedSubmittedGame gives the admin console a game to review.
func (s *seeder) seedSubmittedGame(ctx context.Context) error {
	developer, err := game.EnsureDeveloper(s.db, developerEmail)
	if err != nil {
		return err
	}
	cover, err := DrawRoadScene(1)
	if err != nil {
		return err
	}
	coverID, err := s.app.Games.StoreCover(ctx, bytes.NewReader(cover))
	if err != nil {
		return err
	}
	_, err = s.app.Games.SaveListing(ctx, developer.ID, model.NewID(), game.Listing{
		Title: "Road Sign Rush", URL: "https://games.example.com/road-sign-rush/", CoverID: coverID,
		Description: "Twenty road signs from around the world. The quickest right answer takes the points.",
		Category:    "quiz", ScoreType: model.ScorePoints, MinPlayers: 2, MaxPlayers: 6, DurationMinutes: 4,
	})
	return err
}
