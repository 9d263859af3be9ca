package integration

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"highbeam/server/internal/apitest"
	"highbeam/server/internal/feed"
	"highbeam/server/internal/model"
	"highbeam/server/internal/pagination"
)

// listFeedBodies returns the text of each item of one page, and the next cursor.
func listFeedBodies(t *testing.T, viewer *apitest.Client, query string) ([]string, string) {
	t.Helper()
	page := apitest.Decode[pagination.Page[feed.FeedItem]](t, viewer.Get(t, "/feed?"+query))
	bodies := []string{}
	for _, item := range page.Items {
		if item.GroupPost != nil {
			bodies = append(bodies, item.GroupPost.GroupName+": "+item.GroupPost.Body)
		} else {
			bodies = append(bodies, item.NewsPost.Page.Name+": "+item.NewsPost.Body)
		}
	}
	return bodies, page.NextCursor
}

func createNews(t *testing.T, employer *apitest.Client, body string) {
	t.Helper()
	require.NoError(t, employer.Server.DB.Create(&model.NewsPost{ID: model.NewID(), PageID: employer.Page.ID, Body: body}).Error)
}

func followPage(t *testing.T, driver, employer *apitest.Client) {
	t.Helper()
	driver.Put(t, buildPagePath(employer.Page.ID)+"/follow", nil).RequireOK(t)
}

func TestListFeed_MergesJoinedGroupsAndFollowedPages(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	reader, author, employer := server.CreateDriver(t), server.CreateDriver(t), server.CreateEmployer(t)
	followPage(t, reader, employer)

	author.CreateGroupPost(t, author.CreateGroup(t, "Night Shift", reader).ID, "First")
	createNews(t, employer, "Second")
	author.CreateGroupPost(t, author.CreateGroup(t, "Tanker Talk", reader).ID, "Third")
	author.CreateGroupPost(t, author.CreateGroup(t, "Coaches").ID, "Not joined")
	createNews(t, server.CreateEmployer(t), "Not followed")

	bodies, _ := listFeedBodies(t, reader, "")
	assert.Equal(t, []string{"Tanker Talk: Third", "Pennine Freight: Second", "Night Shift: First"}, bodies)
}

func TestListFeed_SkipsAndRepeatsNothingWhilePostsArrive(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	reader, employer := server.CreateDriver(t), server.CreateEmployer(t)
	followPage(t, reader, employer)
	firstGroup, secondGroup := reader.CreateGroup(t, "Night Shift"), reader.CreateGroup(t, "Tanker Talk")
	for index := range 7 {
		reader.CreateGroupPost(t, firstGroup.ID, fmt.Sprint(index))
		reader.CreateGroupPost(t, secondGroup.ID, fmt.Sprint(index))
		createNews(t, employer, fmt.Sprint(index))
	}
	// Equal times across sources leave only the id to order the items.
	for _, table := range []string{"group_posts", "news_posts"} {
		require.NoError(t, server.DB.Table(table).Where("body < '4'").Update("created_at", "2020-01-01T00:00:00Z").Error)
	}
	expected, _ := listFeedBodies(t, reader, "limit=100")

	paged, cursor := listFeedBodies(t, reader, "limit=4")
	for cursor != "" {
		reader.CreateGroupPost(t, firstGroup.ID, "New")
		createNews(t, employer, "New")
		var bodies []string
		bodies, cursor = listFeedBodies(t, reader, "limit=4&cursor="+cursor)
		paged = append(paged, bodies...)
	}

	assert.Len(t, expected, 21)
	assert.Equal(t, expected, paged)
}

func TestListFeed_FillsPageWithoutBlockedOrSuspendedAuthors(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	reader, employer := server.CreateDriver(t), server.CreateEmployer(t)
	blocked, blocker, suspended := server.CreateDriver(t), server.CreateDriver(t), server.CreateDriver(t)
	groupID := reader.CreateGroup(t, "Night Shift", blocked, blocker, suspended).ID
	reader.CreateGroupPost(t, groupID, "Visible")
	for _, author := range []*apitest.Client{blocked, blocker, suspended} {
		author.CreateGroupPost(t, groupID, "Hidden")
	}
	followPage(t, reader, employer)
	createNews(t, employer, "Hidden")

	server.CreateBlock(t, reader, blocked)
	server.CreateBlock(t, blocker, reader)
	server.CreateBlock(t, reader, employer)
	require.NoError(t, server.DB.Model(&suspended.User).Update("suspended_at", server.Clock.Now()).Error)

	bodies, cursor := listFeedBodies(t, reader, "limit=1")
	assert.Equal(t, []string{"Night Shift: Visible"}, bodies)
	assert.Empty(t, cursor)
}

func TestListFeed_IncludesSharedJob(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	reader, sharedJob := server.CreateDriver(t), server.CreateEmployer(t).CreateJob(t)
	groupID := reader.CreateGroup(t, "Night Shift").ID
	reader.Post(t, "/groups/"+groupID.String()+"/posts", apitest.Object{"jobId": sharedJob.ID}).RequireOK(t)

	page := apitest.Decode[pagination.Page[feed.FeedItem]](t, reader.Get(t, "/feed"))

	assert.Equal(t, sharedJob.Title, page.Items[0].GroupPost.Job.Title)
}

func TestListFeed_CountsOpenJobsOfNewsPage(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	reader, employer := server.CreateDriver(t), server.CreateEmployer(t)
	followPage(t, reader, employer)
	createNews(t, employer, "We are hiring")
	employer.CreateJob(t)
	employer.CreateJob(t, apitest.Object{"status": "draft"})

	page := apitest.Decode[pagination.Page[feed.FeedItem]](t, reader.Get(t, "/feed"))

	assert.Equal(t, 1, page.Items[0].OpenJobCount)
}
