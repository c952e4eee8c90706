CREATE TABLE classrooms (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  environment_id text NOT NULL REFERENCES environments,
  year text NOT NULL,
  name text NOT NULL,
  grade text NOT NULL,
  program_model text NOT NULL CHECK (program_model IN ('NM', 'RSG', 'Startup', 'ECSE')),
  teacher_id uuid,
  -- Used until the room's first walkthrough. 'None' is the older name of 'Low'.
  foi_level text CHECK (foi_level IN ('High', 'Moderate', 'Low', 'None')),
  strategies jsonb NOT NULL DEFAULT '[]',
  UNIQUE (id, environment_id),
  UNIQUE (environment_id, year, name),
  FOREIGN KEY (environment_id, teacher_id) REFERENCES memberships
);

-- A room with no row here is at stage 1.
CREATE TABLE journey_stages (
  environment_id text NOT NULL,
  classroom_id uuid NOT NULL,
  since date NOT NULL,
  stage integer NOT NULL CHECK (stage BETWEEN 1 AND 5),
  PRIMARY KEY (classroom_id, since),
  FOREIGN KEY (classroom_id, environment_id) REFERENCES classrooms (id, environment_id)
);

CREATE TABLE students (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  environment_id text NOT NULL REFERENCES environments,
  -- The school's own id for the child: student_id in its files.
  student_number text NOT NULL,
  name text NOT NULL,
  -- NULL means the room's grade.
  grade text,
  birth_date date,
  consultation_status text NOT NULL DEFAULT 'none'
    CHECK (consultation_status IN ('none', 'requested', 'enrolled', 'declined', 'closed')),
  UNIQUE (id, environment_id),
  UNIQUE (environment_id, student_number)
);
CREATE INDEX ON students (environment_id, name, id);

CREATE TABLE enrollments (
  environment_id text NOT NULL,
  student_id uuid NOT NULL,
  classroom_id uuid NOT NULL,
  starts_on date NOT NULL,
  -- The first day out of the room.
  ends_on date CHECK (ends_on >= starts_on),
  during daterange GENERATED ALWAYS AS (daterange(starts_on, ends_on)) STORED,
  PRIMARY KEY (student_id, starts_on),
  FOREIGN KEY (student_id, environment_id) REFERENCES students (id, environment_id) ON DELETE CASCADE,
  FOREIGN KEY (classroom_id, environment_id) REFERENCES classrooms (id, environment_id)
);
CREATE INDEX ON enrollments (classroom_id);

CREATE TABLE periods (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  environment_id text NOT NULL REFERENCES environments,
  year text NOT NULL,
  name text NOT NULL,
  starts_on date NOT NULL,
  -- The last day of the period.
  ends_on date NOT NULL CHECK (ends_on >= starts_on),
  -- A principal's extension is kept apart, so importing the periods file again cannot undo it.
  extended_to date,
  reopened boolean NOT NULL DEFAULT false,
  UNIQUE (id, environment_id),
  UNIQUE (environment_id, year, name)
);

CREATE TABLE assessments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  environment_id text NOT NULL,
  student_id uuid NOT NULL,
  period_id uuid NOT NULL,
  date date NOT NULL,
  validation text NOT NULL CHECK (validation IN ('validated', 'pending', 'invalid')),
  brain_score double precision CHECK (brain_score BETWEEN 0 AND 100),
  neuro_age double precision,
  persona text,
  regulated boolean,
  -- Each maps the school's name for a score to its value.
  skills jsonb NOT NULL DEFAULT '{}',
  ef jsonb NOT NULL DEFAULT '{}',
  areas jsonb NOT NULL DEFAULT '{}',
  UNIQUE (student_id, period_id, date),
  FOREIGN KEY (student_id, environment_id) REFERENCES students (id, environment_id) ON DELETE CASCADE,
  FOREIGN KEY (period_id, environment_id) REFERENCES periods (id, environment_id)
);
CREATE INDEX ON assessments (environment_id, date, id);

CREATE TABLE bom_reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  environment_id text NOT NULL,
  student_id uuid NOT NULL,
  date date NOT NULL,
  title text NOT NULL,
  summary text,
  -- [{ label, value }], in the order of the school's columns.
  entries jsonb NOT NULL DEFAULT '[]',
  UNIQUE (student_id, date, title),
  FOREIGN KEY (student_id, environment_id) REFERENCES students (id, environment_id) ON DELETE CASCADE
);

-- A school's own strategies, activities and questions, shaped like the starter library's entries.
CREATE TABLE library_entries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  environment_id text NOT NULL REFERENCES environments,
  shelf text NOT NULL CHECK (shelf IN ('strategies', 'activities', 'questions')),
  position integer NOT NULL,
  entry jsonb NOT NULL
);
CREATE INDEX ON library_entries (environment_id, shelf, position);
