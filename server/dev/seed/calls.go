package seed

import "context"

func (s *seeder) seedCalls(context.Context) error { return nil }
