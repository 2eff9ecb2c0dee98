create table passkeys (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  credential_id text not null constraint one_passkey_a_credential unique,
  public_key bytea not null,
  sign_count bigint not null,
  created_at timestamptz not null,
  last_used_at timestamptz,
  -- WebAuthn allows 1,023 bytes, which are stored in base64url.
  constraint credential_id_fits check (length(credential_id) <= 1364)
);
create index on passkeys (user_id, created_at, id);

-- Each is deleted as it is answered, so that no answer works twice.
create table passkey_challenges (
  challenge text primary key,
  -- Who is adding a passkey. Null for a sign-in.
  user_id uuid references users,
  expires_at timestamptz not null
);
create index on passkey_challenges (expires_at);
