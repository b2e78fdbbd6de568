-- The same pairs, unsorted and with repeats. Indexes and `@>` take them as a set, so existing indexes stay right.
CREATE OR REPLACE FUNCTION bigrams(content text) RETURNS text[] LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE COST 10000 AS $$
  SELECT array(
    SELECT letter || follower FROM (
      SELECT unnest(letters[:cardinality(letters) - 1]) AS letter, unnest(letters[2:]) AS follower
      FROM string_to_array(lower(content), NULL) AS letters
    ) pairs
  )
$$;
