import {chunk} from 'es-toolkit';
import pMap from 'p-map';

import type {GmailClient} from '../gmail/gmail-client.js';
import {isGmailError} from '../gmail/gmail-error.js';
import type {LabelModification} from '../gmail/gmail.types.js';
import type {LabelWrite} from './label-write.entity.js';

/** A `batchModify` costs as many units as ten `modify` calls. */
const MAX_INDIVIDUAL_WRITE_COUNT = 10;
const MAX_BATCH_SIZE = 1000;

export interface WriteResult {
  write: LabelWrite;
  /** `refused` writes had no effect; `unconfirmed` ones may still have one. */
  outcome: 'confirmed' | 'messageDeleted' | 'refused' | 'unconfirmed';
  error?: unknown;
}

interface Sender {
  gmail: GmailClient;
  /** Throws when a call made now could outlive the record of its write. */
  assertWithinDeadline: () => void;
}

/** Sends one group's writes, which all concern different messages. Never rejects. */
export async function sendLabelWrites(
  sender: Sender,
  writes: LabelWrite[],
): Promise<WriteResult[]> {
  const identicalWrites = Map.groupBy(writes, write =>
    JSON.stringify([write.addLabelIds, write.removeLabelIds]),
  );
  const batches = [...identicalWrites.values()].flatMap(group =>
    chunk(group, MAX_BATCH_SIZE),
  );
  const results = await Promise.all(
    batches.map(batch =>
      batch[0] && batch.length > MAX_INDIVIDUAL_WRITE_COUNT
        ? sendBatch(sender, batch, batch[0])
        : sendIndividually(sender, batch),
    ),
  );
  return results.flat();
}

async function sendBatch(
  sender: Sender,
  writes: LabelWrite[],
  modification: LabelModification,
): Promise<WriteResult[]> {
  try {
    sender.assertWithinDeadline();
    await sender.gmail.batchModifyMessages(
      writes.map(write => write.messageId),
      modification,
    );
    return writes.map(write => ({write, outcome: 'confirmed'}));
  } catch (error) {
    // One bad id must not block the rest of the batch.
    return isGmailError(error, 'notFound', 'rejected')
      ? resendIndividually(sender, writes)
      : writes.map(write => createFailure(write, error));
  }
}

/** The failed batch may have been applied in part, so a later refusal does not prove that a write had no effect. */
async function resendIndividually(
  sender: Sender,
  writes: LabelWrite[],
): Promise<WriteResult[]> {
  const results = await sendIndividually(sender, writes);
  return results.map(result =>
    result.outcome === 'refused' ? {...result, outcome: 'unconfirmed'} : result,
  );
}

function sendIndividually(
  sender: Sender,
  writes: LabelWrite[],
): Promise<WriteResult[]> {
  return pMap(writes, write => sendWrite(sender, write), {
    concurrency: MAX_INDIVIDUAL_WRITE_COUNT,
  });
}

async function sendWrite(
  {gmail, assertWithinDeadline}: Sender,
  write: LabelWrite,
): Promise<WriteResult> {
  try {
    assertWithinDeadline();
    await gmail.modifyMessage(write.messageId, write);
    return {write, outcome: 'confirmed'};
  } catch (error) {
    const isDeleted =
      isGmailError(error, 'notFound') &&
      (await confirmDeletion(gmail, write.messageId));
    return isDeleted
      ? {write, outcome: 'messageDeleted'}
      : createFailure(write, error);
  }
}

/** Gmail occasionally answers 404 for a message that exists; trusting that would drop its release. */
function confirmDeletion(
  gmail: GmailClient,
  messageId: string,
): Promise<boolean> {
  return gmail.getMessageMetadata(messageId).then(
    () => false,
    (error: unknown) => isGmailError(error, 'notFound'),
  );
}

/** A failure specific to one message counts as unconfirmed, so that the next run skips it and writes the others. */
function createFailure(write: LabelWrite, error: unknown): WriteResult {
  const isUnconfirmed = isGmailError(
    error,
    'unavailable',
    'notFound',
    'rejected',
    'conflict',
  );
  return {write, outcome: isUnconfirmed ? 'unconfirmed' : 'refused', error};
}
