import {z} from 'zod';

const gmailLabelSchema = z
  .object({id: z.string(), name: z.string()})
  .meta({id: 'GmailLabel'});

export const gmailLabelListSchema = z
  .object({items: z.array(gmailLabelSchema)})
  .meta({id: 'GmailLabelList'});
export type GmailLabelListDto = z.infer<typeof gmailLabelListSchema>;
