package seed

import "context"

func (s *seeder) seedGames(context.Context) error { return nil }
