package access

import (
	"highbeam/server/internal/apperror"
	"highbeam/server/internal/model"
)

// Audience is the set of callers that an operation admits. The zero value admits nobody.
type Audience string

// The audiences. Members, Drivers and Employers have finished onboarding.
const (
	Public    Audience = "public"
	SignedIn  Audience = "signed_in"
	Members   Audience = "members"
	Drivers   Audience = "drivers"
	Employers Audience = "employers"
)

// ErrOnboardingRequired reports a viewer who has not finished onboarding.
var ErrOnboardingRequired = apperror.New(apperror.Forbidden, "onboarding_required", "the account has not finished onboarding")

// Authorize returns an error unless the audience admits viewer.
func (a Audience) Authorize(viewer Viewer) error {
	if a == Public || a == SignedIn {
		return nil
	}
	isDriver, isEmployer := viewer.Role == model.RoleDriver, viewer.Role == model.RoleEmployer
	hasRole := (a == Drivers && isDriver) || (a == Employers && isEmployer) || (a == Members && (isDriver || isEmployer))
	if !hasRole {
		return apperror.ErrForbidden
	}
	if !viewer.IsOnboarded {
		return ErrOnboardingRequired
	}
	return nil
}
