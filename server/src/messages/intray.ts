import {z} from 'zod';

export const intraySchema = z
  .enum(['now', 'daily', 'weekly'])
  .meta({id: 'Intray'});
export type Intray = z.infer<typeof intraySchema>;

/** The intrays whose mail is held until a release time. */
export const scheduledIntraySchema = z
  .enum(['daily', 'weekly'])
  .meta({id: 'ScheduledIntray'});
export type ScheduledIntray = z.infer<typeof scheduledIntraySchema>;

/** `unsorted` marks mail that arrived while sorting was paused or off. */
export const messageIntraySchema = z
  .enum([...intraySchema.options, 'unsorted'])
  .meta({id: 'MessageIntray'});
export type MessageIntray = z.infer<typeof messageIntraySchema>;

export function isScheduledIntray(
  intray: MessageIntray,
): intray is ScheduledIntray {
  return intray === 'daily' || intray === 'weekly';
}
