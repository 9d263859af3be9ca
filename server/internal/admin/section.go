package admin

import (
	"fmt"
	"maps"
	"slices"
	"strings"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/pagination"
)

// maxCount is the value above which a count shows as "1,000+".
const maxCount = 1000

// section is one entry of the navigation.
type section struct {
	// Path is relative to /admin. The page of a queue item is Path/<id>.
	Path  string
	Label string
	// Icon is a name in webpage/icons.json.
	Icon string
	// Order sorts the navigation, lowest first.
	Order int
	// QueueSQL selects the columns id and waiting_since of each item that waits for an admin.
	// A section that has it shows its count in the navigation and a card on the overview.
	QueueSQL string
	// AuditLabels maps each audit action of the section to its label in the audit log.
	AuditLabels map[string]string
}

// GetURL returns the server-relative URL of the section's first page.
func (s section) GetURL() string {
	return rootPath + s.Path
}

func (s section) getItemURL(id uuid.UUID) string {
	return s.GetURL() + "/" + id.String()
}

const queueStatusSQL = `(SELECT ?::integer AS section_index, count(*) OVER () AS waiting_count, id AS oldest_id, waiting_since AS oldest_at
	FROM (SELECT * FROM (?) queue ORDER BY waiting_since, id LIMIT ?) oldest ORDER BY waiting_since, id LIMIT 1)`

type queueStatus struct {
	SectionIndex int
	WaitingCount int
	OldestID     uuid.UUID
	OldestAt     time.Time
}

type navigationItem struct {
	section
	queueStatus
	IsCurrent bool
}

// addSection adds a navigation entry, and returns the router for the paths under it.
func (s *Console) addSection(added section) fiber.Router {
	s.sections = append(s.sections, added)
	slices.SortStableFunc(s.sections, func(first, second section) int { return first.Order - second.Order })
	maps.Copy(s.auditLabels, added.AuditLabels)
	return s.router.Group(added.Path)
}

func (s *Console) buildNavigation(c fiber.Ctx) ([]navigationItem, error) {
	currentPath, _, _ := strings.Cut(strings.TrimLeft(strings.TrimPrefix(c.Path(), rootPath), "/"), "/")
	statuses, err := s.listQueueStatuses(c)
	if err != nil {
		return nil, err
	}
	items := make([]navigationItem, len(s.sections))
	for index, entry := range s.sections {
		items[index] = navigationItem{section: entry, IsCurrent: strings.TrimPrefix(entry.Path, "/") == currentPath}
	}
	for _, status := range statuses {
		items[status.SectionIndex].queueStatus = status
	}
	return items, nil
}

// listQueueStatuses returns the status of each queue that is not empty, in one statement.
func (s *Console) listQueueStatuses(c fiber.Ctx) ([]queueStatus, error) {
	var selects []string
	var arguments []any
	for index, entry := range s.sections {
		if entry.QueueSQL != "" {
			selects = append(selects, queueStatusSQL)
			arguments = append(arguments, index, gorm.Expr(entry.QueueSQL), maxCount+1)
		}
	}
	var statuses []queueStatus
	if err := s.getDB(c).Raw(strings.Join(selects, " UNION ALL "), arguments...).Scan(&statuses).Error; err != nil {
		return nil, fmt.Errorf("measure queues: %w", err)
	}
	return statuses, nil
}

// findNextURL returns the page of the queue item after current. It wraps
// around to the oldest item, and returns the section's list if no other item waits.
func (s *Console) findNextURL(c fiber.Ctx, queue section, current pagination.TimeKey) (string, error) {
	for _, after := range []pagination.TimeKey{current, {}} {
		var ids []uuid.UUID
		err := s.getDB(c).Raw(`SELECT id FROM (?) queue WHERE (waiting_since, id) > (?, ?) AND id <> ? ORDER BY waiting_since, id LIMIT 1`,
			gorm.Expr(queue.QueueSQL), after.Time, after.ID, current.ID).Scan(&ids).Error
		if err != nil {
			return "", fmt.Errorf("find next item of queue %s: %w", queue.Path, err)
		}
		if len(ids) > 0 {
			return queue.getItemURL(ids[0]), nil
		}
	}
	return queue.GetURL(), nil
}

// redirectToNext opens the queue item after current, with notice.
func (s *Console) redirectToNext(c fiber.Ctx, queue section, current pagination.TimeKey, notice string) error {
	nextURL, err := s.findNextURL(c, queue, current)
	if err != nil {
		return err
	}
	return s.sessions.Redirect(c, nextURL, notice)
}
