import { ApiError, DEFAULT_SETTINGS, matchLanguage, type Profile } from '@rootling/domain';
import type { EndpointName, EndpointOutput, EndpointRequest } from '@rootling/domain/contracts';
import type { Adapters, RequestOptions } from '../interfaces';
import { Observable } from '../Observable';
import { RecordStore } from '../storage/RecordStore';
import { StoredValue } from '../storage/StoredValue';
import { trimLog } from '../storage/trimLog';
import { finishOpenQuiz } from '../study/quizAnswers';
import { StudyStore } from '../study/StudyStore';
import { moveGuestRecords } from './moveGuestRecords';
import { SyncScheduler } from './SyncScheduler';

const GUEST_OWNER_ID = 'guest';

type AccountAdapters = Pick<Adapters, 'storage' | 'api' | 'getMoment' | 'createId' | 'getDeviceLanguageTags'>;

export interface Session {
  sessionToken: string;
  profile: Profile;
  /** Set after a 401. The account's data and queue stay on the device until the learner signs in again. */
  isExpired?: boolean;
}

/** The data in use: the guest's, or an account's together with its sync. */
export interface Workspace {
  ownerId: string;
  store: StudyStore;
  sync?: SyncScheduler;
}

async function openStudyStore(adapters: AccountAdapters, ownerId: string): Promise<StudyStore> {
  const defaultSettings = { ...DEFAULT_SETTINGS, displayLang: matchLanguage(adapters.getDeviceLanguageTags()) };
  const store = new StudyStore(await RecordStore.open(adapters.storage, ownerId), adapters, defaultSettings);
  finishOpenQuiz(store);
  return store;
}

/** Who is using the app: it holds the session, and switches the workspace on signing in and out. */
export class Account {
  readonly workspace: Observable<Workspace>;

  private constructor(
    private readonly adapters: AccountAdapters,
    private readonly guestStore: StudyStore,
    readonly credentials: StoredValue<{ session: Session | null }>,
  ) {
    this.workspace = new Observable<Workspace>({ ownerId: GUEST_OWNER_ID, store: guestStore });
  }

  static async open(adapters: AccountAdapters): Promise<Account> {
    const credentials = await StoredValue.open<{ session: Session | null }>(adapters.storage, 'credentials', {
      session: null,
    });
    const guestStore = await openStudyStore(adapters, GUEST_OWNER_ID);
    trimLog(guestStore.records, 'guest');
    if (credentials.wasUnreadable) guestStore.records.hasUnreadableData.set(true);

    const account = new Account(adapters, guestStore, credentials);
    const uid = account.session?.profile.uid;
    if (uid) await account.activateAccountStore(uid, await openStudyStore(adapters, uid));
    return account;
  }

  get session(): Session | null {
    return this.credentials.get().session;
  }

  async callEndpoint<Name extends EndpointName>(
    name: Name,
    input: EndpointRequest<Name>,
    options?: RequestOptions,
  ): Promise<EndpointOutput<Name>> {
    const sessionToken = this.session?.sessionToken;
    try {
      return await this.adapters.api.callEndpoint(name, input, { sessionToken, ...options });
    } catch (error) {
      const isUnauthorized = error instanceof ApiError && error.code === 'unauthorized';
      if (isUnauthorized && this.session && this.session.sessionToken === (options?.sessionToken ?? sessionToken)) {
        this.credentials.set({ session: { ...this.session, isExpired: true } });
      }
      throw error;
    }
  }

  async signIn(session: Session): Promise<void> {
    const { uid } = session.profile;
    const current = this.workspace.get();
    finishOpenQuiz(current.store);
    if (current.sync && current.ownerId !== uid) {
      // The previous account leaves the device, unless that would lose changes that it could not send.
      await current.sync.syncNow();
      if (current.store.records.tables.pendingRecords.size === 0) await this.signOut();
    }
    const store = current.ownerId === uid ? current.store : await openStudyStore(this.adapters, uid);
    await this.credentials.update({ session });
    const sync = await this.activateAccountStore(uid, store);
    await sync.syncNow(current.sync ? undefined : (request) => this.callEndpoint('syncGuest', request, session));
  }

  /** Removes the account's data from this device, including anything unsent, and leaves an empty guest. */
  async signOut(): Promise<void> {
    const { store, sync } = this.workspace.get();
    if (!sync) return;
    // When this cannot reach the server, the session there runs out by itself.
    this.callEndpoint('signOut', {}).catch(() => undefined);
    await this.credentials.update({ session: null });
    sync.stop();
    this.guestStore.updateSettings(store.snapshot.get().settings);
    this.workspace.set({ ownerId: GUEST_OWNER_ID, store: this.guestStore });
    await store.records.deleteAllData();
  }

  async deleteAccount(): Promise<void> {
    await this.callEndpoint('deleteAccount', {});
    await this.signOut();
  }

  /** Stores what the server has said about the signed-in learner. */
  async updateProfile(changes: Partial<Profile>): Promise<void> {
    const { session } = this;
    if (!session || (changes.uid ?? session.profile.uid) !== session.profile.uid) return;
    await this.credentials.update({ session: { ...session, profile: { ...session.profile, ...changes } } });
  }

  /** Syncs and fetches the profile. It never rejects: the sync status shows any failure. */
  async refreshAccount(): Promise<void> {
    if (!this.session) return trimLog(this.guestStore.records, 'guest');
    await Promise.allSettled([
      this.workspace.get().sync?.syncNow(),
      this.callEndpoint('getProfile', {}).then(({ profile }) => this.updateProfile(profile)),
    ]);
  }

  /** Stops syncing and writing, for when another browser tab takes over. */
  close(): void {
    const { store, sync } = this.workspace.get();
    sync?.stop();
    store.records.close();
    this.guestStore.records.close();
  }

  private async activateAccountStore(uid: string, store: StudyStore): Promise<SyncScheduler> {
    this.workspace.get().sync?.stop();
    await moveGuestRecords(this.guestStore.records, store.records);
    // The token is fixed here, so that a sync still running after a change of account cannot write to the new one.
    const sessionToken = this.session?.sessionToken;
    const sync = new SyncScheduler(store.records, (request) =>
      this.callEndpoint('syncCards', request, { sessionToken }),
    );
    this.workspace.set({ ownerId: uid, store, sync });
    return sync;
  }
}
