import type { AuthResponse, LoginBody, RegisterBody, User } from '@third-exit/core/api';
import type { PlatformAdapters } from '../../platform/adapters';
import { createChangeNotifier } from '../../utils/createChangeNotifier';
import { reportUnexpectedError } from '../../utils/reportUnexpectedError';
import { type ApiClient, createApiClient } from '../api/apiClient';
import { hasErrorCode } from '../api/apiError';
import { clearStorageScope } from '../storage/storedValue';
import { type Account, storedAccount } from './accountStorage';
import { getInstallationId } from './installationId';

export type SignedOutReason = 'tokenRejected' | 'biometricsChanged' | 'dataDeleted' | 'deletionUnconfirmed';

interface SignedOutState {
  status: 'signedOut';
  reason?: SignedOutReason;
  /** True while a token is stored behind biometrics. */
  canUnlock: boolean;
}

export interface SignedInState extends Account {
  status: 'signedIn';
  token: string;
  api: ApiClient;
  /** Set by a 401. Navigation then calls `discardToken`, once no Drive is in progress. */
  isTokenRejected: boolean;
}

export type AuthState = { status: 'loading' } | SignedOutState | SignedInState;

export interface SignInDetails extends AuthResponse {
  /** True after a password reset, which revokes every earlier token. */
  isStoredTokenRevoked?: boolean;
}

type AuthAdapters = Pick<PlatformAdapters, 'apiUrl' | 'fetch' | 'credentials' | 'tileStore' | 'crashReporter'>;

/** Holds who is signed in, and keeps the keychain and the phone's storage consistent with it. */
export class AuthStore {
  /** A client with no token, for the `/auth` endpoints. */
  readonly anonymousApi: ApiClient;
  private state: AuthState = { status: 'loading' };
  private readonly notifier = createChangeNotifier();

  constructor(private readonly adapters: AuthAdapters) {
    this.anonymousApi = createApiClient({ apiUrl: adapters.apiUrl, fetch: adapters.fetch });
  }

  readonly getState = (): AuthState => this.state;

  readonly subscribe = this.notifier.subscribe;

  /** Restores the previous sign-in, with one biometric prompt if one-touch sign-in is on. It needs no network. */
  async restoreAccount(): Promise<void> {
    try {
      this.setState(await this.readStoredState());
    } catch (error) {
      this.adapters.crashReporter.recordError(error);
      this.setState({ status: 'signedOut', canUnlock: false });
    }
  }

  async logIn(body: LoginBody): Promise<AuthResponse> {
    return this.anonymousApi.logIn({ ...body, installationId: await getInstallationId() });
  }

  async registerUser(body: RegisterBody): Promise<AuthResponse> {
    return this.anonymousApi.registerUser({ ...body, installationId: await getInstallationId() });
  }

  /** Stores the result of `logIn` or `registerUser`, and opens the signed-in screens. */
  async signIn({ token, user, isStoredTokenRevoked = false }: SignInDetails): Promise<void> {
    const { credentials } = this.adapters;
    const previousAccount = await storedAccount.read();
    const isSameUser = previousAccount?.user.id === user.id;
    if (!isSameUser) await this.clearUserData();

    // Replacing a protected token shows a prompt, so a valid one is kept for a user who has just dismissed it.
    const hasProtectedToken = this.state.status === 'signedOut' && this.state.canUnlock && !isStoredTokenRevoked;
    const wasOneTouchEnabled = isSameUser && previousAccount.isOneTouchEnabled;
    const isOneTouchEnabled = wasOneTouchEnabled && (hasProtectedToken || (await credentials.protectToken(token)));
    if (!isOneTouchEnabled) await credentials.saveToken(token);

    const account = { user, isOneTouchEnabled };
    await storedAccount.write(account);
    this.setState(this.createSignedInState(account, token));
  }

  /** Stores the server's latest copy of the user. A response that arrives after sign-out is ignored. */
  async setUser(user: User): Promise<void> {
    if (this.state.status === 'signedIn' && this.state.user.id === user.id) await this.updateAccount({ user });
  }

  /** Resolves to false, and changes nothing, when the biometric prompt fails. */
  async setOneTouchEnabled(isEnabled: boolean): Promise<boolean> {
    if (this.state.status !== 'signedIn') return false;
    const { credentials } = this.adapters;
    if (!isEnabled) await credentials.saveToken(this.state.token);
    else if (!(await credentials.protectToken(this.state.token))) return false;
    await this.updateAccount({ isOneTouchEnabled: isEnabled });
    return true;
  }

  /** Returns to Sign in after a 401. Stored routes and pending sessions stay for the same user's next sign-in. */
  async discardToken(): Promise<void> {
    this.setState({ status: 'signedOut', reason: 'tokenRejected', canUnlock: false });
    await this.adapters.credentials.clear().catch(this.adapters.crashReporter.recordError);
  }

  /** Works offline, so it does not wait for the server to revoke the token. */
  async signOut(): Promise<void> {
    if (this.state.status !== 'signedIn') return;
    this.state.api.logOut().catch((error) => reportUnexpectedError(this.adapters.crashReporter, error));
    await this.removeAccountFromPhone();
  }

  /** Rejects, and changes nothing on the phone, when the request can be repeated. */
  async deleteAccount(): Promise<void> {
    if (this.state.status !== 'signedIn') return;
    try {
      await this.state.api.requestDeletion();
    } catch (error) {
      if (!hasErrorCode(error, 'unauthenticated')) throw error;
      // Either the token expired, or an earlier request deleted the account and its response was lost.
      return this.removeAccountFromPhone('deletionUnconfirmed');
    }
    await this.removeAccountFromPhone('dataDeleted');
  }

  private async removeAccountFromPhone(reason?: SignedOutReason): Promise<void> {
    // The signed-in screens unmount first, which stops their downloads and writes.
    this.setState({ status: 'loading' });
    await this.clearUserData().catch(this.adapters.crashReporter.recordError);
    this.setState({ status: 'signedOut', reason, canUnlock: false });
  }

  private async readStoredState(): Promise<AuthState> {
    const account = await storedAccount.read();
    if (!account) {
      // The iOS keychain survives a reinstall, and a sign-out can be interrupted. Both leave data with no owner.
      await this.clearUserData();
      return { status: 'signedOut', canUnlock: false };
    }
    if (account.isOneTouchEnabled) return this.unlockAccount(account);
    const token = await this.adapters.credentials.readToken();
    return token ? this.createSignedInState(account, token) : { status: 'signedOut', canUnlock: false };
  }

  private async unlockAccount(account: Account): Promise<AuthState> {
    const result = await this.adapters.credentials.unlockToken();
    switch (result.status) {
      case 'unlocked':
        return this.createSignedInState(account, result.token);
      case 'failed':
        return { status: 'signedOut', canUnlock: true };
      case 'invalidated':
        return { status: 'signedOut', reason: 'biometricsChanged', canUnlock: false };
    }
  }

  private createSignedInState(account: Account, token: string): SignedInState {
    const { apiUrl, fetch } = this.adapters;
    const api = createApiClient({ apiUrl, fetch, token, onUnauthorized: () => this.markTokenRejected(token) });
    return { status: 'signedIn', ...account, token, api, isTokenRejected: false };
  }

  private markTokenRejected(token: string): void {
    if (this.state.status === 'signedIn' && this.state.token === token) {
      this.setState({ ...this.state, isTokenRejected: true });
    }
  }

  private async updateAccount(changes: Partial<Account>): Promise<void> {
    if (this.state.status !== 'signedIn') return;
    const state = { ...this.state, ...changes };
    this.setState(state);
    await storedAccount.write({ user: state.user, isOneTouchEnabled: state.isOneTouchEnabled });
  }

  private async clearUserData(): Promise<void> {
    // The account goes first: if the rest is interrupted, the next launch or sign-in finds no owner and repeats it.
    await storedAccount.remove();
    await Promise.all([this.adapters.credentials.clear(), clearStorageScope('user'), this.adapters.tileStore.clear()]);
  }

  private setState(state: AuthState): void {
    this.state = state;
    this.notifier.notifyListeners();
  }
}
