import {Router} from 'express';
import {z} from 'zod';

export const ANALYSIS_MODEL_PATH = '/analysis/v1';

const requestSchema = z.object({
  model: z.string(),
  messages: z.array(z.object({role: z.string(), content: z.string()})),
});
const promptSchema = z.object({
  senders: z.array(
    z.object({
      senderAddress: z.string(),
      targetIntray: z.string(),
      evidenceCount: z.int(),
    }),
  ),
});

/** An OpenAI-compatible chat completions endpoint that drafts one reason per sender. */
export class FakeAnalysisModel {
  /** The user message of each request. */
  readonly prompts: string[] = [];
  /** Replaces every response while it is set. */
  override?: {content: string} | 'timeout' | 'serverError';

  createRouter(): Router {
    return Router().post(
      `${ANALYSIS_MODEL_PATH}/chat/completions`,
      (request, response) => {
        const {model, messages} = requestSchema.parse(request.body);
        const prompt =
          messages.find(message => message.role === 'user')?.content ?? '';
        this.prompts.push(prompt);
        if (this.override === 'timeout') {
          return;
        }
        if (this.override === 'serverError') {
          response
            .status(500)
            .json({error: {type: 'server_error', message: 'Injected fault'}});
          return;
        }
        const content = this.override?.content ?? draftReasons(prompt);
        response.json({
          object: 'chat.completion',
          model,
          choices: [
            {
              index: 0,
              finish_reason: 'stop',
              message: {role: 'assistant', content},
            },
          ],
        });
      },
    );
  }
}

function draftReasons(prompt: string): string {
  const suggestions = promptSchema
    .parse(JSON.parse(prompt))
    .senders.map(({senderAddress, targetIntray, evidenceCount}) => ({
      senderAddress,
      reason: `You treated ${evidenceCount} emails from ${senderAddress} as ${targetIntray} mail.`,
    }));
  return JSON.stringify({suggestions});
}
