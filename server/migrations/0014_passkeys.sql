create table passkeys (
  id uuid primary key default gen_random_uuid(),
  position bigint generated always as identity,
  user_id uuid not null references users,
  credential_id text not null constraint one_passkey_a_credential unique,
  public_key bytea not null,
  sign_count bigint not null,
  created_at timestamptz not null,
  last_used_at timestamptz
);
create index on passkeys (user_id, position);

-- Each is deleted as it is answered, so that no answer works twice.
create table passkey_challenges (
  challenge text primary key,
  -- Who is adding a passkey. Null for a sign-in.
  user_id uuid references users,
  expires_at timestamptz not null
);
create index on passkey_challenges (expires_at);
