-- +goose Up
-- An active card also has a listing for each pair of a class and a credential, so that one index range answers both filters.
CREATE FUNCTION build_pair_qualification(class text, credential text) RETURNS text LANGUAGE sql IMMUTABLE
RETURN 'pair:' || to_hex(hashtextextended(credential, hashtextextended(class, 0)));

-- +goose StatementBegin
CREATE OR REPLACE FUNCTION build_card_listings(card hire_me_cards) RETURNS SETOF hire_me_card_listings LANGUAGE sql IMMUTABLE
BEGIN ATOMIC
    SELECT card.id, card.driver_id, card.posted_at, card.expires_at, card.city_id, card.years_experience,
        card.available_from, card.verified_until, card.job_type, qualification
    FROM (SELECT '' UNION SELECT 'class:' || unnest(card.expanded_classes) UNION SELECT 'credential:' || unnest(card.credentials)
        UNION SELECT build_pair_qualification(class, credential) FROM unnest(card.expanded_classes) class, unnest(card.credentials) credential)
        AS qualifications (qualification)
    WHERE card.status = 'active';
END;
-- +goose StatementEnd

LOCK hire_me_cards IN SHARE MODE;
INSERT INTO hire_me_card_listings
SELECT listings.* FROM hire_me_cards, build_card_listings(hire_me_cards) listings
WHERE credentials <> '{}' AND qualification LIKE 'pair:%';

ANALYZE hire_me_card_listings;
