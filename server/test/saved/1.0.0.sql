-- A made-up school as release 1.0.0 stored it, on migrations 001 to 006.
-- Never edit this to suit a later release: write a migration that carries it forward.

INSERT INTO environments (id, name, school_name, time_zone, year, year_starts_on, revision) VALUES
  ('riverbend', 'Riverbend', 'Riverbend Early Learning', 'America/Chicago', '2026-27', '2026-07-01', 9);

INSERT INTO users (id, email, name, role) VALUES
  ('fc3bdbea-3ddd-4421-b298-05b77f1b56c3', 'principal@example.org', 'Dana Whitfield', 'principal'),
  ('9209442a-211e-452e-9e2e-66d8a57c84f0', 'coach@example.org', 'Priya Raman', 'coach'),
  ('69924c4a-7b9f-4815-b173-6731170c65ec', 'maple.teacher@example.org', 'Rosa Alvarez', 'teacher');

INSERT INTO memberships (environment_id, user_id, active) VALUES
  ('riverbend', 'fc3bdbea-3ddd-4421-b298-05b77f1b56c3', true),
  ('riverbend', '9209442a-211e-452e-9e2e-66d8a57c84f0', true),
  ('riverbend', '69924c4a-7b9f-4815-b173-6731170c65ec', true);

INSERT INTO students (id, environment_id, student_number, name, grade, birth_date, consultation_status) VALUES
  ('1c95dcb7-5ccc-4bf4-9b76-82eeb2c94ebf', 'riverbend', '0102', 'José Pérez', NULL, '2022-05-03', 'enrolled');

INSERT INTO absences (id, environment_id, student_id, author_id, date, note) VALUES
  ('d8512450-a455-426d-ba6a-6638f28e4a03', 'riverbend', '1c95dcb7-5ccc-4bf4-9b76-82eeb2c94ebf', '69924c4a-7b9f-4815-b173-6731170c65ec', '2027-01-06', 'Fever');

DELETE FROM app_config;
INSERT INTO app_config (single_row, min_version, ios_url, android_url) VALUES
  (true, '1.0.0', 'https://example.org/ios', 'https://example.org/android');

INSERT INTO periods (id, environment_id, year, name, starts_on, ends_on, extended_to, reopened) VALUES
  ('4e7313b8-97e8-4b8f-b8e6-31f7eff31f24', 'riverbend', '2026-27', 'Fall', '2026-09-08', '2026-10-02', NULL, true),
  ('76026326-2b91-4862-8fe3-583647f7c55b', 'riverbend', '2026-27', 'Winter', '2026-11-30', '2026-12-18', '2027-01-29', false);

INSERT INTO assessments (id, environment_id, student_id, period_id, date, validation, brain_score, neuro_age, persona, regulated, skills, ef, areas) VALUES
  ('0588fe51-0284-4d1f-afd4-2fc98b78a555', 'riverbend', '1c95dcb7-5ccc-4bf4-9b76-82eeb2c94ebf', '4e7313b8-97e8-4b8f-b8e6-31f7eff31f24', '2026-09-14', 'validated', 40, 43, 'Explorer', false, '{"Memory": 22}', '{"Working memory": 28}', '{"Verbal": 45}'),
  ('89638f62-42cc-4213-8c54-1ea544b90dec', 'riverbend', '1c95dcb7-5ccc-4bf4-9b76-82eeb2c94ebf', '76026326-2b91-4862-8fe3-583647f7c55b', '2026-12-02', 'validated', 44, 47, 'Explorer', true, '{"Memory": 27}', '{"Working memory": 39}', '{"Verbal": 53}');

INSERT INTO classrooms (id, environment_id, year, name, grade, program_model, teacher_id, foi_level, strategies) VALUES
  ('f01317b4-858d-468d-b848-514fe8e63760', 'riverbend', '2026-27', 'Maple', 'Pre-K', 'NM', '69924c4a-7b9f-4815-b173-6731170c65ec', 'None', '["Greet each child at the door"]');

INSERT INTO observations (id, environment_id, classroom_id, author_id, request, at, version) VALUES
  ('514b7125-e7cc-421d-ac5f-522bad918ce4', 'riverbend', 'f01317b4-858d-468d-b848-514fe8e63760', 'fc3bdbea-3ddd-4421-b298-05b77f1b56c3', 'Watch clean-up', '2027-01-07 22:09:08.81429+00', 1);

INSERT INTO notes (id, environment_id, author_id, title, body, search_text, visibility, shared_with, classroom_id, student_id, observation_id, updated_at, version) VALUES
  ('71f77961-87d8-4a3a-8e33-5f08e135e524', 'riverbend', 'fc3bdbea-3ddd-4421-b298-05b77f1b56c3', 'Family call', 'Spoke with the family about bedtime', 'family call spoke with the family about bedtime', 'shared', '{9209442a-211e-452e-9e2e-66d8a57c84f0}', 'f01317b4-858d-468d-b848-514fe8e63760', '1c95dcb7-5ccc-4bf4-9b76-82eeb2c94ebf', '514b7125-e7cc-421d-ac5f-522bad918ce4', '2027-01-07 22:09:08.856428+00', 2);

INSERT INTO attachments (id, environment_id, author_id, note_id, observation_id, "position", image, thumbnail, at) VALUES
  ('89a17cf2-1e65-4fc7-bd0c-a37ea3d5fb5a', 'riverbend', 'fc3bdbea-3ddd-4421-b298-05b77f1b56c3', '71f77961-87d8-4a3a-8e33-5f08e135e524', NULL, 1, '\xffd8ffdb0043000604040504040605050506060607090e0909080809120d0d0a0e1512161615121414171a211c17181f1914141d271d1f2223252525161c292c28242b21242524ffdb00430106060609080911090911241814182424242424242424242424242424242424242424242424242424242424242424242424242424242424242424242424242424ffc00011080004000803012200021101031101ffc4001500010100000000000000000000000000000006ffc40014100100000000000000000000000000000000ffc4001501010100000000000000000000000000000507ffc40014110100000000000000000000000000000000ffda000c03010002110311003f008c00ea54ffd9', '\xffd8ffdb0043000604040504040605050506060607090e0909080809120d0d0a0e1512161615121414171a211c17181f1914141d271d1f2223252525161c292c28242b21242524ffdb00430106060609080911090911241814182424242424242424242424242424242424242424242424242424242424242424242424242424242424242424242424242424ffc00011080004000803012200021101031101ffc4001500010100000000000000000000000000000006ffc40014100100000000000000000000000000000000ffc4001501010100000000000000000000000000000507ffc40014110100000000000000000000000000000000ffda000c03010002110311003f008c00ea54ffd9', '2027-01-07 22:09:08.845493+00');

INSERT INTO bom_reports (id, environment_id, student_id, date, title, summary, entries) VALUES
  ('ad8b286e-108f-4764-83b9-c19baf3f142b', 'riverbend', '1c95dcb7-5ccc-4bf4-9b76-82eeb2c94ebf', '2026-10-12', 'October report', 'Settling in', '[{"label": "On task", "value": "6 minutes"}]');

INSERT INTO changes (id, environment_id, record_path, author_id, action, fields, student_id, note_id, at) VALUES
  ('95f78455-cd4a-4471-a10d-e0b2c9741786', 'riverbend', '/periods/4e7313b8-97e8-4b8f-b8e6-31f7eff31f24', 'fc3bdbea-3ddd-4421-b298-05b77f1b56c3', 'edited', '{state}', NULL, NULL, '2027-01-07 22:09:08.769603+00'),
  ('ce33400b-19b4-4f7b-b56a-b1ee3fa3233a', 'riverbend', '/periods/76026326-2b91-4862-8fe3-583647f7c55b', 'fc3bdbea-3ddd-4421-b298-05b77f1b56c3', 'edited', '{end,state}', NULL, NULL, '2027-01-07 22:09:08.776079+00'),
  ('98fdd5c8-361d-4e1f-aba3-d83aae96d4b2', 'riverbend', '/walkthroughs/fd6cf884-3afc-4d8e-9fb5-6ea10fd45526', 'fc3bdbea-3ddd-4421-b298-05b77f1b56c3', 'created', '{}', NULL, NULL, '2027-01-07 22:09:08.802713+00'),
  ('1eba50f9-1e0b-45d1-be52-9fcbd6667495', 'riverbend', '/observations/514b7125-e7cc-421d-ac5f-522bad918ce4', 'fc3bdbea-3ddd-4421-b298-05b77f1b56c3', 'created', '{}', NULL, NULL, '2027-01-07 22:09:08.816904+00'),
  ('92be4c5d-7188-4ca9-a218-4e9609d32c6d', 'riverbend', '/notes/71f77961-87d8-4a3a-8e33-5f08e135e524', 'fc3bdbea-3ddd-4421-b298-05b77f1b56c3', 'created', '{}', NULL, '71f77961-87d8-4a3a-8e33-5f08e135e524', '2027-01-07 22:09:08.853198+00'),
  ('7ba8069a-842b-4175-86fc-f0b7d67168e7', 'riverbend', '/notes/71f77961-87d8-4a3a-8e33-5f08e135e524', 'fc3bdbea-3ddd-4421-b298-05b77f1b56c3', 'edited', '{visibility,sharedWith}', NULL, '71f77961-87d8-4a3a-8e33-5f08e135e524', '2027-01-07 22:09:08.860378+00'),
  ('32c936b6-aa1f-46b7-b6bd-b30b3008b522', 'riverbend', '/students/1c95dcb7-5ccc-4bf4-9b76-82eeb2c94ebf', '69924c4a-7b9f-4815-b173-6731170c65ec', 'edited', '{consultationStatus}', '1c95dcb7-5ccc-4bf4-9b76-82eeb2c94ebf', NULL, '2027-01-07 22:09:08.870678+00'),
  ('2e3d9816-edff-4324-8bec-153d85db71a2', 'riverbend', '/requests/bd4dcdd0-baf2-40f1-a9d7-9870a447603b', 'fc3bdbea-3ddd-4421-b298-05b77f1b56c3', 'edited', '{state}', '1c95dcb7-5ccc-4bf4-9b76-82eeb2c94ebf', NULL, '2027-01-07 22:09:08.880988+00'),
  ('2d1b3689-c9d8-4a9d-9ce4-de30bcfe882f', 'riverbend', '/students/1c95dcb7-5ccc-4bf4-9b76-82eeb2c94ebf', 'fc3bdbea-3ddd-4421-b298-05b77f1b56c3', 'edited', '{consultationStatus}', '1c95dcb7-5ccc-4bf4-9b76-82eeb2c94ebf', NULL, '2027-01-07 22:09:08.882742+00'),
  ('f8b2b509-6527-4ff9-95af-572116534998', 'riverbend', '/recommendations/131a8914-06c5-412f-8a69-afeafda0ada1', '9209442a-211e-452e-9e2e-66d8a57c84f0', 'created', '{}', '1c95dcb7-5ccc-4bf4-9b76-82eeb2c94ebf', NULL, '2027-01-07 22:09:08.896085+00'),
  ('23b57287-fd4c-4d52-b1e5-15e494ea5019', 'riverbend', '/recommendations/131a8914-06c5-412f-8a69-afeafda0ada1', '9209442a-211e-452e-9e2e-66d8a57c84f0', 'edited', '{state}', '1c95dcb7-5ccc-4bf4-9b76-82eeb2c94ebf', NULL, '2027-01-07 22:09:08.899718+00'),
  ('90ec989e-2a25-4dec-a9ba-694e3358cc0b', 'riverbend', '/recommendations/5b7a5f48-b7e4-4e0f-b634-90b8a077ce5a', '9209442a-211e-452e-9e2e-66d8a57c84f0', 'created', '{}', '1c95dcb7-5ccc-4bf4-9b76-82eeb2c94ebf', NULL, '2027-01-07 22:09:08.903635+00');

INSERT INTO focuses (id, environment_id, classroom_id, author_id, strategy, baseline, review_on, started_at, ended_at) VALUES
  ('ab0ffddf-31af-4e53-9058-14fd88cbf502', 'riverbend', 'f01317b4-858d-468d-b848-514fe8e63760', 'fc3bdbea-3ddd-4421-b298-05b77f1b56c3', '{"id": "8719c499-08fb-459f-bb6e-d31c11071a12", "why": "Memory averages 27, and 1 of 1 is below 40.", "kind": "wholeClass", "steps": ["Show three things", "Hide one"], "title": "Tray game", "topic": "Memory", "source": "Your school", "lookFor": "Children name what is gone", "minutes": 5, "frequency": "daily"}', '{"value": 27, "period": "Winter", "sourceId": "76026326-2b91-4862-8fe3-583647f7c55b"}', '2027-02-04', '2027-01-07 22:09:08.792112+00', NULL);

INSERT INTO walkthroughs (id, environment_id, classroom_id, author_id, stage, ratings, part_b, focus_id, focus_seen, observed_at, submitted_at, version) VALUES
  ('fd6cf884-3afc-4d8e-9fb5-6ea10fd45526', 'riverbend', 'f01317b4-858d-468d-b848-514fe8e63760', 'fc3bdbea-3ddd-4421-b298-05b77f1b56c3', 2, '{3,2,2,3,2}', '[{"text": "Is the schedule posted?", "answer": "Yes", "choices": ["Yes", "No"], "required": true, "questionId": "0e52bf16-ecc3-4d78-8c4d-ef756586b397"}]', 'ab0ffddf-31af-4e53-9058-14fd88cbf502', 'partly', '2027-01-07 22:09:08.800371+00', '2027-01-07 22:09:08.800371+00', 1);

INSERT INTO comments (id, environment_id, walkthrough_id, observation_id, author_id, text, at) VALUES
  ('2da5f314-eb17-4032-9638-8f567a6a745d', 'riverbend', 'fd6cf884-3afc-4d8e-9fb5-6ea10fd45526', NULL, '9209442a-211e-452e-9e2e-66d8a57c84f0', 'A calm start', '2027-01-07 22:09:08.807831+00');

INSERT INTO consultations (id, environment_id, student_id, coach_id, enrolled_at, closed_at) VALUES
  ('1e318fd3-64df-4e66-bbe0-555e70543c3e', 'riverbend', '1c95dcb7-5ccc-4bf4-9b76-82eeb2c94ebf', '9209442a-211e-452e-9e2e-66d8a57c84f0', '2027-01-07 22:09:08.874834+00', NULL);

INSERT INTO enrollments (environment_id, student_id, classroom_id, starts_on, ends_on, restated_on, replaced_rooms) VALUES
  ('riverbend', '1c95dcb7-5ccc-4bf4-9b76-82eeb2c94ebf', 'f01317b4-858d-468d-b848-514fe8e63760', '2026-07-01', NULL, '[]', '[]');

INSERT INTO incidents (id, environment_id, student_id, author_id, at, type, antecedent, behavior, consequence, withdrawn, version) VALUES
  ('42ce1df3-29eb-4bf9-b453-7e0418072961', 'riverbend', '1c95dcb7-5ccc-4bf4-9b76-82eeb2c94ebf', 'fc3bdbea-3ddd-4421-b298-05b77f1b56c3', '2027-01-05 16:15:00+00', 'Hitting', 'Clean-up', 'Hit a peer', 'Calm corner', false, 1);

INSERT INTO journey_stages (environment_id, classroom_id, since, stage) VALUES
  ('riverbend', 'f01317b4-858d-468d-b848-514fe8e63760', '2026-10-05', 2);

INSERT INTO library_entries (id, environment_id, shelf, "position", entry) VALUES
  ('8719c499-08fb-459f-bb6e-d31c11071a12', 'riverbend', 'strategies', 1, '{"kind": "wholeClass", "steps": ["Show three things", "Hide one"], "title": "Tray game", "topic": "Memory", "lookFor": "Children name what is gone", "minutes": 5, "frequency": "daily"}'),
  ('d6d659c8-8ba7-49db-a455-ce7ddf052efc', 'riverbend', 'activities', 1, '{"band": "red", "steps": ["Give two steps"], "title": "Two-step errands", "topic": "Working memory", "minutes": 5}'),
  ('0e52bf16-ecc3-4d78-8c4d-ef756586b397', 'riverbend', 'questions', 1, '{"text": "Is the schedule posted?", "stage": 2, "choices": ["Yes", "No"], "required": true}');

INSERT INTO notifications (id, environment_id, user_id, kind, target_path, body, read, student_id, note_id, at) VALUES
  ('7d2ab3b6-bfe2-4901-9c63-9e10c7f93467', 'riverbend', 'fc3bdbea-3ddd-4421-b298-05b77f1b56c3', 'validation', '/periods', 'Results imported for Fall and Winter: 2 validated, 0 pending, 0 invalid.', false, NULL, NULL, '2027-01-07 22:09:08.693992+00'),
  ('7207444f-ea3d-4970-a1b3-08705b18041d', 'riverbend', 'fc3bdbea-3ddd-4421-b298-05b77f1b56c3', 'comment', '/walkthroughs/fd6cf884-3afc-4d8e-9fb5-6ea10fd45526', 'Priya Raman commented on the walkthrough of Maple.', false, NULL, NULL, '2027-01-07 22:09:08.810872+00'),
  ('0b7923e9-45a6-4274-b2da-9f83ec385fb0', 'riverbend', '9209442a-211e-452e-9e2e-66d8a57c84f0', 'note', '/notes/71f77961-87d8-4a3a-8e33-5f08e135e524', 'Dana Whitfield shared the note “Family call” with you.', false, NULL, '71f77961-87d8-4a3a-8e33-5f08e135e524', '2027-01-07 22:09:08.859542+00'),
  ('d2348513-960e-4c84-87ea-0b33309d7e6f', 'riverbend', 'fc3bdbea-3ddd-4421-b298-05b77f1b56c3', 'request', '/requests/bd4dcdd0-baf2-40f1-a9d7-9870a447603b', 'Rosa Alvarez requested a consultation for José Pérez.', false, '1c95dcb7-5ccc-4bf4-9b76-82eeb2c94ebf', NULL, '2027-01-07 22:09:08.871426+00'),
  ('87bce095-3012-4568-952c-cdb3c19386f2', 'riverbend', '9209442a-211e-452e-9e2e-66d8a57c84f0', 'approval', '/requests/bd4dcdd0-baf2-40f1-a9d7-9870a447603b', 'Dana Whitfield approved the consultation request for José Pérez.', false, '1c95dcb7-5ccc-4bf4-9b76-82eeb2c94ebf', NULL, '2027-01-07 22:09:08.881507+00'),
  ('51190807-2dcf-475f-8a8a-8348df11a20a', 'riverbend', '69924c4a-7b9f-4815-b173-6731170c65ec', 'approval', '/requests/bd4dcdd0-baf2-40f1-a9d7-9870a447603b', 'Dana Whitfield approved the consultation request for José Pérez.', false, '1c95dcb7-5ccc-4bf4-9b76-82eeb2c94ebf', NULL, '2027-01-07 22:09:08.881542+00'),
  ('2710ee39-fe24-445c-9728-4d6be5d2f1fb', 'riverbend', 'fc3bdbea-3ddd-4421-b298-05b77f1b56c3', 'visit', '/students/1c95dcb7-5ccc-4bf4-9b76-82eeb2c94ebf', 'Priya Raman scheduled a visit with José Pérez for Jan 20 at 9:00 AM.', false, '1c95dcb7-5ccc-4bf4-9b76-82eeb2c94ebf', NULL, '2027-01-07 22:09:08.890664+00'),
  ('396452c3-12c8-42ff-9c06-8bc189320b68', 'riverbend', 'fc3bdbea-3ddd-4421-b298-05b77f1b56c3', 'recommendation', '/recommendations/131a8914-06c5-412f-8a69-afeafda0ada1', 'Priya Raman shared a recommendation for José Pérez.', false, '1c95dcb7-5ccc-4bf4-9b76-82eeb2c94ebf', NULL, '2027-01-07 22:09:08.900458+00'),
  ('163ed487-c541-476f-bccf-caf85da49d05', 'riverbend', 'fc3bdbea-3ddd-4421-b298-05b77f1b56c3', 'absence', '/students/1c95dcb7-5ccc-4bf4-9b76-82eeb2c94ebf', 'Rosa Alvarez marked José Pérez absent on Jan 6.', false, '1c95dcb7-5ccc-4bf4-9b76-82eeb2c94ebf', NULL, '2027-01-07 22:09:08.908193+00'),
  ('3ce2c4a2-4bba-4413-ba99-8e7b06e73be7', 'riverbend', '9209442a-211e-452e-9e2e-66d8a57c84f0', 'absence', '/students/1c95dcb7-5ccc-4bf4-9b76-82eeb2c94ebf', 'Rosa Alvarez marked José Pérez absent on Jan 6.', false, '1c95dcb7-5ccc-4bf4-9b76-82eeb2c94ebf', NULL, '2027-01-07 22:09:08.908223+00');

INSERT INTO observation_responses (id, environment_id, observation_id, author_id, text, at) VALUES
  ('f72acec3-1b04-4a3f-a6d7-5f9db3eacb82', 'riverbend', '514b7125-e7cc-421d-ac5f-522bad918ce4', 'fc3bdbea-3ddd-4421-b298-05b77f1b56c3', 'Took six minutes', '2027-01-07 22:09:08.821782+00');

INSERT INTO recommendations (id, environment_id, student_id, author_id, primary_functions, secondary_fields, preferred_reinforcer, strengths, areas_of_focus, interventions_attempted, created_at, shared_at, version) VALUES
  ('131a8914-06c5-412f-8a69-afeafda0ada1', 'riverbend', '1c95dcb7-5ccc-4bf4-9b76-82eeb2c94ebf', '9209442a-211e-452e-9e2e-66d8a57c84f0', '{Escape}', '[["Hardest time", "Clean-up"]]', 'Trains', 'Builds well', 'Waiting', 'Timer', '2027-01-07 22:09:08.894609+00', '2027-01-07 22:09:08.898603+00', 2),
  ('5b7a5f48-b7e4-4e0f-b634-90b8a077ce5a', 'riverbend', '1c95dcb7-5ccc-4bf4-9b76-82eeb2c94ebf', '9209442a-211e-452e-9e2e-66d8a57c84f0', '{}', '[]', '', 'Takes turns', '', '', '2027-01-07 22:09:08.902939+00', NULL, 1);

INSERT INTO requests (id, environment_id, student_id, author_id, reason, state, decline_reason, decided_by, decided_at, reminder_at, at) VALUES
  ('bd4dcdd0-baf2-40f1-a9d7-9870a447603b', 'riverbend', '1c95dcb7-5ccc-4bf4-9b76-82eeb2c94ebf', '69924c4a-7b9f-4815-b173-6731170c65ec', 'Hard mornings', 'approved', NULL, 'fc3bdbea-3ddd-4421-b298-05b77f1b56c3', '2027-01-07 22:09:08.874834+00', NULL, '2027-01-07 22:09:08.86846+00');

INSERT INTO sessions (token_hash, user_id, last_used_at, push_token, push_platform) VALUES
  ('\x715c8f6c3e6f2730851fbfe34f450d2870847bf83c3445c808bf1ab6eac31ec8', 'fc3bdbea-3ddd-4421-b298-05b77f1b56c3', '2027-01-07 22:09:08.724154+00', 'saved-phone', 'ios');

INSERT INTO sign_in_codes (id, email, code_hash, wrong_tries, used, created_at) VALUES
  ('5efecb10-f9ba-42e8-aea6-b64addfa1f2d', 'coach@example.org', '\xa91f0f4411147352d20eb7f7271ac5f945fc3f31e9a19ed72f647ab703f4f1d1', 0, false, '2027-01-07 22:09:08.915487+00');

INSERT INTO visits (id, environment_id, student_id, author_id, scheduled_at, status, version) VALUES
  ('fcea24c6-9217-4ca6-9a64-78ac3fc5a518', 'riverbend', '1c95dcb7-5ccc-4bf4-9b76-82eeb2c94ebf', '9209442a-211e-452e-9e2e-66d8a57c84f0', '2027-01-20 15:00:00+00', 'scheduled', 1);
