CREATE TABLE requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  environment_id text NOT NULL,
  student_id uuid NOT NULL,
  author_id uuid NOT NULL,
  reason text NOT NULL,
  state text NOT NULL DEFAULT 'pending' CHECK (state IN ('pending', 'approved', 'declined')),
  decline_reason text,
  decided_by uuid,
  decided_at timestamptz,
  reminder_at timestamptz,
  at timestamptz NOT NULL DEFAULT now(),
  FOREIGN KEY (student_id, environment_id) REFERENCES students (id, environment_id) ON DELETE CASCADE,
  FOREIGN KEY (environment_id, author_id) REFERENCES memberships,
  FOREIGN KEY (environment_id, decided_by) REFERENCES memberships
);
CREATE UNIQUE INDEX one_pending_request ON requests (student_id) WHERE state = 'pending';
CREATE INDEX ON requests (environment_id, state, at, id);
CREATE INDEX ON requests (student_id, at);

CREATE TABLE consultations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  environment_id text NOT NULL,
  student_id uuid NOT NULL,
  -- Empty after an approval, until a coach schedules the first visit.
  coach_id uuid,
  enrolled_at timestamptz NOT NULL DEFAULT now(),
  closed_at timestamptz,
  FOREIGN KEY (student_id, environment_id) REFERENCES students (id, environment_id) ON DELETE CASCADE,
  FOREIGN KEY (environment_id, coach_id) REFERENCES memberships
);
CREATE UNIQUE INDEX one_open_consultation ON consultations (student_id) WHERE closed_at IS NULL;
CREATE INDEX ON consultations (environment_id, enrolled_at, id);
CREATE INDEX ON consultations (student_id, enrolled_at);

CREATE TABLE visits (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  environment_id text NOT NULL,
  student_id uuid NOT NULL,
  author_id uuid NOT NULL,
  scheduled_at timestamptz NOT NULL,
  status text NOT NULL DEFAULT 'scheduled' CHECK (status IN ('scheduled', 'done', 'cancelled')),
  version integer NOT NULL DEFAULT 1,
  FOREIGN KEY (student_id, environment_id) REFERENCES students (id, environment_id) ON DELETE CASCADE,
  FOREIGN KEY (environment_id, author_id) REFERENCES memberships
);
CREATE INDEX ON visits (student_id, scheduled_at, id);
CREATE INDEX ON visits (environment_id, scheduled_at, id);

CREATE TABLE incidents (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  environment_id text NOT NULL,
  student_id uuid NOT NULL,
  author_id uuid NOT NULL,
  at timestamptz NOT NULL DEFAULT now(),
  type text NOT NULL,
  antecedent text NOT NULL,
  behavior text NOT NULL,
  consequence text NOT NULL,
  withdrawn boolean NOT NULL DEFAULT false,
  version integer NOT NULL DEFAULT 1,
  FOREIGN KEY (student_id, environment_id) REFERENCES students (id, environment_id) ON DELETE CASCADE,
  FOREIGN KEY (environment_id, author_id) REFERENCES memberships
);
CREATE INDEX ON incidents (student_id, at, id);
CREATE INDEX ON incidents (environment_id, at, id);

CREATE TABLE recommendations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  environment_id text NOT NULL,
  student_id uuid NOT NULL,
  author_id uuid NOT NULL,
  primary_functions text[] NOT NULL DEFAULT '{}',
  -- [label, text] pairs: a jsonb object would lose the coach's order.
  secondary_fields jsonb NOT NULL DEFAULT '[]',
  preferred_reinforcer text NOT NULL DEFAULT '',
  strengths text NOT NULL DEFAULT '',
  areas_of_focus text NOT NULL DEFAULT '',
  interventions_attempted text NOT NULL DEFAULT '',
  created_at timestamptz NOT NULL DEFAULT now(),
  -- NULL while it is a draft.
  shared_at timestamptz,
  version integer NOT NULL DEFAULT 1,
  FOREIGN KEY (student_id, environment_id) REFERENCES students (id, environment_id) ON DELETE CASCADE,
  FOREIGN KEY (environment_id, author_id) REFERENCES memberships
);
CREATE INDEX ON recommendations (student_id, shared_at);
CREATE INDEX ON recommendations (environment_id);

CREATE TABLE absences (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  environment_id text NOT NULL,
  student_id uuid NOT NULL,
  author_id uuid NOT NULL,
  date date NOT NULL,
  note text NOT NULL DEFAULT '',
  UNIQUE (student_id, date),
  FOREIGN KEY (student_id, environment_id) REFERENCES students (id, environment_id) ON DELETE CASCADE,
  FOREIGN KEY (environment_id, author_id) REFERENCES memberships
);
CREATE INDEX ON absences (environment_id, date, id);
