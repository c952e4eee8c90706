-- Days inside the stay that a file gave as `since` for this same room. They move nobody, until a late
-- file tells of an earlier move away: then such a day is the child's return.
ALTER TABLE enrollments ADD COLUMN restated_on jsonb NOT NULL DEFAULT '[]';
