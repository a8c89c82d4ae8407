-- Rows as release 0.1.0 stored them, in every table that lasts. Add rows; never change these.

insert into alerts (id, user_id, type, report_id, event_id, update_id, silent, read_at, created_at) values
  ('54fe8495-415c-4e7f-8baf-cdf60f4d71cd', '10954694-8fc6-41fb-aa35-3ba77b4a604b', 'report_new', 'afb90e7e-a866-47ca-97bf-982510ac33cc', NULL, NULL, false, NULL, '2027-03-10 10:00:00+00'),
  ('54fe8495-415c-4e7f-8baf-cdf60f4d71cd', 'af5db26d-d3fb-496a-a0ae-f79ed68f786c', 'report_new', 'afb90e7e-a866-47ca-97bf-982510ac33cc', NULL, NULL, false, NULL, '2027-03-10 10:00:00+00'),
  ('e69f2031-947d-4234-8017-0bb8f3edbb8d', '10954694-8fc6-41fb-aa35-3ba77b4a604b', 'report_new', '20521230-b219-4430-a9c3-3e4964c3c6b9', NULL, NULL, false, NULL, '2027-03-10 10:00:00+00'),
  ('e69f2031-947d-4234-8017-0bb8f3edbb8d', '9ca18074-442c-41be-80ed-67791beec3b9', 'report_new', '20521230-b219-4430-a9c3-3e4964c3c6b9', NULL, NULL, false, NULL, '2027-03-10 10:00:00+00'),
  ('e69f2031-947d-4234-8017-0bb8f3edbb8d', 'b8ae4581-fe03-4250-af47-8397e1da76f9', 'report_new', '20521230-b219-4430-a9c3-3e4964c3c6b9', NULL, NULL, false, NULL, '2027-03-10 10:00:00+00'),
  ('4dab2aa0-e33b-4c0b-8c74-73d4db82a478', '9ca18074-442c-41be-80ed-67791beec3b9', 'report_update', '20521230-b219-4430-a9c3-3e4964c3c6b9', NULL, 'b769a954-545e-454f-829b-f5424dd661a7', false, NULL, '2027-03-10 10:00:00+00');

insert into blocks (blocker_id, blocked_id, created_at) values
  ('9ca18074-442c-41be-80ed-67791beec3b9', 'b8ae4581-fe03-4250-af47-8397e1da76f9', '2027-03-10 10:00:00+00'),
  ('b8ae4581-fe03-4250-af47-8397e1da76f9', '9ca18074-442c-41be-80ed-67791beec3b9', '2027-03-10 10:00:00+00');

insert into calendar_feeds (user_id, id) values
  ('9ca18074-442c-41be-80ed-67791beec3b9', 'da927040-17aa-4e60-bdb7-bd74ae7f726f');

insert into conversations (id, context_type, context_id, starter_id, last_position, last_message_at) values
  ('6b34f401-bf09-478a-b944-4d43145bffdb', 'report', '20521230-b219-4430-a9c3-3e4964c3c6b9', '9ca18074-442c-41be-80ed-67791beec3b9', 2, '2027-03-10 10:00:00+00');

insert into daily_puzzles (puzzle_date, word) values
  ('2027-03-10', 'tafel');

insert into decisions (id, target_type, target_id, revision, action, moderator_id, author_id, created_at) values
  ('639ea85c-0813-40b7-8dba-2078d17fd83e', 'report', 'afb90e7e-a866-47ca-97bf-982510ac33cc', 'gmLmQVUy4_TTrDIyL5paepmKR6QibJU574WJnjNQFvo', 'dismiss', '10954694-8fc6-41fb-aa35-3ba77b4a604b', '9ca18074-442c-41be-80ed-67791beec3b9', '2027-03-10 10:00:00+00'),
  ('c86de205-d84c-4a6b-9aa2-366cd1a0746b', 'report', '20521230-b219-4430-a9c3-3e4964c3c6b9', 'MzI41jMiaglgRU4l1aK5vJ9R2cGm1MidBwnJYaV0AzY', 'dismiss', '9ca18074-442c-41be-80ed-67791beec3b9', 'af5db26d-d3fb-496a-a0ae-f79ed68f786c', '2027-03-10 10:00:00+00');

insert into event_attendances (event_id, user_id, neighborhood_id, reminded, created_at) values
  ('b6e83efb-b857-41b4-9bce-1029ead72ceb', 'af5db26d-d3fb-496a-a0ae-f79ed68f786c', 'sample-binnenstad', false, '2027-03-10 10:00:00+00'),
  ('db732e28-f2e5-4252-9e10-44c2df0736d5', '9ca18074-442c-41be-80ed-67791beec3b9', 'sample-binnenstad', false, '2027-03-10 10:00:00+00');

insert into event_count_changes (event_id, change, created_at) values
  ('b6e83efb-b857-41b4-9bce-1029ead72ceb', 1, '2027-03-10 10:00:00+00'),
  ('db732e28-f2e5-4252-9e10-44c2df0736d5', 1, '2027-03-10 10:00:00+00');

insert into event_series (id, author_id, visibility, title, description, place, search_text, category, scope, municipality_id, province, lat, lng, has_pin, price, is_free, capacity, is_public, all_day, repeat_every, repeat_until, repeat_from, source_id, source_uid, source_name, source_url, created_at, edited_at) values
  ('b6e83efb-b857-41b4-9bce-1029ead72ceb', '9ca18074-442c-41be-80ed-67791beec3b9', 'visible', 'Rommelmarkt op het plein', 'Kramen van buren.', 'Geheimstraat 5', 'rommelmarkt op het plein geheimstraat 5 kramen van buren', 'other', 'local', 'sample', 'Flevoland', 52.53162776985834, 5.223503580936867, true, NULL, true, NULL, false, false, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-03-10 10:00:00+00', NULL),
  ('db732e28-f2e5-4252-9e10-44c2df0736d5', 'af5db26d-d3fb-496a-a0ae-f79ed68f786c', 'visible', 'Rommelmarkt op het plein', 'Kramen van buren.', 'Marktplein', 'rommelmarkt op het plein marktplein kramen van buren', 'other', 'local', 'sample', 'Flevoland', 52.53, 5.22, false, NULL, true, NULL, false, false, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-03-10 10:00:00+00', NULL),
  ('90572b5b-eee3-42ed-992d-25b36cd8ce50', 'af5db26d-d3fb-496a-a0ae-f79ed68f786c', 'visible', 'Wekelijkse wandeling', 'Kramen van buren.', 'Marktplein', 'wekelijkse wandeling marktplein kramen van buren', 'other', 'local', 'sample', 'Flevoland', 52.53, 5.22, false, NULL, true, NULL, true, false, 'week', '2027-03-27', '2027-03-13', NULL, NULL, NULL, NULL, '2027-03-10 10:00:00+00', NULL);

insert into events (id, series_id, scope, municipality_id, province, pin_lat, pin_lng, starts_at, ends_at, state, going_count, revision) values
  ('b6e83efb-b857-41b4-9bce-1029ead72ceb', 'b6e83efb-b857-41b4-9bce-1029ead72ceb', 'local', 'sample', 'Flevoland', 52.53162776985834, 5.223503580936867, '2027-06-05 10:00:00+00', '2027-06-05 12:00:00+00', 'scheduled', 1, 0),
  ('db732e28-f2e5-4252-9e10-44c2df0736d5', 'db732e28-f2e5-4252-9e10-44c2df0736d5', 'local', 'sample', 'Flevoland', NULL, NULL, '2027-03-13 09:00:00+00', '2027-03-13 15:00:00+00', 'scheduled', 1, 0),
  ('90572b5b-eee3-42ed-992d-25b36cd8ce50', '90572b5b-eee3-42ed-992d-25b36cd8ce50', 'local', 'sample', 'Flevoland', NULL, NULL, '2027-03-13 09:00:00+00', '2027-03-13 15:00:00+00', 'scheduled', 0, 0),
  ('ab55a9b1-3f6b-4f4f-8cc6-69bd6f9cf9e0', '90572b5b-eee3-42ed-992d-25b36cd8ce50', 'local', 'sample', 'Flevoland', NULL, NULL, '2027-03-20 09:00:00+00', '2027-03-20 15:00:00+00', 'scheduled', 0, 0),
  ('40c240b3-60ea-4a5e-8b75-f3dcdffbfc6e', '90572b5b-eee3-42ed-992d-25b36cd8ce50', 'local', 'sample', 'Flevoland', NULL, NULL, '2027-03-27 09:00:00+00', '2027-03-27 15:00:00+00', 'scheduled', 0, 0);

insert into evidence (id, target_type, target_id, revision, author_id, title, text, created_at) values
  ('005a3b76-b944-4247-88b7-5d703f6ad2c5', 'report', '20521230-b219-4430-a9c3-3e4964c3c6b9', 'MzI41jMiaglgRU4l1aK5vJ9R2cGm1MidBwnJYaV0AzY', 'af5db26d-d3fb-496a-a0ae-f79ed68f786c', 'Harde muziek op het plein', 'Al uren.', '2027-03-10 10:00:00+00'),
  ('3992aa4f-f424-4e28-ac08-e79a6830692c', 'report', 'afb90e7e-a866-47ca-97bf-982510ac33cc', 'gmLmQVUy4_TTrDIyL5paepmKR6QibJU574WJnjNQFvo', '9ca18074-442c-41be-80ed-67791beec3b9', 'Harde muziek op het plein', 'Al uren.

De politie is geweest.', '2027-03-10 10:00:00+00'),
  ('58dc8d5c-e804-4a2f-b657-3c9893641930', 'message', '1f2dd885-3cc3-42b0-a99d-cee9281467dd', 'HBqlmEJbV3m2xWAVHEoPAU0hMGWsB7DB4amCwO9ALZE', '9ca18074-442c-41be-80ed-67791beec3b9', NULL, 'Mijn geheime nummer', '2027-03-10 10:00:00+00'),
  ('352e7d3d-ae53-426f-a283-31e6e134ce8b', 'help', '18424e38-dfb8-42f9-9216-4275ad923b58', 'BMWRSdvlYueVTc0RtVPP6vFsXZcKZP1wA-X-C39J-zA', '9ca18074-442c-41be-80ed-67791beec3b9', 'Ladder gezocht', '', '2027-03-10 10:00:00+00');

insert into feedback (id, user_id, text, created_at) values
  ('c77110bf-e058-4d82-a6c3-5f223275d787', '9ca18074-442c-41be-80ed-67791beec3b9', 'Geheime tip', '2027-03-10 10:00:00+00');

insert into flags (id, target_type, target_id, evidence_id, reporter_id, reason, status, created_at, decided_at) values
  ('713cfcb1-d8a2-446c-b046-5c89d4379dc4', 'message', '1f2dd885-3cc3-42b0-a99d-cee9281467dd', '58dc8d5c-e804-4a2f-b657-3c9893641930', 'af5db26d-d3fb-496a-a0ae-f79ed68f786c', 'Reden van Bo', 'open', '2027-03-10 10:00:00+00', NULL),
  ('101829fc-8b84-4c8d-9699-a6eccab222cb', 'report', 'afb90e7e-a866-47ca-97bf-982510ac33cc', '3992aa4f-f424-4e28-ac08-e79a6830692c', 'af5db26d-d3fb-496a-a0ae-f79ed68f786c', 'Reden van Bo', 'dismissed', '2027-03-10 10:00:00+00', '2027-03-10 10:00:00+00'),
  ('efc83722-b80e-4b7d-9a0b-032cf32f3423', 'report', '20521230-b219-4430-a9c3-3e4964c3c6b9', '005a3b76-b944-4247-88b7-5d703f6ad2c5', '9ca18074-442c-41be-80ed-67791beec3b9', 'Geheime reden', 'dismissed', '2027-03-10 10:00:00+00', '2027-03-10 10:00:00+00'),
  ('7f505a44-32bc-42ae-b698-bce1f917225e', 'report', '20521230-b219-4430-a9c3-3e4964c3c6b9', '005a3b76-b944-4247-88b7-5d703f6ad2c5', 'b8ae4581-fe03-4250-af47-8397e1da76f9', 'Reden van Cas', 'dismissed', '2027-03-10 10:00:00+00', '2027-03-10 10:00:00+00'),
  ('637bf726-8f7c-4e66-9b0c-7cd0a5445056', 'help', '18424e38-dfb8-42f9-9216-4275ad923b58', '352e7d3d-ae53-426f-a283-31e6e134ce8b', 'af5db26d-d3fb-496a-a0ae-f79ed68f786c', 'Spam', 'open', '2027-03-10 10:00:00+00', NULL);

insert into game_score_counts (period, starts_on, score, players) values
  ('day', '2027-03-10', 900, 1),
  ('week', '2027-03-08', 900, 1);

insert into game_standings (user_id, period, starts_on, score, reached_at) values
  ('9ca18074-442c-41be-80ed-67791beec3b9', 'day', '2027-03-10', 900, '2027-03-10 10:00:00+00'),
  ('9ca18074-442c-41be-80ed-67791beec3b9', 'week', '2027-03-08', 900, '2027-03-10 10:00:00+00');

insert into games (user_id, puzzle_date, words, started_at, score, duration_sec, streak) values
  ('9ca18074-442c-41be-80ed-67791beec3b9', '2027-03-10', '{tafel}', '2027-03-10 10:00:00+00', 900, 0, 1);

insert into help_posts (id, author_id, neighborhood_id, lat, lng, type, category, title, description, need_by, status, visibility, edited_at, created_at) values
  ('18424e38-dfb8-42f9-9216-4275ad923b58', '9ca18074-442c-41be-80ed-67791beec3b9', 'sample-binnenstad', 52.532, 5.223, 'request', 'tools', 'Ladder gezocht', '', NULL, 'open', 'visible', NULL, '2027-03-10 10:00:00+00');

insert into messages (id, conversation_id, author_id, position, text, visibility, created_at) values
  ('1f2dd885-3cc3-42b0-a99d-cee9281467dd', '6b34f401-bf09-478a-b944-4d43145bffdb', '9ca18074-442c-41be-80ed-67791beec3b9', 1, 'Mijn geheime nummer', 'visible', '2027-03-10 10:00:00+00'),
  ('4343b552-20ef-4d55-9638-c89930b74ca5', '6b34f401-bf09-478a-b944-4d43145bffdb', 'af5db26d-d3fb-496a-a0ae-f79ed68f786c', 2, 'Woorden van Bo', 'visible', '2027-03-10 10:00:00+00');

insert into news_fetches (source_id, settings, etag, last_modified) values
  ('omroep', 'a', '"1"', NULL);

insert into news_items (id, source_id, feed_key, source, kind, province, title, url, has_thumbnail, is_sample, published_at) values
  ('84869d0e-b99f-4d67-b2af-b6daa8d444e8', 'omroep', '1', 'Omroep', 'local', 'Flevoland', 'Nieuwe brug geopend', 'https://nieuws.example/brug', true, false, '2027-03-10 08:00:00+00');

insert into notification_settings (user_id, settings) values
  ('9ca18074-442c-41be-80ed-67791beec3b9', '{"categories": ["suspicious", "fire", "nuisance", "burglary", "traffic", "lost_found", "other"], "quietHours": null, "fireBreaksThrough": false}');

insert into participants (conversation_id, user_id, delivered_position, read_position) values
  ('6b34f401-bf09-478a-b944-4d43145bffdb', '9ca18074-442c-41be-80ed-67791beec3b9', 0, 0),
  ('6b34f401-bf09-478a-b944-4d43145bffdb', 'af5db26d-d3fb-496a-a0ae-f79ed68f786c', 0, 0);

insert into photos (id, owner_id, holder_type, holder_id, position, withheld, created_at) values
  ('2daeeb10-a5d4-4730-8480-2405f0d748a4', '9ca18074-442c-41be-80ed-67791beec3b9', 'report', 'afb90e7e-a866-47ca-97bf-982510ac33cc', 1, false, '2027-03-10 10:00:00+00'),
  ('4e2a9531-0e32-4504-9005-9eca054e5e32', '9ca18074-442c-41be-80ed-67791beec3b9', 'event', 'b6e83efb-b857-41b4-9bce-1029ead72ceb', 1, false, '2027-03-10 10:00:00+00'),
  ('c5653c95-7066-46a0-9d1f-0f46b4c9ec4d', 'af5db26d-d3fb-496a-a0ae-f79ed68f786c', 'report', '20521230-b219-4430-a9c3-3e4964c3c6b9', 1, false, '2027-03-10 10:00:00+00'),
  ('38b4b233-eb7a-42b0-ba63-a809d2baf5a2', 'af5db26d-d3fb-496a-a0ae-f79ed68f786c', 'flag', '005a3b76-b944-4247-88b7-5d703f6ad2c5', 1, false, '2027-03-10 10:00:00+00'),
  ('50112847-839d-4589-a6d7-39a3250a2704', '9ca18074-442c-41be-80ed-67791beec3b9', 'flag', '3992aa4f-f424-4e28-ac08-e79a6830692c', 1, false, '2027-03-10 10:00:00+00'),
  ('7b584ef0-d351-4ded-9613-e6cb341e065c', '9ca18074-442c-41be-80ed-67791beec3b9', 'feedback', 'c77110bf-e058-4d82-a6c3-5f223275d787', 1, true, '2027-03-10 10:00:00+00'),
  ('a3b295bc-13be-4242-90fe-d8aac8281302', '9ca18074-442c-41be-80ed-67791beec3b9', NULL, NULL, 0, false, '2027-03-10 10:00:00+00');

insert into rate_limits (key, uses, resets_at) values
  ('RrVlNjetlVprsHBbnm0Ksp4C8khzv94xZnKmnPSs614', 4, '2027-03-10 11:00:00+00');

insert into report_confirmations (report_id, user_id, created_at) values
  ('20521230-b219-4430-a9c3-3e4964c3c6b9', '9ca18074-442c-41be-80ed-67791beec3b9', '2027-03-10 10:00:00+00');

insert into report_updates (id, report_id, position, text, created_at) values
  ('c9426a76-4b2a-4683-aba3-b52f6606c1fb', 'afb90e7e-a866-47ca-97bf-982510ac33cc', 0, 'De politie is geweest.', '2027-03-10 10:00:00+00'),
  ('b769a954-545e-454f-829b-f5424dd661a7', '20521230-b219-4430-a9c3-3e4964c3c6b9', 0, 'Het is weer rustig.', '2027-03-10 10:00:00+00');

insert into reports (id, author_id, neighborhood_id, category, kind, title, description, lat, lng, approximate, emergency_called, happened_at, visibility, resolution_note, resolved_at, edited_at, created_at, updated_at) values
  ('afb90e7e-a866-47ca-97bf-982510ac33cc', '9ca18074-442c-41be-80ed-67791beec3b9', 'sample-binnenstad', 'burglary', NULL, 'Harde muziek op het plein', 'Al uren.', 52.53162776985834, 5.223503580936867, false, false, NULL, 'visible', NULL, NULL, NULL, '2027-03-10 10:00:00+00', '2027-03-10 10:00:00+00'),
  ('20521230-b219-4430-a9c3-3e4964c3c6b9', 'af5db26d-d3fb-496a-a0ae-f79ed68f786c', 'sample-binnenstad', 'nuisance', NULL, 'Harde muziek op het plein', 'Al uren.', 52.53, 5.22, false, false, NULL, 'visible', NULL, NULL, NULL, '2027-03-10 10:00:00+00', '2027-03-10 10:00:00+00');

insert into server_state (key, value) values
  ('signing_key', 'xLO98QsxeWr3yRpNJhBRqXMrt6SoBYDofCPDFf2g1Zg'),
  ('region', 'starter-549ba00ed335');

insert into sessions (token_hash, user_id, expires_at, started_at) values
  ('L161DrpFr8zxMujVgbu94dXq8taQEr-qNHNFd5mQzD0', '9ca18074-442c-41be-80ed-67791beec3b9', '2099-03-02 00:00:00+00', '2099-01-01 00:00:00+00');

insert into sign_in_codes (email_hash, code_hash, language, tries, expires_at) values
  ('ann3jyCQAp4-p2pI92g0c53SnEQrGgFqv6zAacyNytM', 'RTuJ9S3_zCmEv-NkoECHzJUO8ppC1tLptxHaK6dq9vM', 'nl', 0, '2027-03-10 10:10:00+00');

insert into users (id, email, display_name, role, language, neighborhood_id, home_lat, home_lng, postcode, badge, subscription_expires_at, suspended_until, deletion_requested_at, created_at) values
  ('9ca18074-442c-41be-80ed-67791beec3b9', 'zoe@geheim.example', 'Zoë Geheim', 'moderator', 'nl', 'sample-binnenstad', 52.532, 5.223, '1371 ZG', NULL, '2099-01-01 00:00:00+00', NULL, NULL, '2027-03-10 10:00:00+00'),
  ('af5db26d-d3fb-496a-a0ae-f79ed68f786c', 'a56dbba0-a4d3-49dd-be55-82b22491c596@example.test', 'Bo', 'resident', 'nl', 'sample-binnenstad', 52.53, 5.22, NULL, NULL, NULL, NULL, NULL, '2027-03-10 10:00:00+00'),
  ('b8ae4581-fe03-4250-af47-8397e1da76f9', '797bf9a6-a118-42b3-b938-6f2866005f8c@example.test', 'Anna', 'resident', 'nl', 'sample-binnenstad', 52.53, 5.22, NULL, NULL, NULL, NULL, NULL, '2027-03-10 10:00:00+00'),
  ('10954694-8fc6-41fb-aa35-3ba77b4a604b', '758307c0-b2aa-4dfd-a5bd-bbc84650b48b@example.test', 'Anna', 'moderator', 'nl', 'sample-binnenstad', 52.53, 5.22, NULL, NULL, NULL, NULL, NULL, '2027-03-10 10:00:00+00');
