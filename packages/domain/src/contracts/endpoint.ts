import { z } from 'zod';
import { ERROR_STATUSES, type ErrorCode } from '../errors';

export interface Endpoint {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** An Express-style path. Each `:name` is filled from the input field of that name. */
  path: string;
  summary: string;
  /** An endpoint without `access` requires a learner's session. */
  access?: 'public' | 'admin';
  /** Path parameters together with the query (GET and DELETE) or the body (other methods). */
  input: z.ZodType;
  output: z.ZodType;
  /** Makes the request multipart, with one file beside the input fields. */
  upload?: { field: string; maxBytes: number };
  /** The media type of a reply that is not JSON. */
  replyType?: string;
}

export const emptySchema = z.object({});

export const errorBodySchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[]),
  message: z.string(),
});

/** Query values arrive as strings. */
export function createQueryIntegerSchema(min: number, max: number): z.ZodCoercedNumber<number> {
  return z.coerce.number<number>().int().min(min).max(max);
}
