package seed

import "context"

func (s *seeder) seedGroups(context.Context) error { return nil }
