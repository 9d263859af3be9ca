package hireme

import (
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"highbeam/server/internal/access"
	"highbeam/server/internal/city"
	"highbeam/server/internal/licence"
	"highbeam/server/internal/model"
)

// The prefixes of hire_me_card_listings.qualification.
const (
	classPrefix      = "class:"
	credentialPrefix = "credential:"
)

const hasQualificationSQL = "EXISTS (SELECT FROM hire_me_card_listings other WHERE other.id = listings.id AND other.qualification = ?)"

// selectMatches returns reusable queries of the id and posted_at of the cards that employerID can see and that pass the filter.
// Each reads one qualification, which an index holds in sort order. No card is in two of them.
func (f Filter) selectMatches(db *gorm.DB, employerID uuid.UUID, now time.Time) ([]*gorm.DB, error) {
	query := db.Table("hire_me_card_listings listings").Select("id, posted_at").Where(access.IsVisibleActiveCard(employerID, "listings", now))
	query, err := f.applyColumnConditions(query, now)
	if err != nil {
		return nil, err
	}
	class, err := f.getClassQualification()
	if err != nil {
		return nil, err
	}
	if f.Credential == "" {
		return []*gorm.DB{query.Where("qualification = ?", class).Session(&gorm.Session{})}, nil
	}

	codes, err := licence.NormalizeCredentials("credential", []string{f.Credential})
	if err != nil {
		return nil, err
	}
	if class != "" {
		query = query.Where(hasQualificationSQL, class)
	}
	var matches []*gorm.DB
	for _, code := range licence.ListCredentialsMeeting(codes[0]) {
		query = query.Session(&gorm.Session{})
		matches = append(matches, query.Where("qualification = ?", credentialPrefix+code).Session(&gorm.Session{}))
		query = query.Where("NOT "+hasQualificationSQL, credentialPrefix+code)
	}
	return matches, nil
}

// getClassQualification returns the empty qualification, which every card has, if LicenceClass is empty.
func (f Filter) getClassQualification() (string, error) {
	if f.LicenceClass == "" {
		return "", nil
	}
	codes, err := licence.NormalizeClasses("licenceClass", []string{f.LicenceClass})
	if err != nil {
		return "", err
	}
	return classPrefix + codes[0], nil
}

func (f Filter) applyColumnConditions(query *gorm.DB, now time.Time) (*gorm.DB, error) {
	if f.CityID != 0 {
		if _, err := city.Validate("cityId", f.CityID); err != nil {
			return nil, err
		}
		query = query.Where("city_id = ANY (?)", pq.Int32Array(city.FindIDsWithin(f.CityID, f.RadiusKm)))
	}
	if f.JobType != "" {
		query = query.Where("job_type = ?", f.JobType)
	}
	if f.MinYearsExperience > 0 {
		query = query.Where("years_experience >= ?", f.MinYearsExperience)
	}
	if f.AvailableBy != "" {
		query = query.Where("available_from <= ?", f.AvailableBy)
	}
	if f.IsVerified {
		query = query.Where("verified_until >= ?", model.GetDate(now))
	}
	return query, nil
}
