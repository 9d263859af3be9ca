package job

import (
	"slices"
	"time"

	"github.com/lib/pq"
	"gorm.io/gorm"

	"highbeam/server/internal/apperror"
	"highbeam/server/internal/city"
	"highbeam/server/internal/licence"
	"highbeam/server/internal/model"
	"highbeam/server/internal/requirement"
	"highbeam/server/internal/text"
)

// MaxRadiusKm is the maximum of JobFilter.RadiusKm.
const MaxRadiusKm = 250

// JobFilter narrows the open jobs. It is both the query of a search and the body of an alert.
// A zero field does not filter.
type JobFilter struct {
	Query        string              `query:"query" json:"query,omitempty" maxGraphemes:"100"`
	CityID       int32               `query:"cityId" json:"cityId,omitzero"`
	RadiusKm     float64             `query:"radiusKm" json:"radiusKm,omitzero" minimum:"0" maximum:"250"`
	JobTypes     []model.JobType     `query:"jobTypes" json:"jobTypes,omitempty" maxItems:"20"`
	VehicleTypes []model.VehicleType `query:"vehicleTypes" json:"vehicleTypes,omitempty" maxItems:"20"`
	MinPay       int64               `query:"minPay" json:"minPay,omitzero" minimum:"0" maximum:"1000000000000" doc:"Needs currency and payPeriod"`
	Currency     string              `query:"currency" json:"currency,omitempty"`
	PayPeriod    model.PayPeriod     `query:"payPeriod" json:"payPeriod,omitempty"`
	FitsLicence  bool                `query:"fitsLicence" json:"fitsLicence,omitzero"`
}

// Normalize validates the filter and gives equivalent filters equal fields.
func (f *JobFilter) Normalize() error {
	f.Query = text.CollapseSpaces(f.Query)
	f.JobTypes = slices.Compact(slices.Sorted(slices.Values(f.JobTypes)))
	f.VehicleTypes = slices.Compact(slices.Sorted(slices.Values(f.VehicleTypes)))
	if f.CityID == 0 {
		f.RadiusKm = 0
	} else if _, err := city.Validate("cityId", f.CityID); err != nil {
		return err
	}
	if f.MinPay == 0 {
		f.Currency, f.PayPeriod = "", ""
		return nil
	}
	if f.PayPeriod == "" {
		return apperror.NewField("payPeriod", "required", "minPay needs payPeriod")
	}
	return validateCurrency(f.Currency)
}

// Matches reports whether a search with the filter by the driver of profile finds job.
// It is the in-memory form of the search's SQL; a property test keeps the two equal.
func (f JobFilter) Matches(job model.Job, profile model.DriverProfile, now time.Time) bool {
	jobTerms := text.ExpandSearchWords(job.SearchWords...)
	for _, terms := range text.BuildQueryTerms(f.Query) {
		if !slices.ContainsFunc(terms, func(term string) bool { return slices.Contains(jobTerms, term) }) {
			return false
		}
	}
	payGroup, comparablePay := convertPay(f.MinPay, f.Currency, f.PayPeriod)
	return (f.CityID == 0 || city.MeasureDistanceKm(f.CityID, job.CityID) <= f.RadiusKm) &&
		(len(f.JobTypes) == 0 || slices.Contains(f.JobTypes, job.JobType)) &&
		(len(f.VehicleTypes) == 0 || slices.Contains(f.VehicleTypes, job.VehicleType)) &&
		(f.MinPay == 0 || (job.PayGroup == payGroup && job.ComparablePay >= comparablePay)) &&
		(!f.FitsLicence || requirement.Match(job, profile, now).FitsLicence())
}

// apply adds the filter's conditions to a query on job_listings, whose alias is jobs, except for the keywords
// and the credentials. profile is nil for an employer.
func (f JobFilter) apply(query *gorm.DB, profile *model.DriverProfile, now time.Time) *gorm.DB {
	if f.CityID != 0 {
		query = query.Where("jobs.city_id = ANY(?)", pq.Int32Array(city.FindIDsWithin(f.CityID, f.RadiusKm)))
	}
	if len(f.JobTypes) > 0 {
		query = query.Where("jobs.job_type IN ?", f.JobTypes)
	}
	if len(f.VehicleTypes) > 0 {
		query = query.Where("jobs.vehicle_type IN ?", f.VehicleTypes)
	}
	if f.MinPay > 0 {
		payGroup, comparablePay := convertPay(f.MinPay, f.Currency, f.PayPeriod)
		query = query.Where("jobs.pay_group = ? AND jobs.comparable_pay >= ?", payGroup, comparablePay)
	}
	if f.FitsLicence && profile != nil {
		query = query.Where("jobs.required_class IN ?", append(requirement.ListMetClasses(*profile, now), ""))
	}
	return query
}

// applyCredentials adds the half of FitsLicence that needs the table row, because an array can exceed the size of an index entry.
func (f JobFilter) applyCredentials(query *gorm.DB, profile *model.DriverProfile) *gorm.DB {
	if !f.FitsLicence || profile == nil {
		return query
	}
	return query.Where("jobs.required_credentials <@ ?", listMetCredentials(*profile))
}

func listMetCredentials(profile model.DriverProfile) pq.StringArray {
	return licence.ExpandCredentials(profile.Credentials)
}
