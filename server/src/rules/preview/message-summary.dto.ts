import type {z} from 'zod';

import {messageSchema} from '../../messages/message.dto.js';
import type {RecentMessage} from '../recent-messages.js';

export const messageSummarySchema = messageSchema
  .pick({
    id: true,
    fromName: true,
    fromAddress: true,
    subject: true,
    receivedAt: true,
  })
  .meta({id: 'MessageSummary'});

export function mapMessageSummary(
  message: RecentMessage,
): z.infer<typeof messageSummarySchema> {
  const {id, fromName, fromAddress, subject, receivedAt} = message;
  return {
    id,
    fromName,
    fromAddress,
    subject,
    receivedAt: receivedAt.toISOString(),
  };
}
