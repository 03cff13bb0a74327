import {z} from 'zod';

export const importProgressSchema = z
  .object({
    importedCount: z.int(),
    totalCount: z
      .int()
      .describe(
        'Includes sent mail, and grows until the mailbox is fully listed.',
      ),
    isComplete: z.boolean(),
  })
  .meta({id: 'ImportProgress'});
export type ImportProgressDto = z.infer<typeof importProgressSchema>;
