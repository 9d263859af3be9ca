-- +goose Up
-- business.SetSearchFields computes country, sort_name and search_terms.
ALTER TABLE business_pages
    ADD COLUMN country text NOT NULL DEFAULT '',
    ADD COLUMN sort_name text COLLATE "C" NOT NULL DEFAULT '',
    ADD COLUMN search_terms text[],
    ADD COLUMN follower_count integer NOT NULL DEFAULT 0 CHECK (follower_count >= 0);
CREATE INDEX business_pages_sort_name_idx ON business_pages (sort_name, id);
CREATE INDEX business_pages_country_idx ON business_pages (country, sort_name, id);
CREATE INDEX business_pages_category_idx ON business_pages (category, sort_name, id);
CREATE INDEX business_pages_country_category_idx ON business_pages (country, category, sort_name, id);
CREATE INDEX business_pages_search_terms_idx ON business_pages USING gin (search_terms);

CREATE TABLE page_follows (
    user_id uuid NOT NULL REFERENCES users,
    page_id uuid NOT NULL REFERENCES business_pages ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, page_id)
);
CREATE INDEX page_follows_page_id_idx ON page_follows (page_id);

CREATE TABLE news_posts (
    id uuid PRIMARY KEY,
    page_id uuid NOT NULL REFERENCES business_pages ON DELETE CASCADE,
    body text NOT NULL,
    image_id uuid REFERENCES media ON DELETE SET NULL,
    created_at timestamptz NOT NULL,
    edited_at timestamptz
);
CREATE INDEX news_posts_page_id_idx ON news_posts (page_id, created_at DESC, id DESC);
CREATE INDEX news_posts_image_id_idx ON news_posts (image_id) WHERE image_id IS NOT NULL;
