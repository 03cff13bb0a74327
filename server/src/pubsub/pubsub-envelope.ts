import {z} from 'zod';

const base64JsonSchema = z
  .string()
  .transform((encodedText, context): unknown => {
    try {
      // Node's decoder accepts both the standard and the URL-safe alphabet.
      return JSON.parse(Buffer.from(encodedText, 'base64').toString('utf8'));
    } catch {
      context.addIssue('Expected base64-encoded JSON');
      return z.NEVER;
    }
  });

/** The body of a Pub/Sub push request, with `message.data` decoded and validated. */
export function createPubsubEnvelopeSchema<Data>(dataSchema: z.ZodType<Data>) {
  return z.object({
    message: z.object({data: base64JsonSchema.pipe(dataSchema)}),
  });
}
