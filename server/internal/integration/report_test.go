package integration

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"highbeam/server/internal/access"
	"highbeam/server/internal/apitest"
	"highbeam/server/internal/database"
	"highbeam/server/internal/model"
	"highbeam/server/internal/report"
)

type reportTargetCase struct {
	targetType   string
	targetID     uuid.UUID
	owner        *apitest.Client
	reporter     *apitest.Client
	expectedText string
}

// createReportTargets returns one piece of content of each type, with a user who can see it.
func createReportTargets(t *testing.T, server *apitest.Server) []reportTargetCase {
	t.Helper()
	author, reader := server.CreateDriver(t, apitest.UserOptions{Name: "Sam Moyo"}), server.CreateDriver(t)
	employer := server.CreateEmployer(t)
	group := author.CreateGroup(t, "Night Shift", reader)
	post := author.CreateGroupPost(t, group.ID, "Cheap diesel")
	news := model.NewsPost{ID: model.NewID(), PageID: employer.Page.ID, Body: "New depot"}
	require.NoError(t, server.DB.Create(&news).Error)
	return []reportTargetCase{
		{"user", author.ID, author, reader, "Sam Moyo"},
		{"hire_me_card", author.CreateCard(t, apitest.Object{"headline": "Nights only"}).ID, author, employer, "Nights only"},
		{"message", createMessages(t, server, author, reader, "Hello", "Pay me")[1], author, reader, "Pay me"},
		{"group_reply", author.CreateGroupReply(t, post.ID, "Ring me").ID, author, reader, "Ring me"},
		{"group_post", post.ID, author, reader, "Cheap diesel"},
		{"group", group.ID, author, reader, "Night Shift"},
		{"news_post", news.ID, employer, reader, "New depot"},
		{"job", employer.CreateJob(t, apitest.Object{"title": "Tanker driver"}).ID, employer, reader, "Tanker driver"},
		{"business_page", employer.Page.ID, employer, reader, "Pennine Freight"},
	}
}

func createMessages(t *testing.T, server *apitest.Server, sender, recipient *apitest.Client, bodies ...string) []uuid.UUID {
	t.Helper()
	conversationID := model.NewID()
	lowID, highID := model.SortUserPair(sender.ID, recipient.ID)
	require.NoError(t, server.DB.Exec(`INSERT INTO conversations
		(id, low_user_id, high_user_id, last_sequence, last_message_at, low_unread_count, high_unread_count)
		VALUES (?, ?, ?, ?, now(), 0, 0)`, conversationID, lowID, highID, len(bodies)).Error)
	var ids []uuid.UUID
	for index, body := range bodies {
		message := model.Message{ID: model.NewID(), ConversationID: conversationID, Sequence: int64(index + 1), SenderID: sender.ID, Body: body}
		require.NoError(t, server.DB.Create(&message).Error)
		ids = append(ids, message.ID)
	}
	return ids
}

func removeContent(t *testing.T, server *apitest.Server, stored model.Report) {
	t.Helper()
	require.NoError(t, database.RunTransaction(t.Context(), server.DB, func(tx *gorm.DB) error {
		return server.Reports.RemoveContent(tx, stored)
	}))
}

func TestCreateReport_CapturesEveryTargetType(t *testing.T) {
	t.Parallel()
	for _, target := range createReportTargets(t, apitest.NewServer(t)) {
		stored := target.reporter.CreateReport(t, target.targetType, target.targetID)

		assert.Contains(t, stored.Title+stored.Body, target.expectedText, target.targetType)
		assert.Equal(t, &target.owner.ID, stored.OwnerID, target.targetType)
	}
}

func TestCreateReport_HidesTargetsOfAUserWhoBlocksTheReporter(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, target := range createReportTargets(t, server) {
		if target.targetType == "group" {
			continue
		}
		server.CreateBlock(t, target.owner, target.reporter)

		assert.Equal(t, "not_found", target.reporter.SendReport(t, target.targetType, target.targetID).ErrorCode(), target.targetType)
		require.NoError(t, server.DB.Exec("DELETE FROM blocks").Error)
	}
}

func TestCreateReport_HidesDriverContentFromAnUnrelatedEmployer(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	targets, employer := createReportTargets(t, server), server.CreateEmployer(t)
	require.NoError(t, server.DB.Exec("UPDATE hire_me_cards SET status = 'withdrawn'").Error)

	for _, target := range targets {
		if target.owner.Role == model.RoleDriver {
			assert.Equal(t, "not_found", employer.SendReport(t, target.targetType, target.targetID).ErrorCode(), target.targetType)
		}
	}
}

func TestRemoveContent_SucceedsTwiceForEveryContentType(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, target := range createReportTargets(t, server)[1:] {
		stored := target.reporter.CreateReport(t, target.targetType, target.targetID)

		removeContent(t, server, stored)
		removeContent(t, server, stored)

		viewer := access.Viewer{UserID: target.reporter.ID, Role: target.reporter.Role}
		snapshot, _ := server.Reports.GetTarget(stored.TargetType).Capture(server.DB, viewer, target.targetID, server.Clock.Now())
		assert.NotContains(t, snapshot.Title+snapshot.Body, target.expectedText, target.targetType)
	}
}

func TestCreateReport_AdmitsAReporterWhoBlocksTheUser(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	reporter, sender := server.CreateDriver(t), server.CreateDriver(t)
	messageID := createMessages(t, server, sender, reporter, "Pay me")[0]
	server.CreateBlock(t, reporter, sender)

	assert.Empty(t, reporter.SendReport(t, "user", sender.ID).ErrorCode())
	assert.Empty(t, reporter.SendReport(t, "message", messageID).ErrorCode())
}

func TestCreateReport_CapturesOnlyFiveEarlierMessages(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	reporter := server.CreateDriver(t)
	ids := createMessages(t, server, server.CreateDriver(t), reporter, "1", "2", "3", "4", "5", "6", "7", "8")

	stored := reporter.CreateReport(t, "message", ids[6])

	assert.Equal(t, "Reported user: 2\nReported user: 3\nReported user: 4\nReported user: 5\nReported user: 6", stored.Context)
}

func TestCreateReport_KeepsTheImageOfDeletedContent(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	employer := server.CreateEmployer(t)
	imageID := employer.StoreImage(t, model.MediaPost)
	news := model.NewsPost{ID: model.NewID(), PageID: employer.Page.ID, ImageID: &imageID}
	require.NoError(t, server.DB.Create(&news).Error)
	stored := server.CreateDriver(t).CreateReport(t, "news_post", news.ID)

	removeContent(t, server, stored)
	server.Clock.Advance(48 * time.Hour)
	require.NoError(t, server.Media.DeleteUnused(t.Context()))

	response := server.OpenConsole(t).Open(t, "/admin/reports/"+stored.ID.String()+"/image")
	assert.Equal(t, "image/jpeg", response.Header.Get("Content-Type"))
}

func TestCreateReport_StoresARetryOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	reporter := server.CreateDriver(t)
	body := apitest.Object{"id": model.NewID(), "targetType": "user", "targetId": server.CreateDriver(t).ID, "reason": "spam"}

	responses := apitest.RunConcurrently(4, func(int) *apitest.Response { return reporter.Post(t, "/reports", body) })

	assert.Equal(t, map[string]int{"": 4}, apitest.CountErrorCodes(responses))
	assert.Equal(t, 1, server.CountRows(t, "reports", "reporter_id = ?", reporter.ID))
}

func TestCreateReport_RefusesInvalidReports(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	reporter, other := server.CreateDriver(t), server.CreateDriver(t)
	reporter.CreateReport(t, "user", other.ID)

	assert.Equal(t, "already_reported", reporter.SendReport(t, "user", other.ID).ErrorCode())
	assert.Equal(t, "own_content", reporter.SendReport(t, "user", reporter.ID).ErrorCode())
	assert.Equal(t, map[string]string{"targetId": "required"},
		reporter.Post(t, "/reports", apitest.Object{"targetType": "job", "reason": "spam"}).FieldErrors())
	assert.Equal(t, map[string]string{"details": "required"},
		reporter.Post(t, "/reports", apitest.Object{"targetType": "other", "reason": "spam", "details": " "}).FieldErrors())
}

func TestDeleteUserData_RemovesReportsAndContext(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	deleted, replier, reporter := server.CreateDriver(t), server.CreateDriver(t), server.CreateDriver(t)
	post := deleted.CreateGroupPost(t, deleted.CreateGroup(t, "Night Shift", replier).ID, "My address")
	deleted.CreateReport(t, "user", replier.ID)
	reporter.CreateReport(t, "group_post", post.ID)
	remaining := reporter.CreateReport(t, "group_reply", replier.CreateGroupReply(t, post.ID, "Ring me").ID)

	require.NoError(t, report.DeleteUserData(server.DB, deleted.ID))

	assert.Equal(t, 1, server.CountRows(t, "reports", "id IS NOT NULL"))
	assert.Equal(t, 1, server.CountRows(t, "reports", "id = ? AND context = ''", remaining.ID))
}
