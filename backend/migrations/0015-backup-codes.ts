export const backupCodes: readonly string[] = [
  `create table backup_codes (
    email_hash text not null,
    code_hash text not null,
    language text not null,
    expires_at timestamptz not null,
    primary key (email_hash, code_hash)
  )`,
];
