import type {TriageLabelIds} from '../accounts/account.entity.js';
import type {GmailClient} from '../gmail/gmail-client.js';
import {ignoreGmailErrors} from '../gmail/gmail-error.js';
import type {GmailLabel} from '../gmail/gmail.types.js';
import {
  TRIAGE_LABEL_NAMES,
  isSameLabelName,
  isTriageLabelName,
} from '../triage/triage-label-names.js';

/** Finds the four labels by name and creates the missing ones. */
export async function ensureTriageLabels(
  gmail: GmailClient,
): Promise<TriageLabelIds> {
  const labels = await gmail.listLabels();
  const ensureLabel = async (name: string) =>
    (
      labels.find(label => isSameLabelName(label.name, name)) ??
      (await gmail.createLabel(name))
    ).id;

  await ensureLabel(TRIAGE_LABEL_NAMES.parent);
  return {
    now: await ensureLabel(TRIAGE_LABEL_NAMES.now),
    daily: await ensureLabel(TRIAGE_LABEL_NAMES.daily),
    weekly: await ensureLabel(TRIAGE_LABEL_NAMES.weekly),
  };
}

/** Stillpost never applies the parent label, so mail that carries it was filed there by the user. */
async function isUsersOwnLabel(
  gmail: GmailClient,
  {id, name}: GmailLabel,
): Promise<boolean> {
  if (!isSameLabelName(name, TRIAGE_LABEL_NAMES.parent)) {
    return false;
  }
  const {messages} = await gmail.listMessages({labelIds: [id], pageSize: 1});
  return messages.length > 0;
}

export async function deleteTriageLabels(gmail: GmailClient): Promise<void> {
  const labels = await gmail.listLabels();
  for (const label of labels.filter(({name}) => isTriageLabelName(name))) {
    if (!(await isUsersOwnLabel(gmail, label))) {
      await gmail.deleteLabel(label.id).catch(ignoreGmailErrors('notFound'));
    }
  }
}
