package apitest

import (
	"maps"
	"testing"

	"github.com/google/uuid"

	"highbeam/server/internal/application"
	"highbeam/server/internal/job"
)

// BuildJobRequest returns the body of an open job in Leeds on the employer's page. A nil override removes its field.
func (c *Client) BuildJobRequest(overrides ...Object) Object {
	request := Object{
		"pageId": c.Page.ID, "title": "Class 1 night trunker", "cityId": Leeds, "status": "open",
		"jobType": "full_time", "vehicleType": "articulated_truck", "description": "Depot to depot, trailer swaps only.",
		"payMin": 4_600_000, "payMax": 5_200_000, "currency": "GBP", "payPeriod": "year", "closingDate": c.Server.Clock.GetDate(20),
	}
	for _, override := range overrides {
		maps.Copy(request, override)
	}
	maps.DeleteFunc(request, func(_ string, value any) bool { return value == nil })
	return request
}

// CreateJob posts the job of BuildJobRequest.
func (c *Client) CreateJob(t testing.TB, overrides ...Object) job.JobDetail {
	t.Helper()
	return Decode[job.JobDetail](t, c.Post(t, "/jobs", c.BuildJobRequest(overrides...)))
}

// CreateApplication applies the driver to the job jobID.
func (c *Client) CreateApplication(t testing.TB, jobID uuid.UUID) application.Application {
	t.Helper()
	return Decode[application.Application](t, c.Post(t, "/jobs/"+jobID.String()+"/applications", Object{}))
}
