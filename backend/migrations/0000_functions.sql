CREATE EXTENSION IF NOT EXISTS btree_gist;
--> statement-breakpoint
-- Undoes a whole statement when one of its compare-and-sets lost a race.
CREATE FUNCTION expect_rows(actual bigint, expected bigint) RETURNS bigint LANGUAGE plpgsql AS $$
BEGIN
  IF actual <> expected THEN
    RAISE EXCEPTION 'a row changed since it was read' USING ERRCODE = 'serialization_failure';
  END IF;
  RETURN actual;
END $$;
--> statement-breakpoint
-- Trigrams miss two-syllable Korean words, so text search indexes pairs of characters and rechecks with ILIKE.
CREATE FUNCTION bigrams(content text) RETURNS text[] LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE COST 10000 AS $$
  SELECT coalesce(array_agg(DISTINCT pair), '{}')
  FROM (
    SELECT letter || lead(letter) OVER (ORDER BY place) AS pair
    FROM string_to_table(lower(content), NULL) WITH ORDINALITY AS letters (letter, place)
  ) pairs
  WHERE pair IS NOT NULL
$$;
