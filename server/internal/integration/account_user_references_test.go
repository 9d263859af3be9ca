package integration

import (
	"maps"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"highbeam/server/internal/apitest"
)

// referenceRule says what happens to the rows of one foreign key to users.
type referenceRule struct {
	// exportSection is empty if the rows are another user's data or the server's own bookkeeping.
	exportSection string
	// isRetained marks rows that outlive the purge, without personal data.
	isRetained bool
	// isUnpopulated marks a column that never refers to an active driver or employer.
	isUnpopulated bool
}

var rulesByReference = map[string]referenceRule{
	"admin_credentials.user_id":      {isUnpopulated: true},
	"applications.driver_id":         {exportSection: "applications"},
	"audit_entries.admin_id":         {isUnpopulated: true},
	"audit_entries.subject_id":       {isRetained: true},
	"blocks.blocked_id":              {},
	"blocks.blocker_id":              {exportSection: "blocked_users"},
	"business_pages.owner_id":        {exportSection: "business_pages", isRetained: true},
	"call_participants.user_id":      {},
	"call_rooms.created_by":          {exportSection: "call_rooms"},
	"connections.addressee_id":       {exportSection: "connections"},
	"connections.requester_id":       {exportSection: "connections"},
	"conversations.high_user_id":     {isRetained: true},
	"conversations.low_user_id":      {isRetained: true},
	"driver_name_words.user_id":      {},
	"driver_profiles.user_id":        {exportSection: "profile"},
	"group_bans.user_id":             {},
	"group_members.user_id":          {exportSection: "groups"},
	"group_post_likes.user_id":       {exportSection: "liked_posts"},
	"group_posts.author_id":          {exportSection: "group_posts"},
	"group_replies.author_id":        {exportSection: "group_replies"},
	"groups.owner_id":                {exportSection: "groups"},
	"hidden_businesses.driver_id":    {exportSection: "hidden_businesses"},
	"hidden_businesses.owner_id":     {},
	"hire_me_card_views.employer_id": {},
	"hire_me_cards.driver_id":        {exportSection: "hire_me_cards"},
	"job_alerts.driver_id":           {exportSection: "job_alerts"},
	"job_invitations.driver_id":      {},
	"job_invitations.employer_id":    {exportSection: "sent_invitations"},
	"job_views.driver_id":            {exportSection: "viewed_jobs"},
	"jobs.owner_id":                  {exportSection: "jobs", isRetained: true},
	"match_players.user_id":          {exportSection: "matches"},
	"media.owner_id":                 {exportSection: "images"},
	"messages.sender_id":             {exportSection: "sent_messages", isRetained: true},
	"notification_opt_outs.user_id":  {exportSection: "muted_notifications"},
	"notifications.actor_id":         {},
	"notifications.user_id":          {},
	"page_follows.user_id":           {exportSection: "followed_businesses"},
	"pending_purges.user_id":         {isUnpopulated: true},
	"pending_pushes.actor_id":        {},
	"pending_pushes.user_id":         {},
	"reports.context_owner_id":       {},
	"reports.owner_id":               {},
	"reports.reporter_id":            {exportSection: "reports"},
	"saved_jobs.driver_id":           {exportSection: "saved_jobs"},
	"sessions.user_id":               {exportSection: "devices"},
	"shortlist_entries.driver_id":    {},
	"shortlist_entries.employer_id":  {exportSection: "shortlist"},
	"shortlist_notes.driver_id":      {},
	"shortlist_notes.employer_id":    {exportSection: "shortlist_notes"},
	"stream_chat_bans.user_id":       {},
	"stream_messages.author_id":      {exportSection: "stream_messages"},
	"streams.host_id":                {exportSection: "streams"},
	"support_replies.author_id":      {exportSection: "support_replies"},
	"support_tickets.user_id":        {exportSection: "support_tickets"},
	"traffic_alerts.author_id":       {exportSection: "traffic_alerts"},
	"weekly_scores.user_id":          {exportSection: "weekly_scores"},
	"work_entries.user_id":           {exportSection: "work_history"},
}

func TestUserReferences_AllHaveARule(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	var references []string

	require.NoError(t, server.DB.Raw(`SELECT conrelid::regclass || '.' || attname
		FROM pg_constraint JOIN pg_attribute ON attrelid = conrelid AND attnum = conkey[1]
		WHERE contype = 'f' AND confrelid = 'users'::regclass`).Scan(&references).Error)

	assert.ElementsMatch(t, references, slices.Collect(maps.Keys(rulesByReference)),
		"each foreign key to users needs a rule, a row in the fixture and a purge step")
}

func TestUserReferences_AreAllPopulatedByTheFixture(t *testing.T) {
	t.Parallel()
	f := createDeletionFixture(t)

	for reference, rule := range rulesByReference {
		assert.Equal(t, rule.isUnpopulated, f.countSubjectRows(t, reference) == 0, reference)
	}
}
