-- Days inside the stay that a file gave as `since` for this same room. They move nobody, until a late
-- file tells of an earlier move away: then such a day is the child's return.
ALTER TABLE enrollments ADD COLUMN restated_on jsonb NOT NULL DEFAULT '[]';

-- On the year's last stay: rooms that another took the place of on the day the child entered them.
-- They have no stay of their own, and still count as rooms that the child has left.
ALTER TABLE enrollments ADD COLUMN replaced_rooms jsonb NOT NULL DEFAULT '[]';
