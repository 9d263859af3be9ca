package integration

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"highbeam/server/internal/apitest"
	"highbeam/server/internal/application"
	"highbeam/server/internal/database"
	"highbeam/server/internal/job"
	"highbeam/server/internal/pagination"
)

func (f applicationFixture) suspendDriver(t *testing.T) {
	require.NoError(t, database.RunTransaction(t.Context(), f.server.DB, func(tx *gorm.DB) error {
		return f.server.Suspensions.SuspendUser(tx, f.driver.ID, "Spam")
	}))
}

func TestApplicationCounts_OmitADriverWhomTheListHides(t *testing.T) {
	t.Parallel()
	for name, hideDriver := range map[string]func(applicationFixture, *testing.T){
		"blocked":   func(f applicationFixture, t *testing.T) { f.server.CreateBlock(t, f.employer, f.driver) },
		"blocking":  func(f applicationFixture, t *testing.T) { f.server.CreateBlock(t, f.driver, f.employer) },
		"suspended": applicationFixture.suspendDriver,
		"deleted":   func(f applicationFixture, t *testing.T) { f.driver.Delete(t, "/me").RequireOK(t) },
		"blocked both ways": func(f applicationFixture, t *testing.T) {
			f.server.CreateBlock(t, f.employer, f.driver)
			f.server.CreateBlock(t, f.driver, f.employer)
		},
		"blocked and suspended": func(f applicationFixture, t *testing.T) {
			f.server.CreateBlock(t, f.employer, f.driver)
			f.suspendDriver(t)
		},
	} {
		t.Run(name, func(t *testing.T) {
			f := setUpApplicationTest(t)
			f.setStatus(t, f.driver.CreateApplication(t, f.job.ID), "shortlisted").RequireOK(t)
			f.server.CreateDriver(t).CreateApplication(t, f.job.ID)

			hideDriver(f, t)

			assert.Len(t, apitest.Decode[pagination.Page[application.Applicant]](t, f.employer.Get(t, f.applicationsPath)).Items, 1)
			assert.Equal(t, job.ApplicationCounts{Submitted: 1}, f.getCounts(t))
		})
	}
}

func TestApplicationCounts_IncludeARestoredDriver(t *testing.T) {
	f := setUpApplicationTest(t)
	f.driver.CreateApplication(t, f.job.ID)
	f.suspendDriver(t)

	require.NoError(t, f.server.Suspensions.RestoreUser(f.server.DB, f.driver.ID))

	assert.Equal(t, job.ApplicationCounts{Submitted: 1}, f.getCounts(t))
}

func TestApplicationCounts_OmitAnApplicationThatCommitsAfterTheSuspension(t *testing.T) {
	f := setUpApplicationTest(t)
	f.suspendDriver(t)

	err := f.server.DB.Exec(`INSERT INTO applications (id, job_id, driver_id, status, created_at, updated_at)
		VALUES (gen_random_uuid(), ?, ?, 'submitted', now(), now())`, f.job.ID, f.driver.ID).Error

	require.NoError(t, err)
	assert.Zero(t, f.getCounts(t))
}
