package profile

import (
	"github.com/google/uuid"

	"highbeam/server/internal/city"
	"highbeam/server/internal/hireme"
	"highbeam/server/internal/licence"
	"highbeam/server/internal/model"
	"highbeam/server/internal/summary"
)

// ProfileDetails holds the fields that every viewer of a profile can see.
type ProfileDetails struct {
	Driver          summary.UserSummary    `json:"driver"`
	City            city.City              `json:"city"`
	Headline        string                 `json:"headline"`
	YearsExperience int                    `json:"yearsExperience"`
	LicenceClasses  []licence.LicenceClass `json:"licenceClasses"`
	Credentials     []licence.Credential   `json:"credentials"`
	VehicleTypes    []model.VehicleType    `json:"vehicleTypes"`
	Skills          []string               `json:"skills"`
	Languages       []string               `json:"languages"`
	WorkHistory     []WorkEntry            `json:"workHistory" doc:"Current jobs first, then the most recent"`
}

// DriverProfile is a profile as another user sees it.
type DriverProfile struct {
	ProfileDetails
	CanShortlist  bool                      `json:"canShortlist" doc:"The viewer is an employer who can open the profile without its link"`
	IsShortlisted bool                      `json:"isShortlisted"`
	Availability  model.Availability        `json:"availability,omitempty" doc:"Only with canShortlist. An employer from whom the driver hides gets no start date"`
	Card          *hireme.HireMeCardContent `json:"card,omitempty" doc:"Only for an employer who can see it"`
}

// OwnProfile is a profile as its driver sees it. It has no licence number, so the app can store it.
type OwnProfile struct {
	ProfileDetails
	Availability  model.Availability    `json:"availability,omitempty"`
	LicenceStatus LicenceStatus         `json:"licenceStatus"`
	Card          *hireme.OwnHireMeCard `json:"card,omitempty" doc:"The active card"`
	PublicURL     string                `json:"publicUrl,omitempty" doc:"Absent while the link is off"`
	Completeness  ProfileCompleteness   `json:"completeness"`
}

// WorkEntry is one job in a work history.
type WorkEntry struct {
	ID uuid.UUID `json:"id"`
	WorkEntryRequest
}

// WorkEntryRequest creates or replaces a work entry.
type WorkEntryRequest struct {
	EmployerName string      `json:"employerName" minGraphemes:"1" maxGraphemes:"80"`
	Role         string      `json:"role" minGraphemes:"1" maxGraphemes:"60"`
	From         model.Date  `json:"from" format:"date"`
	To           *model.Date `json:"to,omitempty" format:"date" doc:"Absent for a current job"`
	Description  string      `json:"description" maxGraphemes:"400"`
}

// UpdateProfileRequest replaces everything but the licence and the work history.
type UpdateProfileRequest struct {
	AccountDetails
	Headline        string              `json:"headline" maxGraphemes:"80"`
	YearsExperience int                 `json:"yearsExperience" minimum:"0" maximum:"70"`
	Availability    model.Availability  `json:"availability,omitempty"`
	VehicleTypes    []model.VehicleType `json:"vehicleTypes" maxItems:"20"`
	Credentials     []string            `json:"credentials" maxItems:"20" doc:"Codes of the licence catalogue, such as GB:ADR"`
	Skills          []string            `json:"skills" maxItems:"20" minGraphemes:"1" maxGraphemes:"40"`
	Languages       []string            `json:"languages" maxItems:"10" minGraphemes:"1" maxGraphemes:"40"`
}

// PublicLink is the address of a public profile page.
type PublicLink struct {
	URL string `json:"url"`
}
