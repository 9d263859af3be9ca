-- The rows that fixture_test.go does not create through the API. It replaces each {name} with an id.
UPDATE users SET email = 'zzpersonal.driver@example.com', phone = '+447700900123', photo_id = {avatar} WHERE id = {driver};
UPDATE users SET email = 'zzpersonal.employer@example.com' WHERE id = {employer};
UPDATE sessions SET device_name = 'zzpersonal phone', push_token = 'zzpersonal' || id WHERE user_id IN ({driver}, {employer});
INSERT INTO web_sessions VALUES ('hash', 'deletion', {driver}, '', now() + '1 hour');

UPDATE driver_profiles SET licence_number = 'ZZPERSONAL1', licence_photo_id = {licence_photo}, public_slug = 'zzpersonal' WHERE user_id = {driver};
INSERT INTO work_entries VALUES (gen_random_uuid(), {driver}, 'zzpersonal Haulage', 'Driver', '2020-01-01', NULL, '');
INSERT INTO hire_me_card_views VALUES ({other_card}, {employer});
INSERT INTO hidden_businesses VALUES ({driver}, {other_page}, 'Aire Coaches', {other_employer}), ({other_driver}, {page}, 'Pennine Freight', {employer});
INSERT INTO shortlist_entries VALUES ({employer}, {other_driver}, now()), ({other_employer}, {driver}, now());
INSERT INTO shortlist_notes VALUES ({employer}, {other_driver}, 'zzpersonal note'), ({other_employer}, {driver}, 'Private note on zzpersonal');

UPDATE business_pages SET description = 'zzpersonal', website = 'https://zzpersonal.example', logo_id = {logo} WHERE id = {page};
INSERT INTO business_pages (id, owner_id, name, category, city_id, created_at) VALUES (gen_random_uuid(), {employer}, 'zzpersonal Ltd', 'fleet', 2644688, now());
INSERT INTO news_posts VALUES (gen_random_uuid(), {page}, 'zzpersonal news', NULL, now(), NULL);
INSERT INTO page_follows VALUES ({driver}, {other_page}, now()), ({other_driver}, {page}, now());
UPDATE business_pages SET follower_count = 1 WHERE id IN ({page}, {other_page});

UPDATE applications SET note = 'zzpersonal application' WHERE driver_id = {driver};
UPDATE applications SET note = 'Private application note', status = 'hired' WHERE driver_id = {other_driver};
INSERT INTO job_views VALUES ({other_job}, {driver}) ON CONFLICT DO NOTHING;
INSERT INTO saved_jobs VALUES ({driver}, {other_job}, now());
INSERT INTO job_alerts (id, driver_id, filter, created_at) VALUES (gen_random_uuid(), {driver}, '{"query": "zzpersonal"}', now());
INSERT INTO job_invitations VALUES ({job}, {other_driver}, {employer}, now()), ({other_job}, {driver}, {other_employer}, now());

INSERT INTO notification_opt_outs VALUES ({driver}, 'messages');
INSERT INTO pending_pushes VALUES
    (gen_random_uuid(), {driver}, {other_driver}, 'messages', 'Maya', 'Hello zzpersonal', '/messages', 0, now()),
    (gen_random_uuid(), {other_driver}, {driver}, 'messages', 'Daniel Zzpersonal', 'Hello', '/messages', 0, now());
INSERT INTO blocks VALUES ({driver}, {employer}, now());
UPDATE messages SET image_id = {message_image} WHERE sender_id = {driver};

INSERT INTO group_bans VALUES ({other_group}, {driver}, now() + '1 day');
INSERT INTO group_post_likes VALUES ({other_post}, {driver});
UPDATE group_posts SET like_count = 1 WHERE id = {other_post};

INSERT INTO call_rooms VALUES (gen_random_uuid(), 2644688, 'zzpersonal call', false, {driver}, 25, 1, '', now(), now(), now()),
    (gen_random_uuid(), 2644688, 'Leeds traffic', true, NULL, 25, 1, '', now(), now(), now());
INSERT INTO call_participants SELECT {driver}, id, gen_random_uuid(), gen_random_uuid(), now(), now() + '1 hour' FROM call_rooms WHERE is_traffic_room;
INSERT INTO traffic_alerts SELECT id, {driver}, 'jam', 'zzpersonal alert', now() FROM call_rooms WHERE is_traffic_room;

INSERT INTO streams (id, host_id, session_id, title, audience, status, end_reason, node_url, node_expires_at,
    viewer_count, peak_viewer_count, message_count, thumbnail_version, started_at, ended_at, created_at) VALUES
    (gen_random_uuid(), {driver}, gen_random_uuid(), 'zzpersonal stream', 'public', 'ended', 'host', '', now(), 0, 0, 0, 1, now(), now(), now()),
    (gen_random_uuid(), {other_driver}, gen_random_uuid(), 'Yard tour', 'public', 'ended', 'host', '', now(), 0, 0, 1, 0, now(), now(), now());
INSERT INTO stream_thumbnails SELECT id, 'jpeg' FROM streams WHERE host_id = {driver};
INSERT INTO stream_messages SELECT gen_random_uuid(), id, {driver}, 'zzpersonal comment', now() FROM streams WHERE host_id = {other_driver};
INSERT INTO stream_chat_bans SELECT id, {driver} FROM streams WHERE host_id = {other_driver};

INSERT INTO match_players (match_id, user_id, presence_id, joined_at) SELECT id, {driver}, gen_random_uuid(), now() FROM matches ON CONFLICT DO NOTHING;
INSERT INTO weekly_scores VALUES ({game}, 'time', current_date, {driver}, 61000, 61000);

INSERT INTO reports (id, reporter_id, target_type, reason, details, title, body, context, context_owner_id, status, created_at)
    VALUES (gen_random_uuid(), {other_driver}, 'group_reply', 'spam', 'Private report details', '', '', 'zzpersonal context', {driver}, 'open', now());
INSERT INTO support_replies SELECT gen_random_uuid(), id, {driver}, 'zzpersonal follow-up', now() FROM support_tickets;
INSERT INTO support_replies SELECT gen_random_uuid(), id, {admin}, 'Hello zzpersonal', now() FROM support_tickets;
INSERT INTO audit_entries VALUES (gen_random_uuid(), {admin}, 'licence_rejected', {driver}, 'zzpersonal is misspelt', '', now());
