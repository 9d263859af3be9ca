package account

type exportQuery struct {
	sectionName string
	statement   string
}

// exportQueries name their columns, so that a new column is never exported by accident.
// Another user appears only by display name.
var exportQueries = []exportQuery{
	{"account", `SELECT id, role, email, phone, display_name, photo_id, country, city_id, terms_accepted_at, created_at
		FROM users WHERE id = @user`},
	{"devices", `SELECT device_name, created_at, last_used_at FROM sessions WHERE user_id = @user ORDER BY id`},
	{"images", `SELECT id, purpose, CAST(@origin AS text) || '/media/' || id AS url, width, height, created_at
		FROM media WHERE owner_id = @user ORDER BY id`},
	{"muted_notifications", `SELECT category FROM notification_opt_outs WHERE user_id = @user ORDER BY category`},

	{"profile", `SELECT headline, years_experience, vehicle_types, credentials, skills, languages, availability, public_slug,
		licence_classes, licence_number, licence_expiry, licence_photo_id, verification, rejection_reason, updated_at
		FROM driver_profiles WHERE user_id = @user`},
	{"work_history", `SELECT employer_name, role, start_date, end_date, description
		FROM work_entries WHERE user_id = @user ORDER BY start_date`},
	{"hire_me_cards", `SELECT headline, city_id, job_type, available_from, status, view_count, posted_at, expires_at
		FROM hire_me_cards WHERE driver_id = @user ORDER BY posted_at`},
	{"hidden_businesses", `SELECT page_name FROM hidden_businesses WHERE driver_id = @user ORDER BY page_name`},
	{"applications", `SELECT jobs.title AS job_title, business_pages.name AS business, note, applications.status, applications.created_at,
			(SELECT json_agg(json_build_object('status', events.status, 'created_at', events.created_at) ORDER BY events.created_at)
				FROM application_events events WHERE application_id = applications.id) AS timeline
		FROM applications JOIN jobs ON jobs.id = job_id JOIN business_pages ON business_pages.id = page_id
		WHERE driver_id = @user ORDER BY applications.created_at`},
	{"saved_jobs", `SELECT title AS job_title, saved_jobs.created_at
		FROM saved_jobs JOIN jobs ON jobs.id = job_id WHERE driver_id = @user ORDER BY saved_jobs.created_at`},
	{"viewed_jobs", `SELECT title AS job_title FROM job_views JOIN jobs ON jobs.id = job_id WHERE driver_id = @user ORDER BY job_id`},
	{"job_alerts", `SELECT filter, nullif(city_id, 0) AS city_id, created_at FROM job_alerts WHERE driver_id = @user ORDER BY created_at`},
	{"followed_businesses", `SELECT name, page_follows.created_at
		FROM page_follows JOIN business_pages ON business_pages.id = page_id WHERE user_id = @user ORDER BY page_follows.created_at`},

	{"business_pages", `SELECT id, name, category, description, logo_id, city_id, website, verified_at, created_at
		FROM business_pages WHERE owner_id = @user ORDER BY created_at`},
	{"news_posts", `SELECT page_id, body, image_id, news_posts.created_at, edited_at
		FROM news_posts JOIN business_pages ON business_pages.id = page_id WHERE owner_id = @user ORDER BY news_posts.created_at`},
	{"jobs", `SELECT id, page_id, title, city_id, job_type, vehicle_type, pay_min, pay_max, currency, pay_period, description,
		closing_date, status, required_class, required_credentials, required_years, home_time, shift, opening_count, created_at
		FROM jobs WHERE owner_id = @user ORDER BY created_at`},
	{"applicant_decisions", `SELECT job_id, ` + selectDisplayName("driver_id") + ` AS driver, applications.status, updated_at
		FROM applications JOIN jobs ON jobs.id = job_id
		WHERE owner_id = @user AND applications.status IN ('shortlisted', 'rejected', 'hired') ORDER BY updated_at`},
	{"sent_invitations", `SELECT job_id, ` + selectDisplayName("driver_id") + ` AS driver, created_at
		FROM job_invitations WHERE employer_id = @user ORDER BY created_at`},
	{"shortlist", `SELECT ` + selectDisplayName("driver_id") + ` AS driver, created_at
		FROM shortlist_entries WHERE employer_id = @user ORDER BY created_at`},
	{"shortlist_notes", `SELECT ` + selectDisplayName("driver_id") + ` AS driver, note
		FROM shortlist_notes WHERE employer_id = @user ORDER BY driver_id`},

	{"connections", `SELECT ` + selectDisplayName("peer_id") + ` AS name, is_requester, status = 'accepted' AS is_accepted
		FROM connection_members WHERE user_id = @user AND (is_requester OR status = 'accepted') ORDER BY id`},
	{"blocked_users", `SELECT ` + selectDisplayName("blocked_id") + ` AS name, created_at
		FROM blocks WHERE blocker_id = @user ORDER BY created_at`},
	{"sent_messages", `SELECT ` + selectDisplayName("peer_id") + ` AS recipient, body, image_id, created_at
		FROM messages JOIN conversation_members members ON members.id = conversation_id AND members.user_id = sender_id
		WHERE sender_id = @user ORDER BY conversation_id, sequence`},
	{"groups", `SELECT groups.id, name, scope, city_id, description, role, group_members.created_at AS joined_at
		FROM group_members JOIN groups ON groups.id = group_id WHERE user_id = @user ORDER BY joined_at`},
	{"group_posts", `SELECT id, group_id, body, image_id, job_id, created_at, edited_at
		FROM group_posts WHERE author_id = @user ORDER BY created_at`},
	{"group_replies", `SELECT post_id, body, created_at FROM group_replies WHERE author_id = @user ORDER BY created_at`},
	{"liked_posts", `SELECT post_id FROM group_post_likes WHERE user_id = @user ORDER BY post_id`},
	{"call_rooms", `SELECT name, city_id, created_at FROM call_rooms WHERE created_by = @user ORDER BY created_at`},
	{"traffic_alerts", `SELECT city_id, kind, note, traffic_alerts.created_at
		FROM traffic_alerts JOIN call_rooms ON call_rooms.id = room_id WHERE author_id = @user ORDER BY traffic_alerts.created_at`},
	{"streams", `SELECT title, audience, peak_viewer_count, started_at, ended_at FROM streams WHERE host_id = @user ORDER BY created_at`},
	{"stream_messages", `SELECT body, created_at FROM stream_messages WHERE author_id = @user ORDER BY created_at`},
	{"matches", `SELECT title AS game, score, is_name_shared, joined_at
		FROM match_players JOIN matches ON matches.id = match_id JOIN games ON games.id = game_id WHERE user_id = @user ORDER BY joined_at`},
	{"weekly_scores", `SELECT title AS game, week_start, weekly_scores.score_type, score
		FROM weekly_scores JOIN games ON games.id = game_id WHERE user_id = @user ORDER BY week_start`},

	{"reports", `SELECT target_type, reason, details, created_at FROM reports WHERE reporter_id = @user ORDER BY created_at`},
	{"support_tickets", `SELECT id, category, message, device_info, status, created_at
		FROM support_tickets WHERE user_id = @user ORDER BY created_at`},
	{"support_replies", `SELECT ticket_id, author_id <> user_id AS is_from_support, body, support_replies.created_at
		FROM support_replies JOIN support_tickets ON support_tickets.id = ticket_id WHERE user_id = @user ORDER BY support_replies.created_at`},
}

// selectDisplayName returns SQL for the name of the user in userIDColumn, which is NULL for a deleted user.
func selectDisplayName(userIDColumn string) string {
	return "(SELECT display_name FROM users WHERE users.id = " + userIDColumn + " AND deleted_at IS NULL)"
}
