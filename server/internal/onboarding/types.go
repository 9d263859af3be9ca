package onboarding

import (
	"github.com/google/uuid"

	"highbeam/server/internal/model"
	"highbeam/server/internal/profile"
)

// AccountInput is the part of onboarding that both roles share.
type AccountInput struct {
	profile.AccountDetails
	HasAcceptedTerms bool `json:"hasAcceptedTerms"`
}

// DriverOnboardingRequest completes a driver's account.
type DriverOnboardingRequest struct {
	AccountInput
	YearsExperience int                  `json:"yearsExperience,omitempty" minimum:"0" maximum:"70" doc:"0 if absent"`
	Licence         profile.LicenceInput `json:"licence"`
}

// EmployerOnboardingRequest completes an employer's account and creates its first business page.
type EmployerOnboardingRequest struct {
	AccountInput
	CompanyName string                 `json:"companyName" minGraphemes:"2" maxGraphemes:"80"`
	Category    model.BusinessCategory `json:"category"`
	LogoID      *uuid.UUID             `json:"logoId,omitempty"`
}
