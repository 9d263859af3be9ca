package app

import (
	"highbeam/server/internal/application"
	"highbeam/server/internal/invitation"
	"highbeam/server/internal/job"
	"highbeam/server/internal/jobalert"
	"highbeam/server/internal/jobpage"
)

type jobServices struct {
	Jobs      *job.Service
	JobAlerts *jobalert.Service
}

func (a *App) mountJobs() {
	a.JobAlerts = jobalert.NewService(a.DB, a.Tasks, a.Notifications, a.Logger)
	jobalert.RegisterRoutes(a.API, a.JobAlerts)
	a.Tasks.Handle(jobalert.DispatchTask, a.JobAlerts.Dispatch)
	a.Tasks.Schedule("jobalert.enqueue_pending", "* * * * *", a.JobAlerts.EnqueuePending)

	a.Jobs = job.NewService(a.DB, a.Clock, a.Config.PublicURL, a.JobAlerts.ScheduleDispatch)
	job.RegisterRoutes(a.API, a.Jobs)
	jobpage.RegisterRoutes(a.Router, a.Jobs)
	a.Tasks.Schedule("job.close_expired", "*/15 * * * *", a.Jobs.CloseExpired)

	application.RegisterRoutes(a.API, application.NewService(a.DB, a.Clock, a.Notifications, a.Connections))
	invitation.RegisterRoutes(a.API, invitation.NewService(a.DB, a.Clock, a.Notifications))
}
