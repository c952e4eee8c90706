CREATE TABLE focuses (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  environment_id text NOT NULL,
  classroom_id uuid NOT NULL,
  author_id uuid NOT NULL,
  -- The strategy's wording and the figure it started from, as they stood that day.
  strategy jsonb NOT NULL,
  baseline jsonb,
  review_on date NOT NULL,
  started_at timestamptz NOT NULL DEFAULT now(),
  ended_at timestamptz,
  UNIQUE (id, classroom_id),
  FOREIGN KEY (classroom_id, environment_id) REFERENCES classrooms (id, environment_id),
  FOREIGN KEY (environment_id, author_id) REFERENCES memberships
);
CREATE UNIQUE INDEX one_focus_per_room ON focuses (classroom_id) WHERE ended_at IS NULL;
CREATE INDEX ON focuses (classroom_id, started_at);

CREATE TABLE walkthroughs (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  environment_id text NOT NULL,
  classroom_id uuid NOT NULL,
  author_id uuid NOT NULL,
  stage integer NOT NULL,
  -- One rating per FOI domain, in the fixed order.
  ratings integer[] NOT NULL CHECK (cardinality(ratings) = 5 AND ratings <@ ARRAY[0, 1, 2, 3]),
  -- The questions as they were asked, each with its answer.
  part_b jsonb NOT NULL DEFAULT '[]',
  focus_id uuid,
  focus_seen text CHECK (focus_seen IN ('seen', 'partly', 'notYet')),
  observed_at timestamptz NOT NULL DEFAULT now(),
  submitted_at timestamptz NOT NULL DEFAULT now(),
  version integer NOT NULL DEFAULT 1,
  UNIQUE (id, environment_id),
  FOREIGN KEY (classroom_id, environment_id) REFERENCES classrooms (id, environment_id),
  FOREIGN KEY (focus_id, classroom_id) REFERENCES focuses (id, classroom_id),
  FOREIGN KEY (environment_id, author_id) REFERENCES memberships
);
CREATE INDEX ON walkthroughs (classroom_id, observed_at, id);
CREATE INDEX ON walkthroughs (environment_id, observed_at, id);

CREATE TABLE observations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  environment_id text NOT NULL,
  classroom_id uuid NOT NULL,
  author_id uuid NOT NULL,
  request text NOT NULL,
  at timestamptz NOT NULL DEFAULT now(),
  version integer NOT NULL DEFAULT 1,
  UNIQUE (id, environment_id),
  FOREIGN KEY (classroom_id, environment_id) REFERENCES classrooms (id, environment_id),
  FOREIGN KEY (environment_id, author_id) REFERENCES memberships
);
CREATE INDEX ON observations (classroom_id, at, id);
CREATE INDEX ON observations (environment_id, at, id);

CREATE TABLE observation_responses (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  environment_id text NOT NULL,
  observation_id uuid NOT NULL,
  author_id uuid NOT NULL,
  text text NOT NULL,
  at timestamptz NOT NULL DEFAULT now(),
  FOREIGN KEY (observation_id, environment_id) REFERENCES observations (id, environment_id),
  FOREIGN KEY (environment_id, author_id) REFERENCES memberships
);
CREATE INDEX ON observation_responses (observation_id, at);

CREATE TABLE comments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  environment_id text NOT NULL,
  walkthrough_id uuid,
  observation_id uuid,
  parent_id uuid GENERATED ALWAYS AS (coalesce(walkthrough_id, observation_id)) STORED,
  author_id uuid NOT NULL,
  text text NOT NULL,
  at timestamptz NOT NULL DEFAULT now(),
  CHECK (num_nonnulls(walkthrough_id, observation_id) = 1),
  FOREIGN KEY (walkthrough_id, environment_id) REFERENCES walkthroughs (id, environment_id),
  FOREIGN KEY (observation_id, environment_id) REFERENCES observations (id, environment_id),
  FOREIGN KEY (environment_id, author_id) REFERENCES memberships
);
CREATE INDEX ON comments (parent_id, at, id);
CREATE INDEX ON comments (environment_id, at, id);

CREATE TABLE notes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  environment_id text NOT NULL,
  author_id uuid NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  -- Title and body without case or accents, for search.
  search_text text NOT NULL,
  visibility text NOT NULL CHECK (visibility IN ('private', 'shared', 'public')),
  shared_with uuid[] NOT NULL DEFAULT '{}' CHECK (visibility <> 'private' OR shared_with = '{}'),
  classroom_id uuid,
  student_id uuid,
  observation_id uuid,
  updated_at timestamptz NOT NULL DEFAULT now(),
  version integer NOT NULL DEFAULT 1,
  UNIQUE (id, environment_id),
  FOREIGN KEY (classroom_id, environment_id) REFERENCES classrooms (id, environment_id),
  FOREIGN KEY (student_id, environment_id) REFERENCES students (id, environment_id) ON DELETE CASCADE,
  FOREIGN KEY (observation_id, environment_id) REFERENCES observations (id, environment_id),
  FOREIGN KEY (environment_id, author_id) REFERENCES memberships
);
CREATE INDEX ON notes (environment_id, updated_at, id);
CREATE INDEX ON notes (classroom_id, updated_at, id) WHERE classroom_id IS NOT NULL;
CREATE INDEX ON notes (student_id) WHERE student_id IS NOT NULL;
CREATE INDEX ON notes (observation_id) WHERE observation_id IS NOT NULL;

-- A photo belongs to nothing between its upload and the save of its record.
CREATE TABLE attachments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  environment_id text NOT NULL,
  author_id uuid NOT NULL,
  note_id uuid,
  observation_id uuid,
  position integer,
  image bytea NOT NULL,
  thumbnail bytea NOT NULL,
  at timestamptz NOT NULL DEFAULT now(),
  CHECK (num_nonnulls(note_id, observation_id) <= 1),
  FOREIGN KEY (note_id, environment_id) REFERENCES notes (id, environment_id) ON DELETE CASCADE,
  FOREIGN KEY (observation_id, environment_id) REFERENCES observations (id, environment_id),
  FOREIGN KEY (environment_id, author_id) REFERENCES memberships
);
CREATE INDEX ON attachments (note_id) WHERE note_id IS NOT NULL;
CREATE INDEX ON attachments (observation_id) WHERE observation_id IS NOT NULL;
CREATE INDEX ON attachments (environment_id, at) WHERE note_id IS NULL AND observation_id IS NULL;
