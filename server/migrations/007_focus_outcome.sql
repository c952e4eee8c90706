-- The figure after, shaped like the baseline, as it stood when the focus ended.
ALTER TABLE focuses ADD COLUMN outcome jsonb;
