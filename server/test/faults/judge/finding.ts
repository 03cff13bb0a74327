/** Each must be 0. */
export const VIOLATION_DESCRIPTIONS = {
  hiddenMessage: 'Violations of the hold invariant',
  deletedMessage: 'Messages deleted',
  returnedMessage: 'Archived or trashed messages returned to INBOX',
  missingNowPush: 'Unread Now messages without a push or summary',
  duplicateAnnouncement: 'Releases announced under two collapse keys',
  missingAnnouncement: 'Released messages without a release push',
  duplicateSend: 'Duplicate sends',
  missingSend: 'Confirmed sends that are not in SENT',
  incompleteDeletion: 'Deleted accounts with a label or grant left',
  stalledSync: 'Accounts whose sync did not recover',
};

/** Outcomes that no server could avoid with what Gmail tells it. */
export const EXEMPTION_DESCRIPTIONS = {
  racedWrite: 'User acted between our history read and our write',
  unknownActor: 'User made the same INBOX change as an open write of ours',
  unknownOrder: 'User archived before we read their earlier change in Gmail',
  expiredHistory: 'User reverted an INBOX change in history that expired',
  racedSuspension: 'Sorting stopped between a Now arrival and its push',
};

export type ViolationKind = keyof typeof VIOLATION_DESCRIPTIONS;
export type ExemptionKind = keyof typeof EXEMPTION_DESCRIPTIONS;

export interface Finding {
  kind: ViolationKind | ExemptionKind;
  /** A message id, a collapse key, the subject of a send or an email address. */
  target: string;
}

const OVERDUE_WORK_KINDS: Finding['kind'][] = [
  'hiddenMessage',
  'missingNowPush',
  'missingAnnouncement',
  'incompleteDeletion',
  'stalledSync',
];

export function isViolation({kind}: Finding): boolean {
  return kind in VIOLATION_DESCRIPTIONS;
}

/** Whether the server can still end the violation by catching up. */
export function isOverdueWork({kind}: Finding): boolean {
  return OVERDUE_WORK_KINDS.includes(kind);
}
