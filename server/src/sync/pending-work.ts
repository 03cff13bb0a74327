/**
 * Lets a run skip the queries of steps that have nothing to do. It is read once,
 * at the start: work that appears later is found by the next run.
 */
export interface PendingWork {
  hasPendingReads: boolean;
  hasLabelWrites: boolean;
  /** A hold is due, or a release is not announced yet. */
  hasRelease: boolean;
}

/** Selects `PendingWork` for the account id in $1 at the time in $2. */
export const PENDING_WORK_SQL = `json_build_object(
  'hasPendingReads', EXISTS (SELECT FROM pending_read WHERE "accountId" = $1),
  'hasLabelWrites', EXISTS (SELECT FROM label_write WHERE "accountId" = $1),
  'hasRelease', EXISTS (SELECT FROM message WHERE "accountId" = $1 AND "heldUntil" <= $2)
    OR EXISTS (SELECT FROM pending_release WHERE "accountId" = $1)
)`;
