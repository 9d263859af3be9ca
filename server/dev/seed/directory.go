package seed

import "context"

func (s *seeder) seedDirectory(context.Context) error { return nil }
