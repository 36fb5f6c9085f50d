-- Up Migration

CREATE TABLE catalogue (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  -- Sent as Catalogue-Id. A client discards its copy when this changes.
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  -- Set by the first import. An import with another origin is refused.
  origin text,
  -- Incremented by every write to offerings or analyses. HTTP servers poll it.
  revision bigint NOT NULL DEFAULT 0
);

INSERT INTO catalogue DEFAULT VALUES;

CREATE TABLE offerings (
  id text PRIMARY KEY,
  name text NOT NULL,
  aliases text[] NOT NULL,
  status text NOT NULL CHECK (status IN ('active', 'withdrawn')),
  market text NOT NULL CHECK (market IN ('KOSPI', 'KOSDAQ', 'KONEX')),
  brokerages text[] NOT NULL,
  price_band_low bigint,
  price_band_high bigint,
  final_price bigint,
  sub_start date NOT NULL,
  sub_end date NOT NULL CHECK (sub_end >= sub_start),
  refund_date date,
  listing_date date,
  listing_time text NOT NULL CHECK (listing_time ~ '^([01][0-9]|2[0-3]):[0-5][0-9]$'),
  competition_rate double precision,
  lockup_rate double precision,
  offered_share_count bigint,
  industry text,
  stock_code text,
  corp_code text,
  filing_receipt_number text,
  business_summary text,
  financial_periods jsonb NOT NULL,
  -- The operator's own values, before filings and defaults filled the empty ones.
  source_row jsonb NOT NULL,
  updated_at timestamptz(3) NOT NULL
);

CREATE TABLE analyses (
  offering_id text NOT NULL REFERENCES offerings ON DELETE CASCADE,
  language text NOT NULL CHECK (language IN ('ko', 'en')),
  overview text NOT NULL,
  financials text NOT NULL,
  demand text NOT NULL,
  model_version text NOT NULL,
  -- SHA-256 of the facts that the model was given.
  facts_hash text NOT NULL,
  generated_at timestamptz(3) NOT NULL,
  PRIMARY KEY (offering_id, language)
);

CREATE TABLE filing_files (
  -- Relative to FILINGS_DIRECTORY.
  path text PRIMARY KEY,
  -- Size and modification time of the file when it was parsed.
  fingerprint text NOT NULL,
  filing jsonb NOT NULL
);

CREATE TABLE sync_runs (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  status text NOT NULL DEFAULT 'running' CHECK (status IN ('running', 'succeeded', 'failed', 'interrupted')),
  started_at timestamptz(3) NOT NULL DEFAULT now(),
  finished_at timestamptz(3),
  report text
);

CREATE FUNCTION increment_catalogue_revision() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE catalogue SET revision = revision + 1;
  RETURN NULL;
END
$$;

CREATE TRIGGER offerings_changed AFTER INSERT OR UPDATE OR DELETE ON offerings
  FOR EACH STATEMENT EXECUTE FUNCTION increment_catalogue_revision();

CREATE TRIGGER analyses_changed AFTER INSERT OR UPDATE OR DELETE ON analyses
  FOR EACH STATEMENT EXECUTE FUNCTION increment_catalogue_revision();

-- Down Migration

DROP TABLE sync_runs, filing_files, analyses, offerings, catalogue;
DROP FUNCTION increment_catalogue_revision;
