package seed

import "context"

func (s *seeder) seedProfiles(context.Context) error { return nil }
