import { z } from 'zod';
import { LANGUAGES } from '../languages';

/** A string that PostgreSQL can store in `text` and `jsonb`. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength)
    .refine((text) => !/[\0\p{Cs}]/u.test(text), 'must not contain a NUL character or an unpaired surrogate');
}

export const languageSchema = z.enum(LANGUAGES);
export const bandSchema = z.int().min(1).max(6);
export const entryIdSchema = z
  .string()
  .max(64)
  .regex(/^[a-z][a-z0-9-]*$/, 'must consist of lower-case letters, digits and hyphens');

/** Milliseconds since the Unix epoch, within the range of `Date`. */
export const timestampSchema = z.int().min(0).max(8.64e15);

/** Formats a failed parse as "path: reason", one clause per issue. */
export function formatIssues(error: z.ZodError): string {
  return error.issues
    .slice(0, 5)
    .map((issue) => (issue.path.length > 0 ? `${issue.path.join('.')}: ${issue.message}` : issue.message))
    .join('; ');
}
