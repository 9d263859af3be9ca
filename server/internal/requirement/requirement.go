// Package requirement compares a job's requirements with a driver's profile.
// The result is advice for both sides: it never blocks or rejects an application.
package requirement

import (
	"slices"
	"time"

	"highbeam/server/internal/licence"
	"highbeam/server/internal/model"
)

// Kind names one sort of requirement.
type Kind string

// The requirement kinds, in the order of a match's items.
const (
	KindClass      Kind = "class"
	KindCredential Kind = "credential"
	KindExperience Kind = "experience"
	KindVehicle    Kind = "vehicle"
)

// LicenceExpired is the result for a class that the driver holds on an expired licence.
const LicenceExpired licence.MatchResult = "licence_expired"

// RequirementItem is the result for one requirement.
type RequirementItem struct {
	Kind          Kind                `json:"kind" enum:"class,credential,experience,vehicle"`
	Result        licence.MatchResult `json:"result" enum:"met,not_met,other_jurisdiction,other_province,licence_expired"`
	Label         string              `json:"label,omitempty" doc:"Name of the class or credential"`
	RequiredYears int                 `json:"requiredYears,omitzero"`
	HeldYears     int                 `json:"heldYears,omitzero"`
}

// RequirementMatch lists each requirement of a job with its result.
type RequirementMatch struct {
	Items    []RequirementItem `json:"items"`
	MetCount int               `json:"metCount"`
}

// Match compares job with profile at now.
func Match(job model.Job, profile model.DriverProfile, now time.Time) RequirementMatch {
	var match RequirementMatch
	if job.RequiredClass != "" {
		match.add(matchClass(job.RequiredClass, profile, now))
	}
	for _, credential := range licence.DescribeCredentials(job.RequiredCredentials) {
		result := licence.MatchCredential(profile.Credentials, credential.Code)
		match.add(RequirementItem{Kind: KindCredential, Result: result, Label: credential.Label})
	}
	if job.RequiredYears > 0 {
		match.add(RequirementItem{
			Kind: KindExperience, Result: getResult(profile.YearsExperience >= job.RequiredYears),
			RequiredYears: job.RequiredYears, HeldYears: profile.YearsExperience,
		})
	}
	if job.VehicleType != "other" {
		result := getResult(slices.Contains(profile.VehicleTypes, string(job.VehicleType)))
		match.add(RequirementItem{Kind: KindVehicle, Result: result})
	}
	return match
}

// FitsLicence reports whether the class and every credential are met.
func (m RequirementMatch) FitsLicence() bool {
	return !slices.ContainsFunc(m.Items, func(item RequirementItem) bool {
		return (item.Kind == KindClass || item.Kind == KindCredential) && item.Result != licence.Met
	})
}

// ListMetClasses returns every class for which Match reports profile as meeting the requirement at now.
func ListMetClasses(profile model.DriverProfile, now time.Time) []string {
	if isExpired(profile, now) {
		return nil
	}
	return licence.ExpandClasses(profile.LicenceClasses)
}

func (m *RequirementMatch) add(item RequirementItem) {
	m.Items = append(m.Items, item)
	if item.Result == licence.Met {
		m.MetCount++
	}
}

func matchClass(requiredClass string, profile model.DriverProfile, now time.Time) RequirementItem {
	result := licence.MatchClass(profile.LicenceClasses, requiredClass)
	if result == licence.Met && isExpired(profile, now) {
		result = LicenceExpired
	}
	return RequirementItem{Kind: KindClass, Result: result, Label: licence.DescribeClasses([]string{requiredClass})[0].Label}
}

func isExpired(profile model.DriverProfile, now time.Time) bool {
	return profile.LicenceExpiry < model.GetDate(now)
}

func getResult(isMet bool) licence.MatchResult {
	if isMet {
		return licence.Met
	}
	return licence.NotMet
}
