package seed

import "context"

func (s *seeder) seedJobs(context.Context) error { return nil }
