CREATE TABLE roads (
  id uuid PRIMARY KEY,
  -- The imported region in which the road was computed. Only catalog drives have none.
  region_name text REFERENCES regions ON DELETE CASCADE,
  curated boolean GENERATED ALWAYS AS (region_name IS NULL) STORED,
  name text NOT NULL,
  road_ref text,
  description text,
  source text,
  -- The states or countries that the road crosses, and the towns at its ends.
  regions text[] NOT NULL,
  towns text[] NOT NULL,
  -- Encoded polylines in driving order. `overview_parts` are the same lines, simplified for lists.
  parts text[] NOT NULL,
  overview_parts text[] NOT NULL,
  longest_part_index integer NOT NULL,
  length_m integer NOT NULL,
  curve_distance_m integer,
  score integer NOT NULL,
  south double precision NOT NULL,
  west double precision NOT NULL,
  north double precision NOT NULL,
  east double precision NOT NULL,
  -- The line out and back in Web Mercator meters, because GiST indexes polygons but not paths.
  outline polygon NOT NULL,
  terms tsvector NOT NULL,
  rating_count integer NOT NULL DEFAULT 0,
  rating_sum integer NOT NULL DEFAULT 0,
  rating_avg double precision
    GENERATED ALWAYS AS (rating_sum::double precision / nullif(rating_count, 0)) STORED
);
CREATE INDEX ON roads (region_name);
-- Reads the best roads first and tests their bounds inside the index, for a viewport of any size.
CREATE INDEX ON roads (((-score)::float8), curated, length_m, south, west, north, east);
CREATE INDEX ON roads (south, west, north, east) WHERE rating_avg IS NOT NULL;
CREATE INDEX ON roads USING gist (outline);
CREATE INDEX ON roads USING gist (box(outline));
CREATE INDEX ON roads USING gist (outline) WHERE curated;
CREATE INDEX ON roads USING gist (outline) WHERE rating_avg IS NOT NULL;
CREATE INDEX ON roads USING gin (regions) WITH (fastupdate = off);
CREATE INDEX ON roads USING gin (terms) WITH (fastupdate = off);

CREATE TABLE reviews (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  road_id uuid NOT NULL REFERENCES roads ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  stars integer NOT NULL CHECK (stars BETWEEN 1 AND 5),
  text text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  UNIQUE (user_id, road_id)
);
CREATE INDEX ON reviews (road_id, updated_at, id);

CREATE TABLE review_reports (
  review_id uuid NOT NULL REFERENCES reviews ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (review_id, user_id)
);
CREATE INDEX ON review_reports (user_id);

-- A trigger also sees the reviews that an account deletion removes by cascade.
CREATE FUNCTION update_road_rating() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE roads
  SET rating_count = rating_count + num_nonnulls(NEW.stars) - num_nonnulls(OLD.stars),
    rating_sum = rating_sum + coalesce(NEW.stars, 0) - coalesce(OLD.stars, 0)
  WHERE id = coalesce(NEW.road_id, OLD.road_id);
  RETURN NULL;
END;
$$;
CREATE TRIGGER update_road_rating AFTER INSERT OR UPDATE OR DELETE ON reviews
  FOR EACH ROW EXECUTE FUNCTION update_road_rating();
