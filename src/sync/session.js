import { Mutex } from 'es-toolkit/promise';
import { createStore } from 'zustand/vanilla';
import { removeAccountData } from '../store/accountStorage';
import { openAccountStore } from '../store/accountStore';
import { createDeviceStore } from '../store/deviceStore';
import { createSignIn } from './signIn';
import { startSyncEngine } from './syncEngine';

/**
 * Decides whose data is open on this device. The stored account opens without waiting for the
 * network, and its data is removed only by `signOut` or by a switch to another account.
 */
export function createSession(services) {
  const { auth, storage, clock, connectivity } = services;
  const device = createDeviceStore(storage);
  const { getLastMethod, ...signInActions } = createSignIn(services, device);
  const state = createStore(() => ({
    isLoaded: false,
    storageError: null,
    // { store, sync } of the open account.
    workspace: null,
    isReauthenticating: false,
    // A user who signed in while another account has unsent changes, until that is decided.
    conflictingUser: null,
  }));
  const transitionMutex = new Mutex();
  let unsubscribeFromAuth;

  const getWorkspace = () => state.getState().workspace;

  async function runTransition(transition) {
    await transitionMutex.acquire();
    try {
      await transition();
    } catch (storageError) {
      unsubscribeFromAuth?.();
      state.setState({ storageError, isLoaded: true });
    } finally {
      transitionMutex.release();
    }
  }

  async function openWorkspace(uid) {
    const store = await openAccountStore(services, uid);
    const remote = services.createRemote(uid);
    const sync = startSyncEngine({ store, remote, connectivity, clock });
    state.setState({ workspace: { store, sync } });
  }

  async function closeWorkspace() {
    const workspace = getWorkspace();
    state.setState({ workspace: null, isReauthenticating: false, conflictingUser: null });
    workspace?.sync.stop();
    await workspace?.store.close();
  }

  async function removeAccount() {
    const { account } = device.state.getState();
    await closeWorkspace();
    if (account) await removeAccountData(storage, account.uid);
    device.update({ account: null, openListId: null });
  }

  async function activateUser({ uid, email }) {
    if (getWorkspace() && getWorkspace().store.uid !== uid) await removeAccount();
    const signInMethod = getLastMethod() ?? device.state.getState().account?.signInMethod ?? null;
    device.update({ account: { uid, email, signInMethod }, emailCodeRequest: null });
    state.setState({ isReauthenticating: false, conflictingUser: null });
    const sync = getWorkspace()?.sync;
    if (!sync) await openWorkspace(uid);
    else if (sync.state.getState().status === 'signInRequired') sync.syncNow();
  }

  async function handleAuthChange(user) {
    const { store, sync } = getWorkspace() ?? {};
    if (!user) {
      state.setState({ conflictingUser: null });
      // The sync fails as unauthenticated, and its status asks for a sign-in.
      sync?.syncNow();
    } else if (store && store.uid !== user.uid && store.getPendingChangeCount() > 0) {
      state.setState({ conflictingUser: user, isReauthenticating: true });
    } else {
      await activateUser(user);
    }
  }

  /** Reads the device's data. It can be called again after a `storageError`. */
  function start() {
    return runTransition(async () => {
      await device.load();
      const { account } = device.state.getState();
      if (account && !getWorkspace()) await openWorkspace(account.uid);
      state.setState({ isLoaded: true, storageError: null });
      unsubscribeFromAuth = auth.subscribe((user) => runTransition(() => handleAuthChange(user)));
    });
  }

  function stop() {
    return runTransition(async () => {
      unsubscribeFromAuth?.();
      await getWorkspace()?.store.flushWrites();
      await closeWorkspace();
    });
  }

  /** Ends what remains of the expired session, so that the next sign-in is reported as a change. */
  async function startReauthentication() {
    await auth.signOut();
    state.setState({ isReauthenticating: true });
  }

  /** Discards unsent changes: the caller syncs first and warns about any that remain. */
  async function signOut() {
    await auth.signOut();
    await runTransition(removeAccount);
  }

  async function deleteAccount() {
    if (await auth.deleteAccount()) await signOut();
  }

  return {
    state,
    device,
    start,
    stop,
    ...signInActions,
    startReauthentication,
    cancelReauthentication: () => state.setState({ isReauthenticating: false }),
    confirmAccountSwitch: (user) => runTransition(() => activateUser(user)),
    cancelAccountSwitch: () => auth.signOut(),
    signOut,
    deleteAccount,
  };
}
