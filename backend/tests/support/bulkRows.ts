import type { World } from "./world";

/** Adds `rowCount` rows to every list of a `fullScene`. The babysitter holds the added assignments. */
export function insertBulkRows(world: World, { ids, people }, rowCount: number) {
  return world.query(
    `with source as materialized (
      select n, gen_random_uuid() as user_id, gen_random_uuid() as assignment_id, $2::timestamptz as at,
        $3::uuid as group_id, $4::uuid as guardian_id, $5::uuid as babysitter_id, $6::uuid as child_id
      from generate_series(1, $1::int) n
    ), new_users as (
      insert into users (id, auth_subject, display_name, created_at)
      select user_id, user_id || '@example.org', 'Cousin ' || n, at from source
    ), new_memberships as (
      insert into memberships (group_id, user_id, role, status, requested_at, joined_at)
      select group_id, user_id, 'guardian', 'active', at, at from source
    ), new_children as (
      -- Every third row, to stay below the limit of children per group.
      insert into children (group_id, name, created_at) select group_id, 'Child ' || n, at from source where n % 3 = 0
    ), new_assignments as (
      insert into assignments
        (id, group_id, posted_by, taken_by, child_ids, start_at, end_at, note, status, created_at, updated_at)
      select assignment_id, group_id, guardian_id, babysitter_id, array[child_id], at + (100 + n) * interval '1 hour',
        at + (101 + n) * interval '1 hour', '', 'taken', at, at from source
    ), new_care_logs as (
      insert into care_logs (group_id, assignment_id, child_id, author_id, type, at, counted)
      select group_id, $7, child_id, user_id, 'sleep', at, false from source
    ), new_threads as (
      insert into threads (id, group_id, last_seq, last_sent_at) select assignment_id, group_id, 1, at from source
      union all select $8, $3, $1, $2
    ), new_messages as (
      insert into messages (thread_id, seq, author_id, body, client_id, sent_at)
      select assignment_id, 1, user_id, 'Hello', 'bulk', at from source
      union all select $8, n, user_id, 'Hello', 'bulk', at from source
    ), new_posts as (
      insert into posts (group_id, author_id, body, created_at) select group_id, user_id, 'Hello', at from source
    ), new_comments as (
      insert into comments (post_id, author_id, body, created_at) select $9, user_id, 'Hello', at from source
    ), new_likes as (
      insert into likes (post_id, user_id) select $9, user_id from source
    )
    insert into notifications (user_id, actor_id, group_id, kind, ref_id, created_at)
    select babysitter_id, user_id, group_id, 'assignmentPosted', assignment_id, at from source`,
    [
      rowCount,
      world.at(),
      ids.group,
      people.guardian.id,
      people.babysitter.id,
      ids.child,
      ids.ended,
      ids.open,
      ids.post,
    ],
  );
}
