-- This year's leaving day of a child who left before entering any room, and so has no stay to hold it.
ALTER TABLE students ADD COLUMN withdrawn_on date;

-- In a school's first year, nothing else leaves a child without a stay.
UPDATE students s SET withdrawn_on = e.year_starts_on
FROM environments e
WHERE e.id = s.environment_id
  AND NOT EXISTS (SELECT FROM enrollments WHERE student_id = s.id)
  AND NOT EXISTS (SELECT FROM classrooms WHERE environment_id = e.id AND year <> e.year);
