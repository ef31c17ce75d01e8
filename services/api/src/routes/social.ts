import { ApiError } from '@rootling/domain';
import { deleteFollow, insertFollow, listFollowers, listFollowing } from '../models/follows';
import { searchUsers } from '../models/users';
import type { ServerContext } from '../services/context';
import type { Handlers } from './handlers';

export function createSocialHandlers({
  database,
  getTime,
}: ServerContext): Handlers<'searchUsers' | 'listFollowing' | 'listFollowers' | 'followUser' | 'unfollowUser'> {
  return {
    searchUsers: ({ handle, after }, { uid }) =>
      searchUsers(database, handle, { viewerUid: uid, after, now: getTime() }),
    listFollowing: ({ after }, { uid }) => listFollowing(database, { viewerUid: uid, after, now: getTime() }),
    listFollowers: ({ after }, { uid }) => listFollowers(database, { viewerUid: uid, after, now: getTime() }),

    async followUser(followee, { uid }) {
      if (followee.uid === uid) throw new ApiError('cannot_follow_self', "uid must not be the learner's own");
      if (!(await insertFollow(database, uid, followee.uid)))
        throw new ApiError('not_found', `No user has the uid ${followee.uid}`);
      return {};
    },

    async unfollowUser(followee, { uid }) {
      await deleteFollow(database, uid, followee.uid);
      return {};
    },
  };
}
