CREATE INDEX ON assessments (period_id);
