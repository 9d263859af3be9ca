package feed

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/access"
	"highbeam/server/internal/group"
	"highbeam/server/internal/job"
	"highbeam/server/internal/model"
	"highbeam/server/internal/pagination"
)

// itemKeysQuery reads at most one page of keys from the index of each group and each followed page,
// and keeps the newest. Its cost depends on the number of sources, not on the number of posts.
const itemKeysQuery = `
	SELECT true AS is_group_post, newest.* FROM group_members members
	CROSS JOIN LATERAL (
		SELECT id, created_at FROM group_posts candidates
		WHERE group_id = members.group_id AND @isAfterCursor AND @isAuthorVisible
		ORDER BY created_at DESC, id DESC LIMIT @limit) newest
	WHERE members.user_id = @viewerID
	UNION ALL
	SELECT false, newest.* FROM page_follows follows
	JOIN business_pages followed ON followed.id = follows.page_id
	CROSS JOIN LATERAL (
		SELECT id, created_at FROM news_posts candidates
		WHERE page_id = follows.page_id AND @isAfterCursor
		ORDER BY created_at DESC, id DESC LIMIT @limit) newest
	WHERE follows.user_id = @viewerID AND @isOwnerVisible
	ORDER BY created_at DESC, id DESC LIMIT @limit`

// pageQuery loads the content of only the keys that made the page.
const pageQuery = `
	SELECT items.is_group_post, items.id AS item_id, items.created_at AS item_created_at, post_rows.*,
		news.id AS news_id, news.body AS news_body, news.image_id AS news_image_id,
		news.created_at AS news_created_at, news.edited_at AS news_edited_at,
		pages.id AS page_id, pages.name AS page_name, pages.category AS page_category,
		pages.city_id AS page_city_id, pages.logo_id AS page_logo_id, pages.verified_at AS page_verified_at,
		@openJobCount AS open_job_count
	FROM (` + itemKeysQuery + `) items
	LEFT JOIN LATERAL (@postRow) post_rows ON items.is_group_post
	LEFT JOIN news_posts news ON news.id = items.id AND NOT items.is_group_post
	LEFT JOIN business_pages pages ON pages.id = news.page_id
	ORDER BY items.created_at DESC, items.id DESC`

// itemRow is a result row of pageQuery. IsGroupPost says whether PostRow or News and Page are filled.
type itemRow struct {
	IsGroupPost   bool
	ItemID        uuid.UUID
	ItemCreatedAt time.Time
	group.PostRow
	News         model.NewsPost     `gorm:"embedded;embeddedPrefix:news_"`
	Page         model.BusinessPage `gorm:"embedded;embeddedPrefix:page_"`
	OpenJobCount int
}

func findPage(db *gorm.DB, viewerID uuid.UUID, params pagination.Params, now time.Time) (pagination.Page[itemRow], error) {
	key, err := pagination.DecodeCursor[pagination.TimeKey](params.Cursor)
	if err != nil {
		return pagination.Page[itemRow]{}, err
	}
	isAfterCursor := gorm.Expr("true")
	if key != nil {
		isAfterCursor = gorm.Expr("(candidates.created_at, candidates.id) < (?, ?)", key.Time, key.ID)
	}
	var rows []itemRow
	err = db.Raw(pageQuery, map[string]any{
		"viewerID":        viewerID,
		"limit":           params.Limit + 1,
		"isAfterCursor":   isAfterCursor,
		"isAuthorVisible": access.IsVisibleUser(viewerID, "candidates.author_id"),
		"isOwnerVisible":  access.IsVisibleUser(viewerID, "followed.owner_id"),
		"openJobCount":    job.CountOpen("pages.id", now),
		// The limit keeps the planner from turning this lookup into a join that scans the table.
		"postRow": group.SelectPosts(db, viewerID).Where("posts.id = items.id").Limit(1),
	}).Scan(&rows).Error
	if err != nil {
		return pagination.Page[itemRow]{}, fmt.Errorf("list feed of user %s: %w", viewerID, err)
	}
	return pagination.BuildPage(rows, params.Limit, func(row itemRow) pagination.TimeKey {
		return pagination.TimeKey{Time: row.ItemCreatedAt, ID: row.ItemID}
	})
}
