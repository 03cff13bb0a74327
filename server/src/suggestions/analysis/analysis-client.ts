import {Injectable, Logger} from '@nestjs/common';
import {z} from 'zod';

import {Config} from '../../config/config.js';
import type {SuggestionDraft} from '../build-suggestions.js';

const MAX_SENDER_COUNT = 20;

const SYSTEM_PROMPT = `You explain mail sorting suggestions to the owner of a mailbox.
The input lists senders. For evidenceCount of a sender's sampleSize emails, the owner did what "behaviour" says:
moved (to targetIntray), openedQuickly (within 15 minutes) or archivedUnread.
Reply with JSON only: {"suggestions": [{"senderAddress": string, "reason": string, "mergedCondition"?: object}]}.
"reason" is one plain sentence of at most 160 characters that addresses the owner as "you" and states evidenceCount.
When senders of one organisation have the same targetIntray, give each the mergedCondition
{"field": "fromDomain", "value": <the domain of one of their addresses>, "negate": false}.`;

const completionSchema = z.object({
  choices: z.array(z.object({message: z.object({content: z.string()})})),
});

/** `reason` and `mergedCondition` are validated separately, so that one invalid value does not discard the rest. */
const senderAnalysisSchema = z.object({
  senderAddress: z.string(),
  reason: z.unknown().optional(),
  mergedCondition: z.unknown().optional(),
});
export type SenderAnalysis = z.infer<typeof senderAnalysisSchema>;

const analysisSchema = z.object({suggestions: z.array(senderAnalysisSchema)});

/** All that the model receives: no name, subject or body. */
function summarizeDraft({senderAddress, evidence}: SuggestionDraft) {
  return {
    senderAddress,
    behaviour: evidence.kind,
    targetIntray: evidence.targetIntray,
    evidenceCount: evidence.messages.length,
    sampleSize: evidence.sampleSize,
  };
}

/** Calls the operator's OpenAI-compatible chat completions endpoint. */
@Injectable()
export class AnalysisClient {
  private readonly logger = new Logger(AnalysisClient.name);

  constructor(private readonly config: Config) {}

  /** Resolves to an empty list when no model is configured or the request fails. */
  async analyzeDrafts(drafts: SuggestionDraft[]): Promise<SenderAnalysis[]> {
    if (!this.config.analysisModelUrl || drafts.length === 0) {
      return [];
    }
    try {
      const senders = drafts.slice(0, MAX_SENDER_COUNT).map(summarizeDraft);
      const content = await this.requestCompletion(JSON.stringify({senders}));
      return analysisSchema.parse(JSON.parse(content)).suggestions;
    } catch (error) {
      // The message of a JSON SyntaxError quotes the response, which holds sender addresses.
      this.logger.warn(
        {reason: error instanceof SyntaxError ? 'Invalid JSON' : String(error)},
        'Analysis model request failed',
      );
      return [];
    }
  }

  private async requestCompletion(prompt: string): Promise<string> {
    const {
      analysisModelUrl,
      analysisModelName,
      analysisModelApiKey,
      providerTimeoutMs,
    } = this.config;
    const response = await fetch(`${analysisModelUrl}/chat/completions`, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        ...(analysisModelApiKey && {
          Authorization: `Bearer ${analysisModelApiKey}`,
        }),
      },
      body: JSON.stringify({
        model: analysisModelName,
        response_format: {type: 'json_object'},
        messages: [
          {role: 'system', content: SYSTEM_PROMPT},
          {role: 'user', content: prompt},
        ],
      }),
      signal: AbortSignal.timeout(providerTimeoutMs),
    });
    if (!response.ok) {
      throw new Error(
        `ANALYSIS_MODEL_URL responded with status ${response.status}`,
      );
    }
    return (
      completionSchema.parse(await response.json()).choices[0]?.message
        .content ?? ''
    );
  }
}
