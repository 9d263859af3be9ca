package job

import (
	"fmt"
	"time"

	"highbeam/server/internal/apperror"
	"highbeam/server/internal/city"
	"highbeam/server/internal/licence"
	"highbeam/server/internal/model"
)

const maxOpenDayCount = 366

// normalize checks the rules that the schema cannot express, and converts licence codes to their stored form.
func (r *JobRequest) normalize(now time.Time) error {
	jobCity, err := city.Validate("cityId", r.CityID)
	if err != nil {
		return err
	}
	if err := validateCurrency(r.Currency); err != nil {
		return err
	}
	if r.PayMin != nil && r.PayMax != nil && *r.PayMax < *r.PayMin {
		return apperror.NewField("payMax", "pay_range", "payMax is less than payMin")
	}
	if r.Status != model.JobDraft && r.Description == "" {
		return apperror.NewField("description", "required", "description is empty and status is not draft")
	}
	if r.Status == model.JobOpen {
		if err := validateClosingDate(r.ClosingDate, jobCity, now); err != nil {
			return err
		}
	}
	if r.RequiredClass != "" {
		classes, err := licence.NormalizeClasses("requiredClass", []string{r.RequiredClass})
		if err != nil {
			return err
		}
		r.RequiredClass = classes[0]
	}
	r.RequiredCredentials, err = licence.NormalizeCredentials("requiredCredentials", r.RequiredCredentials)
	return err
}

func validateClosingDate(closingDate model.Date, jobCity city.City, now time.Time) error {
	today := jobCity.GetDate(now)
	if closingDate < today {
		return apperror.NewField("closingDate", "date_in_past", "closingDate has ended in the job's city")
	}
	if closingDate > today.AddDays(maxOpenDayCount) {
		return apperror.NewField("closingDate", "date_too_late", fmt.Sprintf("closingDate is more than %d days ahead", maxOpenDayCount))
	}
	return nil
}
