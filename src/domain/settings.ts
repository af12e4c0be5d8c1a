import { z } from 'zod/v3';
import { DEFAULT_TONE_ID } from './tones';

export const EXTEND_AMOUNTS_SEC: readonly number[] = [60, 300, 600];

export const settingsSchema = z.object({
  version: z.literal(1),
  defaultToneId: z.string(),
  defaultExtendSec: z.number().refine(sec => EXTEND_AMOUNTS_SEC.includes(sec)),
  vibrate: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  version: 1,
  defaultToneId: DEFAULT_TONE_ID,
  defaultExtendSec: 60,
  vibrate: true,
};
