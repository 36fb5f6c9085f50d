import * as z from 'zod';

export const LEAD_MINUTE_OPTIONS = [30, 15, 5] as const;
export const leadMinutesSchema = z.array(z.literal(LEAD_MINUTE_OPTIONS));
export type LeadMinutes = (typeof LEAD_MINUTE_OPTIONS)[number];

export const settingsSchema = z.object({
  theme: z.enum(['light', 'dark', 'system']),
  language: z.enum(['system', 'ko', 'en']),
  defaultLeadMinutes: leadMinutesSchema,
  autoCapture: z.boolean(),
  subscriptionReminders: z.boolean(),
  hideAmounts: z.boolean(),
  disclaimerAcceptedAt: z.iso.datetime().nullable(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type Language = Exclude<Settings['language'], 'system'>;

export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  language: 'system',
  defaultLeadMinutes: [...LEAD_MINUTE_OPTIONS],
  autoCapture: true,
  subscriptionReminders: true,
  hideAmounts: false,
  disclaimerAcceptedAt: null,
};

export function resolveLanguage(setting: Settings['language'], systemLanguageCode: string | null): Language {
  if (setting !== 'system') return setting;
  return systemLanguageCode === 'ko' ? 'ko' : 'en';
}
