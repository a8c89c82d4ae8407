export const undoingDecisions: readonly string[] = [
  `alter table decisions
    add column undoes uuid references decisions,
    add unique (undoes, action),
    drop constraint decisions_action_check,
    add constraint decisions_action_check
      check (action in ('hide', 'dismiss', 'suspend', 'restore', 'lift'))`,
  `create index decisions_by_time on decisions (created_at)`,
  `create index decisions_by_author on decisions (author_id)`,
];
