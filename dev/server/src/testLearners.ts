import { insertFollow, startSession, updateHandle, type ServerContext } from '@rootling/api';
import type { EndpointOutput } from '@rootling/domain/contracts';

export type TestLearner = EndpointOutput<'verifySignIn'> & { email: string };

/** Creates or signs in the learner `handle`, whose address is `handle@example.com`. */
export async function signInTestLearner(context: ServerContext, handle: string): Promise<TestLearner> {
  const email = `${handle}@example.com`;
  const { sessionToken, profile } = await startSession(context, { column: 'email', value: email });
  await updateHandle(context.database, profile.uid, handle);
  return { email, sessionToken, profile: { ...profile, handle } };
}

export async function followEachOther(
  { database }: ServerContext,
  first: TestLearner,
  second: TestLearner,
): Promise<void> {
  await insertFollow(database, first.profile.uid, second.profile.uid);
  await insertFollow(database, second.profile.uid, first.profile.uid);
}
