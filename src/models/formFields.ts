import { z } from 'zod';

import type { QuantityCodec } from './quantityCodec';
import { pastTimestampSchema, timestampSchema } from './recordFields';

export function formatQuantityText(codec: QuantityCodec, value: number | null): string {
  return value === null ? '' : codec.formatValue(value);
}

/**
 * Parses a field's text and applies `rule`; blank text is null. Unedited text yields `storedValue` exactly,
 * because the text is rounded and may be in another unit.
 */
export function createQuantityField<Output>(
  codec: QuantityCodec,
  storedValue: number | null,
  rule: z.ZodType<Output>,
) {
  const storedText = formatQuantityText(codec, storedValue);
  return z
    .string()
    .transform((text, context): unknown => {
      if (text === storedText) return storedValue;
      if (text.trim() === '') return null;
      const result = codec.parseText(text);
      if (result.error !== undefined) context.addIssue({ code: 'custom', message: result.error });
      return result.value;
    })
    .pipe(rule);
}

/** Trims a field's text and applies `rule`; blank text is null. Unedited text yields `storedValue` exactly. */
export function createOptionalTextField(
  storedValue: string | null,
  rule: z.ZodType<string | null, string | null>,
) {
  return z
    .string()
    .transform((text) => (text === storedValue ? text : text.trim() || null))
    .pipe(rule);
}

/** Refuses a future time, unless it is the unedited `storedValue`: the device clock may have moved back. */
export function createPastTimeField(storedValue: number | null) {
  return timestampSchema.superRefine((timestamp, context) => {
    if (timestamp === storedValue) return;
    const message = pastTimestampSchema.safeParse(timestamp).error?.issues[0]?.message;
    if (message !== undefined) context.addIssue({ code: 'custom', message });
  });
}
