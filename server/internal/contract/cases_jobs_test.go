package contract

import (
	"net/http"

	"github.com/google/uuid"

	"highbeam/server/internal/apitest"
)

var jobCases = caseTable{
	"listJobs":      {anyMember, sendParameters(object{"cityId": apitest.Leeds, "radiusKm": 50, "currency": "GBP", "payPeriod": "year"})},
	"getJob":        {expected: anyMember},
	"recordJobView": {expected: anyDriver},
	"listSavedJobs": {expected: anyDriver},
	"saveJob":       {expected: anyDriver},
	"unsaveJob":     {expected: anyDriver},

	"listOwnJobs": {expected: anyEmployer},
	"getOwnJob":   {expected: onlyEmployer},
	"createJob":   {anyEmployer.override(http.StatusUnprocessableEntity, otherEmployer), requestJobSave},
	"updateJob":   {onlyEmployer, requestJobSave},
	"closeJob":    {onlyEmployer, sendBody(object{"shouldRejectRest": true})},
	"deleteDraftJob": {onlyEmployer, func(f *fixture) request {
		return request{parameters: object{"jobId": f.getDraftJobID()}}
	}},

	"createApplication":     {anyDriver, sendBody(object{"note": "I can start on Monday."})},
	"listOwnApplications":   {expected: anyDriver},
	"getOwnApplication":     {expected: onlyDriver},
	"withdrawApplication":   {expected: onlyDriver},
	"listApplicants":        {expected: onlyEmployer},
	"markApplicationViewed": {expected: onlyEmployer},
	"setApplicationStatus":  {onlyEmployer, sendBody(object{"status": "shortlisted"})},

	"inviteDriver":       {expected: onlyEmployer},
	"getInvitationState": {expected: onlyEmployer},

	"listJobAlerts":  {expected: anyDriver},
	"createJobAlert": {anyDriver, sendBody(jobAlert)},
	"deleteJobAlert": {anyDriver, keepUnchanged("/me/job-alerts")},
}

var jobAlert = object{"query": "tanker", "cityId": apitest.Leeds, "radiusKm": 50, "minPay": 100, "currency": "GBP", "payPeriod": "hour"}

func requestJobSave(f *fixture) request {
	return request{body: f.getEmployer().BuildJobRequest()}
}

func (f *fixture) getJobID() uuid.UUID {
	return memoize(f, "job", func() uuid.UUID { return f.getEmployer().CreateJob(f.t).ID })
}

func (f *fixture) getDraftJobID() uuid.UUID {
	return memoize(f, "draftJob", func() uuid.UUID { return f.getEmployer().CreateJob(f.t, object{"status": "draft"}).ID })
}

func (f *fixture) getApplicationID() uuid.UUID {
	return memoize(f, "application", func() uuid.UUID { return f.getDriver().CreateApplication(f.t, f.getJobID()).ID })
}

func (f *fixture) getAlertID() uuid.UUID {
	return memoize(f, "alert", func() uuid.UUID { return f.createResource(f.getDriver(), "/me/job-alerts", jobAlert) })
}
