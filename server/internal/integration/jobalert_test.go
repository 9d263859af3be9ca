package integration

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"highbeam/server/internal/apitest"
	"highbeam/server/internal/jobalert"
)

func createJobAlert(t *testing.T, driver *apitest.Client, filter object) jobalert.JobAlert {
	return apitest.Decode[jobalert.JobAlert](t, driver.Post(t, "/me/job-alerts", filter))
}

func countJobAlertNotifications(t *testing.T, server *apitest.Server) int {
	return server.CountRows(t, "notifications", "title = 'New job for your alert'")
}

func TestCreateAlert_ReturnsTheEqualAlert(t *testing.T) {
	_, _, driver := setUpJobTest(t)

	first := createJobAlert(t, driver, object{"query": "night  trunker", "jobTypes": []string{"gig", "contract"}})
	second := createJobAlert(t, driver, object{"query": " night trunker", "jobTypes": []string{"contract", "gig"}})

	assert.Equal(t, first.ID, second.ID)
}

func TestCreateAlert_StopsAtTheLimit(t *testing.T) {
	_, _, driver := setUpJobTest(t)

	responses := apitest.RunConcurrently(jobalert.MaxAlertCount+2, func(index int) *apitest.Response {
		return driver.Post(t, "/me/job-alerts", object{"query": fmt.Sprint("route ", index)})
	})

	assert.Equal(t, map[string]int{"": jobalert.MaxAlertCount, "alert_limit": 2}, apitest.CountErrorCodes(responses))
}

func TestDeleteAlert_DeletesOnlyTheViewersAlert(t *testing.T) {
	server, _, driver := setUpJobTest(t)
	kept := createJobAlert(t, driver, object{"cityId": apitest.Leeds})
	deleted := createJobAlert(t, driver, object{})

	driver.Delete(t, "/me/job-alerts/"+deleted.ID.String()).RequireOK(t)
	server.CreateDriver(t).Delete(t, "/me/job-alerts/"+kept.ID.String()).RequireOK(t)

	alerts := apitest.Decode[jobalert.JobAlertList](t, driver.Get(t, "/me/job-alerts")).Items
	require.Len(t, alerts, 1)
	assert.Equal(t, "Leeds", alerts[0].City.Name)
}

func TestPublish_OnlyWritesAPendingRow(t *testing.T) {
	server, employer, driver := setUpJobTest(t)
	createJobAlert(t, driver, object{})

	employer.CreateJob(t)
	employer.CreateJob(t, object{"status": "draft"})

	assert.Equal(t, 1, server.CountRows(t, "pending_alert_dispatches", "true"))
	assert.Zero(t, countJobAlertNotifications(t, server))
}

func TestDispatch_NotifiesEachMatchingDriverOnce(t *testing.T) {
	server, employer, driver := setUpJobTest(t)
	createJobAlert(t, driver, object{"cityId": apitest.Bradford, "radiusKm": 40, "fitsLicence": true})
	createJobAlert(t, driver, object{"query": "trunker"})
	createJobAlert(t, server.CreateDriver(t), object{"cityId": apitest.Bradford})
	createJobAlert(t, server.CreateDriver(t, apitest.UserOptions{LicenceClasses: []string{"GB:B"}}), object{"fitsLicence": true})
	posting := employer.CreateJob(t, object{"requiredClass": "GB:C"})

	require.NoError(t, server.JobAlerts.Dispatch(t.Context(), posting.ID[:]))

	assert.Equal(t, 1, countJobAlertNotifications(t, server))
	assert.Equal(t, 1, server.CountRows(t, "notifications", "user_id = ?", driver.ID))
}

func TestDispatch_DuplicateTasksNotifyNobodyTwiceAcrossBatches(t *testing.T) {
	const driverCount = 1200
	server, employer, driver := setUpJobTest(t)
	require.NoError(t, server.DB.Exec(`
		WITH created AS (INSERT INTO users (id, auth_id, role, created_at)
			SELECT gen_random_uuid(), gen_random_uuid(), 'driver', now() FROM generate_series(1, ?) RETURNING id),
		profiles AS (INSERT INTO driver_profiles SELECT (jsonb_populate_record(source, jsonb_build_object('user_id', created.id))).*
			FROM created, driver_profiles source WHERE source.user_id = ?)
		INSERT INTO job_alerts (id, driver_id, filter, created_at) SELECT gen_random_uuid(), id, '{}', now() FROM created`,
		driverCount, driver.ID).Error)
	posting := employer.CreateJob(t)

	errs := apitest.RunConcurrently(3, func(int) error { return server.JobAlerts.Dispatch(t.Context(), posting.ID[:]) })

	assert.Equal(t, []error{nil, nil, nil}, errs)
	assert.Equal(t, driverCount, countJobAlertNotifications(t, server))
	assert.Zero(t, server.CountRows(t, "pending_alert_dispatches", "true"))
}

func TestDispatch_SkipsJobThatClosedMeanwhile(t *testing.T) {
	server, employer, driver := setUpJobTest(t)
	createJobAlert(t, driver, object{})
	posting := employer.CreateJob(t)
	employer.Post(t, "/jobs/"+posting.ID.String()+"/close", object{"shouldRejectRest": false}).RequireOK(t)

	require.NoError(t, server.JobAlerts.Dispatch(t.Context(), posting.ID[:]))

	assert.Zero(t, countJobAlertNotifications(t, server))
}

func TestEnqueuePending_RecoversFromALostQueue(t *testing.T) {
	server, employer, driver := setUpJobTest(t)
	createJobAlert(t, driver, object{})
	employer.CreateJob(t)
	server.Miniredis.FlushAll()
	server.StartTasks(t)

	require.NoError(t, server.Tasks.RunScheduled(t.Context(), "jobalert.enqueue_pending"))

	assert.Eventually(t, func() bool { return countJobAlertNotifications(t, server) == 1 }, 20*time.Second, 20*time.Millisecond)
}

func TestDeleteUserData_DeletesAlerts(t *testing.T) {
	server, _, driver := setUpJobTest(t)
	createJobAlert(t, driver, object{})

	require.NoError(t, jobalert.DeleteUserData(server.DB, driver.ID))

	assert.Zero(t, server.CountRows(t, "job_alerts", "true"))
}
