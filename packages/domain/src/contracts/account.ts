import { z } from 'zod';
import { HANDLE_PATTERN, normalizeHandle, normalizeSignInCode, type Profile } from '../account';
import { normalizeText } from '../text';
import { emptySchema, type Endpoint } from './endpoint';
import { createTextSchema, languageSchema } from './primitives';
import { studySettingsSchema } from './sync';

const emailSchema = z.string().max(320).overwrite(normalizeText).pipe(z.email());
const handleQuerySchema = createTextSchema(100).overwrite(normalizeHandle);
const handleSchema = handleQuerySchema.regex(HANDLE_PATTERN, 'must be 3 to 20 characters from a-z, 0-9 and underscore');

const publicProfileSchema = z.object({
  uid: z.uuid(),
  handle: z.string(),
  rating: z.int(),
  weeklyPoints: z.int(),
});
export const aiUsageSchema = z.object({ day: z.iso.date(), count: z.int(), limit: z.int() });

const profileSchema: z.ZodType<Profile> = z
  .object({
    ...publicProfileSchema.shape,
    ...studySettingsSchema.shape,
    startBand: z.int(),
    premium: z.boolean(),
    createdAt: z.int(),
    followerCount: z.int(),
    followingCount: z.int(),
    aiUsage: aiUsageSchema,
  })
  .meta({ id: 'Profile' });

const sessionSchema = z.object({ sessionToken: z.string(), profile: profileSchema });
const profileReplySchema = z.object({ profile: profileSchema });
const pageRequestSchema = z.object({ after: createTextSchema(20).optional().describe('`next` of the previous page') });
const userPageSchema = z.object({
  users: z.array(publicProfileSchema.extend({ isFollowed: z.boolean() })),
  next: z.string().nullable(),
});

export type UserPage = z.output<typeof userPageSchema>;

export const accountEndpoints = {
  requestSignInMail: {
    method: 'post',
    path: '/auth/email',
    access: 'public',
    summary: 'Mails a one-time link and code. Known and unknown addresses get the same answer.',
    input: z.object({ email: emailSchema, lang: languageSchema.default('en') }),
    output: emptySchema,
  },
  verifySignIn: {
    method: 'post',
    path: '/auth/verify',
    access: 'public',
    summary: "Exchanges the link's token, or the address and its code, for a session.",
    input: z.union(
      [
        z.object({ token: createTextSchema(200).trim() }),
        z.object({ email: emailSchema, code: createTextSchema(40).overwrite(normalizeSignInCode) }),
      ],
      'expected either token, or email and code',
    ),
    output: sessionSchema,
  },
  signInWithApple: {
    method: 'post',
    path: '/auth/apple',
    access: 'public',
    summary:
      "Exchanges an Apple identity token for a session. The token's nonce must be the SHA-256, in hex, of `nonce`.",
    input: z.object({ identityToken: createTextSchema(8000), nonce: createTextSchema(200) }),
    output: sessionSchema,
  },
  signOut: {
    method: 'delete',
    path: '/auth/session',
    summary: 'Ends the session.',
    input: emptySchema,
    output: emptySchema,
  },
  getProfile: {
    method: 'get',
    path: '/me',
    summary: "Gives the learner's profile.",
    input: emptySchema,
    output: profileReplySchema,
  },
  updateProfile: {
    method: 'patch',
    path: '/me',
    summary: 'Changes the handle. Study settings change through sync.',
    input: z.strictObject({ handle: handleSchema }),
    output: profileReplySchema,
  },
  deleteAccount: {
    method: 'delete',
    path: '/me',
    summary: "Deletes the account and all of the learner's data.",
    input: emptySchema,
    output: emptySchema,
  },
  verifyPurchase: {
    method: 'post',
    path: '/me/purchases',
    summary: "Sets `premium` if the server's purchase verifier accepts the store's receipt.",
    input: z.object({ receipt: createTextSchema(50_000).min(1) }),
    output: profileReplySchema,
  },
  checkHandle: {
    method: 'get',
    path: '/handles/:handle',
    summary: 'Says whether the learner could take a handle.',
    input: z.object({ handle: handleSchema }),
    output: z.object({ available: z.boolean() }),
  },
  searchUsers: {
    method: 'get',
    path: '/users',
    summary: 'Lists other learners whose handle starts with `handle`.',
    input: pageRequestSchema.extend({ handle: handleQuerySchema.min(1) }),
    output: userPageSchema,
  },
  listFollowing: {
    method: 'get',
    path: '/me/following',
    summary: 'Lists whom the learner follows.',
    input: pageRequestSchema,
    output: userPageSchema,
  },
  listFollowers: {
    method: 'get',
    path: '/me/followers',
    summary: "Lists the learner's followers.",
    input: pageRequestSchema,
    output: userPageSchema,
  },
  followUser: {
    method: 'post',
    path: '/follows',
    summary: 'Follows another learner.',
    input: z.object({ uid: z.uuid().toLowerCase() }),
    output: emptySchema,
  },
  unfollowUser: {
    method: 'delete',
    path: '/follows/:uid',
    summary: 'Stops following a learner.',
    input: z.object({ uid: z.uuid() }),
    output: emptySchema,
  },
} as const satisfies Record<string, Endpoint>;
