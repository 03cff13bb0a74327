import {z} from 'zod';

const intrayTotalsSchema = z
  .object({now: z.int(), daily: z.int(), weekly: z.int()})
  .meta({id: 'IntrayTotals'});
export type IntrayTotals = z.infer<typeof intrayTotalsSchema>;

const senderInsightSchema = z
  .object({
    fromName: z.string(),
    fromAddress: z.string(),
    messageCount: z.int(),
  })
  .meta({id: 'SenderInsight'});
export type SenderInsight = z.infer<typeof senderInsightSchema>;

const avoidedCountSchema = z
  .int()
  .describe('Messages that were sorted into Daily or Weekly on arrival.');

export const weekInsightsSchema = z
  .object({
    messageCount: z
      .int()
      .describe('Messages that arrived while the rules were running.'),
    avoidedCount: avoidedCountSchema,
    totals: intrayTotalsSchema,
    days: z
      .array(
        z
          .object({date: z.iso.date(), totals: intrayTotalsSchema})
          .meta({id: 'DayInsight'}),
      )
      .describe('Seven days in the account’s timezone, ending today.'),
    unopenedSenders: z
      .array(senderInsightSchema)
      .describe('Senders whose mail went to Now and was never opened.'),
    earlyOpenedSenders: z
      .array(senderInsightSchema)
      .describe('Senders whose mail was opened before its release.'),
  })
  .meta({id: 'WeekInsights'});
export type WeekInsightsDto = z.infer<typeof weekInsightsSchema>;

export const insightsTotalSchema = z
  .object({avoidedCount: avoidedCountSchema})
  .meta({id: 'InsightsTotal'});
export type InsightsTotalDto = z.infer<typeof insightsTotalSchema>;
