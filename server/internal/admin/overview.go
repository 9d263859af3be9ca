package admin

import (
	"fmt"
	"slices"
	"time"

	"github.com/gofiber/fiber/v3"
	"gorm.io/gorm"

	"highbeam/server/internal/model"
)

const defaultPeriodDays = 30

var periodDayCounts = []int{7, defaultPeriodDays, 90}

// Each metric's SQL selects the created_at of one row for each event.
var metrics = []struct{ label, eventSQL string }{
	{"Sign-ups", "SELECT created_at FROM users WHERE role <> 'admin'"},
	{"Applications", "SELECT created_at FROM applications"},
	{"Hires", "SELECT created_at FROM application_events WHERE status = 'hired'"},
}

type overview struct {
	DayCount        int
	PeriodDayCounts []int
	Charts          []chart
	RecentEntries   []listRow[auditRow]
}

func (s *Console) registerOverview() {
	s.addSection(section{Label: "Overview", Icon: "view-dashboard-outline"}).Get("", s.showOverview)
}

func (s *Console) showOverview(c fiber.Ctx) error {
	content := overview{DayCount: fiber.Query(c, "days", defaultPeriodDays), PeriodDayCounts: periodDayCounts}
	if !slices.Contains(periodDayCounts, content.DayCount) {
		content.DayCount = defaultPeriodDays
	}
	firstDay := s.Clock.Now().UTC().Truncate(dayDuration).AddDate(0, 0, 1-content.DayCount)
	for _, metric := range metrics {
		counts, err := countByDay(s.getDB(c), metric.eventSQL, firstDay.AddDate(0, 0, -content.DayCount), 2*content.DayCount)
		if err != nil {
			return err
		}
		content.Charts = append(content.Charts, buildChart(metric.label, firstDay, counts[content.DayCount:], counts[:content.DayCount]))
	}
	var err error
	if content.RecentEntries, err = s.listRecentEntries(c, s.getDB(c)); err != nil {
		return err
	}
	return s.renderPage(c, page{Template: "overview", Title: "Overview", Content: content})
}

// countByDay returns the number of events on each of dayCount UTC days from firstDay.
func countByDay(db *gorm.DB, eventSQL string, firstDay time.Time, dayCount int) ([]int, error) {
	var rows []struct {
		Day        model.Date
		EventCount int
	}
	err := db.Raw(`SELECT (created_at AT TIME ZONE 'UTC')::date AS day, count(*) AS event_count
		FROM (?) event WHERE created_at >= ? AND created_at < ? GROUP BY 1`,
		gorm.Expr(eventSQL), firstDay, firstDay.AddDate(0, 0, dayCount)).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("count events by day: %w", err)
	}
	counts := make([]int, dayCount)
	for _, row := range rows {
		counts[row.Day.GetStart(time.UTC).Sub(firstDay)/dayDuration] = row.EventCount
	}
	return counts, nil
}
