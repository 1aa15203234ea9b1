CREATE TYPE content_kind AS ENUM ('release', 'message', 'vault_item', 'video', 'product', 'story_entry');

-- A revision is random, not a counter, so that one never recurs after a restore from backup.
CREATE FUNCTION generate_revision() RETURNS bigint
LANGUAGE sql VOLATILE
RETURN (random() * 2 ^ 52)::bigint;

-- An item is always read and written whole, so the fields of its kind are one JSON document.
CREATE TABLE content_items (
    id uuid PRIMARY KEY,
    kind content_kind NOT NULL,
    document jsonb NOT NULL,
    title text NOT NULL GENERATED ALWAYS AS (document ->> 'title') STORED,
    revision bigint NOT NULL DEFAULT generate_revision(),
    -- NULL for a draft, and in the future for a scheduled item.
    published_at timestamptz,
    -- Follows published_at until that time is reached, and then never changes.
    first_published_at timestamptz,
    CHECK (published_at IS NULL OR first_published_at IS NOT NULL)
);

CREATE INDEX content_items_by_publish_time ON content_items (kind, published_at DESC, id DESC) INCLUDE (revision);

-- Changes when a published item is edited, and when an item enters or leaves the published set, also by time alone.
CREATE FUNCTION get_collection_revision(item_kind content_kind, as_of timestamptz) RETURNS text
LANGUAGE sql STABLE
RETURN (
    SELECT to_hex(coalesce(bit_xor(revision), 0)) FROM content_items WHERE kind = item_kind AND published_at <= as_of
);

-- A row describes the immutable objects under the prefix `<id>/` of the media store.
CREATE TABLE media (
    id uuid PRIMARY KEY,
    descriptor jsonb NOT NULL,
    created_at timestamptz NOT NULL
);

CREATE TABLE content_media (
    content_id uuid REFERENCES content_items ON DELETE CASCADE,
    media_id uuid REFERENCES media,
    PRIMARY KEY (content_id, media_id)
);

CREATE INDEX content_media_by_media ON content_media (media_id);

CREATE TABLE app_settings (
    is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    document jsonb NOT NULL,
    revision bigint NOT NULL DEFAULT generate_revision()
);

INSERT INTO app_settings (document)
VALUES ('{"project_names": ["Main project", "Second project", "Third project"], "course_link": null}');
