package hireme

import (
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"highbeam/server/internal/access"
	"highbeam/server/internal/city"
	"highbeam/server/internal/licence"
	"highbeam/server/internal/model"
)

const hasQualificationSQL = "EXISTS (SELECT FROM hire_me_card_listings other WHERE other.id = listings.id AND other.qualification = ?)"

// selectMatches returns reusable queries of the id and posted_at of the cards that employerID can see and that pass the filter,
// apart from its area. Each reads one qualification, which an index holds in sort order. No card is in two of them.
func (f Filter) selectMatches(db *gorm.DB, employerID uuid.UUID, now time.Time) ([]*gorm.DB, error) {
	query := db.Table("hire_me_card_listings listings").Select("id, posted_at").Where(access.IsVisibleActiveCard(employerID, "listings", now))
	query = f.applyColumnConditions(query, now)
	class, err := f.normalizeClass()
	if err != nil {
		return nil, err
	}
	credentials, err := f.listAcceptedCredentials()
	if err != nil {
		return nil, err
	}
	var matches []*gorm.DB
	for _, credential := range credentials {
		query = query.Session(&gorm.Session{})
		matches = append(matches, query.Where("qualification = ?", buildQualification(class, credential)).Session(&gorm.Session{}))
		query = query.Where("NOT "+hasQualificationSQL, buildQualification(class, credential))
	}
	return matches, nil
}

// buildQualification returns the hire_me_card_listings.qualification of the cards with class and credential.
// An empty argument matches every card.
func buildQualification(class, credential string) any {
	switch {
	case class != "" && credential != "":
		return gorm.Expr("build_pair_qualification(?, ?)", class, credential)
	case class != "":
		return "class:" + class
	case credential != "":
		return "credential:" + credential
	}
	return ""
}

func (f Filter) normalizeClass() (string, error) {
	if f.LicenceClass == "" {
		return "", nil
	}
	codes, err := licence.NormalizeClasses("licenceClass", []string{f.LicenceClass})
	if err != nil {
		return "", err
	}
	return codes[0], nil
}

// listAcceptedCredentials returns one empty code if Credential is empty.
func (f Filter) listAcceptedCredentials() ([]string, error) {
	if f.Credential == "" {
		return []string{""}, nil
	}
	codes, err := licence.NormalizeCredentials("credential", []string{f.Credential})
	if err != nil {
		return nil, err
	}
	return licence.ListCredentialsMeeting(codes[0]), nil
}

// maxIndexedCityCount is the largest area that is read through the index by city. The planner compares each city
// with the column's statistics, which for the 20,000 within 500 km takes longer than a scan of the newest cards.
const maxIndexedCityCount = 2000

// buildAreaCondition hides the condition from the planner if isWide.
func (f Filter) buildAreaCondition() (isInArea clause.Expr, isWide bool, err error) {
	if f.CityID == 0 {
		return gorm.Expr("true"), false, nil
	}
	if _, err := city.Validate("cityId", f.CityID); err != nil {
		return isInArea, false, err
	}
	cityIDs := pq.Int32Array(city.FindIDsWithin(f.CityID, f.RadiusKm))
	isInArea = gorm.Expr("city_id = ANY (?)", cityIDs)
	if len(cityIDs) > maxIndexedCityCount {
		return gorm.Expr("coalesce(?, false)", isInArea), true, nil
	}
	return isInArea, false, nil
}

func (f Filter) applyColumnConditions(query *gorm.DB, now time.Time) *gorm.DB {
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
	return query
}
