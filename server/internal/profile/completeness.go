package profile

import "highbeam/server/internal/model"

// percentPerStep leaves 20% for the name, city and licence that onboarding requires.
const percentPerStep = 10

// ProfileCompleteness measures how much of a profile is filled in.
type ProfileCompleteness struct {
	Percent  int    `json:"percent"`
	NextStep string `json:"nextStep,omitempty" enum:"licence,headline,vehicle_types,work_history,skills,languages,availability,photo"`
}

func (r profileRows) computeCompleteness() ProfileCompleteness {
	steps := []struct {
		name   string
		isDone bool
	}{
		{"licence", r.profile.LicencePhotoID != nil && r.profile.Verification != model.VerificationRejected},
		{"headline", r.profile.Headline != ""},
		{"vehicle_types", len(r.profile.VehicleTypes) > 0},
		{"work_history", len(r.workEntries) > 0},
		{"skills", len(r.profile.Skills) > 0},
		{"languages", len(r.profile.Languages) > 0},
		{"availability", r.profile.Availability != ""},
		{"photo", r.user.PhotoID != nil},
	}
	completeness := ProfileCompleteness{Percent: 100}
	for _, step := range steps {
		if step.isDone {
			continue
		}
		completeness.Percent -= percentPerStep
		if completeness.NextStep == "" {
			completeness.NextStep = step.name
		}
	}
	return completeness
}
