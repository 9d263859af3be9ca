package seed

import "context"

func (s *seeder) seedNotifications(context.Context) error { return nil }
