package app

import (
	"highbeam/server/internal/business"
	"highbeam/server/internal/group"
	"highbeam/server/internal/hireme"
	"highbeam/server/internal/job"
	"highbeam/server/internal/report"
	"highbeam/server/internal/support"
)

type supportServices struct {
	Reports *report.Service
	Support *support.Service
}

func (a *App) mountSupport() {
	a.Support = support.NewService(a.DB, a.Clock, a.Notifications)
	support.RegisterRoutes(a.API, a.Support)

	a.Reports = report.NewService(a.DB, a.Clock)
	report.RegisterRoutes(a.API, a.Reports)
	a.Reports.RegisterTarget("user", report.Target{Label: "Profile", Capture: report.CaptureUser})
	a.Reports.RegisterTarget("hire_me_card", report.Target{Label: "Hire-me card", Capture: report.CaptureHireMeCard, Remove: hireme.RemoveCard})
	a.Reports.RegisterTarget("business_page", report.Target{Label: "Business page", Capture: report.CaptureBusinessPage, Remove: business.RemovePage})
	a.Reports.RegisterTarget("news_post", report.Target{Label: "News post", Capture: report.CaptureNewsPost, Remove: business.RemoveNewsPost})
	a.Reports.RegisterTarget("job", report.Target{Label: "Job", Capture: report.CaptureJob, Remove: job.RemoveJob})
	a.Reports.RegisterTarget("group", report.Target{Label: "Group", Capture: report.CaptureGroup, Remove: group.RemoveGroup})
	a.Reports.RegisterTarget("group_post", report.Target{Label: "Group post", Capture: report.CaptureGroupPost, Remove: group.RemovePost})
	a.Reports.RegisterTarget("group_reply", report.Target{Label: "Group reply", Capture: report.CaptureGroupReply, Remove: group.RemoveReply})
	a.Reports.RegisterTarget("message", report.Target{Label: "Message", Capture: report.CaptureMessage, Remove: a.Chat.RemoveMessage})
}
