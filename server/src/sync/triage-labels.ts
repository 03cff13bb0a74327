import type {TriageLabelIds} from '../accounts/account.entity.js';
import type {GmailClient} from '../gmail/gmail-client.js';
import {ignoreGmailErrors} from '../gmail/gmail-error.js';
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

export async function deleteTriageLabels(gmail: GmailClient): Promise<void> {
  const labels = await gmail.listLabels();
  for (const {id} of labels.filter(label => isTriageLabelName(label.name))) {
    await gmail.deleteLabel(id).catch(ignoreGmailErrors('notFound'));
  }
}
