import {uniqBy} from 'es-toolkit';

import type {
  ContactList,
  Conversation,
  MessageContent,
  MessageDetail,
  SendResult,
  SendStatus,
} from 'src/apis/generatedApi';

import {
  ATTACHMENT_TEXT,
  LEASE_QUESTION,
  LEASE_QUESTION_CONTENT,
  createContent,
} from '../fixtures/messageContents';
import type {Routes} from '../routing';
import {findMessage} from './messages';

export const readingRoutes: Routes = {
  'GET /messages/:id': ({state, params}): MessageDetail => {
    const message = findMessage(state, params.id);
    return {...message, ...createContent(message)};
  },

  'GET /messages/:id/conversation': ({params}): Conversation => ({
    items: params.id === 'lease' ? [LEASE_QUESTION] : [],
  }),

  'GET /messages/:id/content': (): MessageContent => LEASE_QUESTION_CONTENT,

  'GET /messages/:id/attachments/:index': () => new Response(ATTACHMENT_TEXT),

  'POST /send': (): SendResult => ({id: 'sent', threadId: 'thread-sent'}),

  'GET /send/:idempotencyKey': (): SendStatus => ({status: 'sent'}),

  'GET /contacts': ({state}): ContactList => ({
    items: uniqBy(state.messages, message => message.fromAddress).map(
      ({fromName, fromAddress}) => ({name: fromName, address: fromAddress}),
    ),
  }),
};
