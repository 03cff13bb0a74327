import MailComposer from 'nodemailer/lib/mail-composer';

export type MessageFields = Omit<MailComposer.Options, 'raw'>;

/** Builds an RFC 5322 message. Omitted sender, subject and body get neutral defaults. */
export function buildRawMessage(fields: MessageFields = {}): Promise<Buffer> {
  return new MailComposer({
    from: 'Alex Sender <alex@sender.test>',
    subject: 'Hello',
    text: fields.html ? undefined : 'A short message.',
    ...fields,
  })
    .compile()
    .build();
}
