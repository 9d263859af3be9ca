package seed

import "context"

func (s *seeder) seedMessaging(context.Context) error { return nil }
