-- student_id and note_id say what an entry is about, so that it is erased with its subject.

CREATE TABLE changes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  environment_id text NOT NULL,
  record_path text NOT NULL,
  author_id uuid NOT NULL,
  action text NOT NULL CHECK (action IN ('created', 'edited')),
  fields text[] NOT NULL,
  student_id uuid,
  note_id uuid,
  at timestamptz NOT NULL DEFAULT clock_timestamp(),
  FOREIGN KEY (student_id, environment_id) REFERENCES students (id, environment_id) ON DELETE CASCADE,
  FOREIGN KEY (note_id, environment_id) REFERENCES notes (id, environment_id) ON DELETE CASCADE,
  FOREIGN KEY (environment_id, author_id) REFERENCES memberships
);
CREATE INDEX ON changes (record_path, at, id);
CREATE INDEX ON changes (student_id) WHERE student_id IS NOT NULL;
CREATE INDEX ON changes (note_id) WHERE note_id IS NOT NULL;

CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  environment_id text NOT NULL,
  user_id uuid NOT NULL,
  kind text NOT NULL,
  target_path text NOT NULL,
  body text NOT NULL,
  read boolean NOT NULL DEFAULT false,
  student_id uuid,
  note_id uuid,
  at timestamptz NOT NULL DEFAULT clock_timestamp(),
  FOREIGN KEY (student_id, environment_id) REFERENCES students (id, environment_id) ON DELETE CASCADE,
  FOREIGN KEY (note_id, environment_id) REFERENCES notes (id, environment_id) ON DELETE CASCADE,
  FOREIGN KEY (environment_id, user_id) REFERENCES memberships
);
CREATE INDEX ON notifications (user_id, environment_id, at, id);
CREATE INDEX ON notifications (user_id, environment_id) WHERE NOT read;
CREATE INDEX ON notifications (student_id) WHERE student_id IS NOT NULL;
CREATE INDEX ON notifications (note_id) WHERE note_id IS NOT NULL;
