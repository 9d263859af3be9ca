package seed

import "context"

func (s *seeder) seedSupport(context.Context) error { return nil }
