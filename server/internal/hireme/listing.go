package hireme

import (
	"cmp"
	"context"
	"fmt"
	"math"
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"highbeam/server/internal/access"
	"highbeam/server/internal/city"
	"highbeam/server/internal/database"
	"highbeam/server/internal/licence"
	"highbeam/server/internal/model"
	"highbeam/server/internal/pagination"
	"highbeam/server/internal/summary"
)

type listingRow struct {
	model.HireMeCard
	DisplayName     string
	PhotoID         *uuid.UUID
	VerifiedUntil   *model.Date
	YearsExperience int
	LicenceClasses  pq.StringArray `gorm:"type:text[]"`
	Credentials     pq.StringArray `gorm:"type:text[]"`
	IsShortlisted   bool
	// Only ListCards selects MatchCount.
	MatchCount int
}

// ListCards returns the cards that employer can see and that match filter, newest first.
func (s *Service) ListCards(ctx context.Context, employer access.Viewer, filter Filter, params pagination.Params) (HireMeCardListingPage, error) {
	db, now := s.db.WithContext(ctx), s.clock.Now()
	if filter != (Filter{}) {
		db = database.UseCustomPlans(db)
	}
	key, err := pagination.DecodeCursor[pagination.TimeKey](params.Cursor)
	if err != nil {
		return HireMeCardListingPage{}, err
	}
	isInArea, isWideArea, err := filter.buildAreaCondition()
	if err != nil {
		return HireMeCardListingPage{}, err
	}
	matches, err := filter.selectMatches(db, employer.UserID, now)
	if err != nil {
		return HireMeCardListingPage{}, err
	}
	selectPage := func(query *gorm.DB) *gorm.DB {
		return query.Where(pagination.IsOlder(key, "posted_at", "id")).Order("posted_at DESC, id DESC").Limit(params.Limit + 1)
	}
	indexedPages := make([]*gorm.DB, len(matches))
	for index, part := range matches {
		matches[index], indexedPages[index] = part.Where(isInArea), selectPage(part.Where(isInArea))
		if isWideArea {
			// The index by city could hold most of the other cards before the first match.
			matches[index] = matches[index].Order("posted_at DESC, id DESC").Limit(pagination.MaxMatchCount)
		}
	}
	candidates := pagination.SelectCandidates(pagination.UnionAll(matches), pagination.UnionAll(indexedPages))
	keys := selectPage(db.Table("(?) AS candidates", candidates))
	query := db.Table("(?) AS page_keys", keys).Joins("JOIN hire_me_cards ON hire_me_cards.id = page_keys.id")
	var rows []listingRow
	err = selectListing(query, employer.UserID, ", match_count").Order("page_keys.posted_at DESC, page_keys.id DESC").Find(&rows).Error
	if err != nil {
		return HireMeCardListingPage{}, fmt.Errorf("list cards: %w", err)
	}

	rowPage, err := pagination.BuildPage(rows, params.Limit, func(row listingRow) pagination.TimeKey { return getCardKey(row.HireMeCard) })
	originID := cmp.Or(filter.CityID, employer.CityID)
	page := HireMeCardListingPage{Page: pagination.MapPage(rowPage, func(row listingRow) HireMeCardListing { return row.build(originID, now) })}
	if key == nil && len(rows) > 0 {
		page.TotalCount, page.IsTotalCapped = rows[0].MatchCount, rows[0].MatchCount == pagination.MaxMatchCount
	}
	return page, err
}

// FindListings returns the cards of driverIDs that employer can see, by driver id.
func FindListings(tx *gorm.DB, employer access.Viewer, driverIDs []uuid.UUID, now time.Time) (map[uuid.UUID]*HireMeCardListing, error) {
	var rows []listingRow
	err := selectListing(tx.Table("hire_me_cards").Where(access.IsVisibleCard(employer.UserID, now)), employer.UserID, "").
		Where("hire_me_cards.driver_id IN ?", driverIDs).Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("find cards by driver: %w", err)
	}
	listings := map[uuid.UUID]*HireMeCardListing{}
	for _, row := range rows {
		listings[row.DriverID] = new(row.build(employer.CityID, now))
	}
	return listings, nil
}

// OpenCard returns the card of driverID that employerID can see, or nil, and counts that employer's first view.
func OpenCard(tx *gorm.DB, employerID, driverID uuid.UUID, now time.Time) (*HireMeCardContent, error) {
	var card model.HireMeCard
	result := tx.Where(access.IsVisibleCard(employerID, now)).Find(&card, "driver_id = ?", driverID)
	if result.Error != nil || result.RowsAffected == 0 {
		return nil, result.Error
	}
	err := tx.Exec(`WITH first_view AS (INSERT INTO hire_me_card_views (card_id, employer_id)
			SELECT id, ? FROM hire_me_cards WHERE id = ? FOR KEY SHARE ON CONFLICT DO NOTHING RETURNING card_id)
		UPDATE hire_me_cards SET view_count = view_count + 1 WHERE id IN (SELECT card_id FROM first_view)`, employerID, card.ID).Error
	if err != nil {
		return nil, fmt.Errorf("count view of card %s: %w", card.ID, err)
	}
	return new(BuildContent(card)), nil
}

// selectListing selects listingRow from a query on hire_me_cards. extraColumns is constant SQL that starts with a comma.
func selectListing(query *gorm.DB, employerID uuid.UUID, extraColumns string) *gorm.DB {
	return query.Joins("JOIN users ON users.id = hire_me_cards.driver_id").
		Joins("JOIN driver_profiles ON driver_profiles.user_id = hire_me_cards.driver_id").
		Select(`hire_me_cards.id, hire_me_cards.driver_id, hire_me_cards.headline, hire_me_cards.city_id, hire_me_cards.job_type,
			hire_me_cards.available_from, hire_me_cards.posted_at, users.display_name, users.photo_id, users.verified_until,
			driver_profiles.years_experience, driver_profiles.licence_classes, driver_profiles.credentials,
			EXISTS (SELECT FROM shortlist_entries WHERE employer_id = ? AND driver_id = users.id) AS is_shortlisted`+extraColumns, employerID)
}

func (r listingRow) build(originID int32, now time.Time) HireMeCardListing {
	driver := model.User{ID: r.DriverID, Role: model.RoleDriver, DisplayName: r.DisplayName, PhotoID: r.PhotoID, VerifiedUntil: r.VerifiedUntil}
	listing := HireMeCardListing{
		Driver:          summary.BuildUser(driver, now),
		Card:            BuildContent(r.HireMeCard),
		YearsExperience: r.YearsExperience,
		DistanceKm:      int(math.Round(city.MeasureDistanceKm(originID, r.CityID))),
		IsShortlisted:   r.IsShortlisted,
	}
	for _, class := range licence.DescribeClasses(r.LicenceClasses) {
		listing.ClassLabels = append(listing.ClassLabels, class.Label)
	}
	for _, credential := range licence.DescribeCredentials(r.Credentials) {
		listing.CredentialLabels = append(listing.CredentialLabels, credential.Label)
	}
	return listing
}
