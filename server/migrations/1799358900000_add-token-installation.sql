-- Up Migration

-- Equal for the tokens of one user on one phone. The hash covers the user's id, so it links no two accounts.
ALTER TABLE auth_tokens ADD COLUMN installation_hash bytea;
