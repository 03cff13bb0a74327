import {readFileSync} from 'node:fs';
import path from 'node:path';
import {z} from 'zod';

const indexSchema = z.object({
  mailboxes: z.array(
    z.object({
      file: z.string(),
      /** The primary address comes first. */
      ownerAddresses: z.tuple([z.string()], z.string()),
    }),
  ),
});

/** Parsing drops every other property, so the replay cannot read the urgency label. */
const recordSchema = z.object({
  id: z.string(),
  threadId: z.string(),
  direction: z.enum(['received', 'sent']),
  at: z.coerce.date(),
  fromAddress: z.string(),
  to: z.array(z.string()),
  cc: z.array(z.string()),
  subject: z.string(),
});
export type MailRecord = z.infer<typeof recordSchema>;

export interface RecordedMailbox {
  ownerAddresses: [string, ...string[]];
  /** In time order. */
  records: MailRecord[];
}

export function readMailboxes(directory: string): RecordedMailbox[] {
  const readText = (fileName: string) =>
    readFileSync(path.join(directory, fileName), 'utf8');
  const {mailboxes} = indexSchema.parse(JSON.parse(readText('index.json')));
  return mailboxes.map(({file, ownerAddresses}) => ({
    ownerAddresses,
    records: readText(file)
      .split('\n')
      .filter(line => line.trim() !== '')
      .map(line => recordSchema.parse(JSON.parse(line))),
  }));
}
