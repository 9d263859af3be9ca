package requirement_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"highbeam/server/internal/licence"
	"highbeam/server/internal/model"
	"highbeam/server/internal/requirement"
)

var now = time.Date(2027, 1, 10, 12, 0, 0, 0, time.UTC)

func buildProfile(classes ...string) model.DriverProfile {
	return model.DriverProfile{LicenceClasses: classes, LicenceExpiry: "2030-01-01"}
}

func TestMatch_ComparesClasses(t *testing.T) {
	for _, testCase := range []struct {
		held, required string
		expected       licence.MatchResult
	}{
		{"US:A", "US:B", licence.Met},
		{"GB:CE", "GB:C1", licence.Met},
		{"GB:CE", "GB:D", licence.NotMet},
		{"EU:B", "EU:BE", licence.NotMet},
		{"GB:B", "GB:BE", licence.Met},
		{"AU:HC", "AU:MC", licence.NotMet},
		{"AU:C", "GB:C", licence.OtherJurisdiction},
	} {
		match := requirement.Match(model.Job{RequiredClass: testCase.required}, buildProfile(testCase.held), now)

		assert.Equal(t, testCase.expected, match.Items[0].Result, "%s for %s", testCase.held, testCase.required)
	}
}

func TestMatch_ReportsMissingCredentialBesideMetClass(t *testing.T) {
	job := model.Job{RequiredClass: "US:B", RequiredCredentials: []string{"US:P"}}

	match := requirement.Match(job, buildProfile("US:A"), now)

	assert.Equal(t, licence.Met, match.Items[0].Result)
	assert.Equal(t, requirement.RequirementItem{Kind: "credential", Result: licence.NotMet, Label: "Passenger (P)"}, match.Items[1])
	assert.False(t, match.FitsLicence())
}

func TestMatch_CountsMetRequirements(t *testing.T) {
	job := model.Job{RequiredClass: "GB:CE", RequiredCredentials: []string{"GB:MOFFETT"}, RequiredYears: 2, VehicleType: "tanker"}
	profile := buildProfile("GB:CE")
	profile.YearsExperience, profile.VehicleTypes = 2, []string{"tanker"}

	match := requirement.Match(job, profile, now)

	assert.Len(t, match.Items, 4)
	assert.Equal(t, 3, match.MetCount)
}

func TestMatch_DoesNotAcceptExpiredLicence(t *testing.T) {
	profile := buildProfile("GB:CE")
	profile.LicenceExpiry = "2027-01-09"

	match := requirement.Match(model.Job{RequiredClass: "GB:C"}, profile, now)

	assert.Equal(t, requirement.LicenceExpired, match.Items[0].Result)
}

func TestFitsLicence_IgnoresExperienceAndVehicle(t *testing.T) {
	job := model.Job{RequiredClass: "GB:C", RequiredYears: 5, VehicleType: "tipper"}

	assert.True(t, requirement.Match(job, buildProfile("GB:CE"), now).FitsLicence())
}
