import { createStore } from 'zustand/vanilla';
import { loadAccountData } from './accountStorage';
import { createRowStore } from './rowStore';
import { getAccountKey } from './storageFormat';
import { createStorageWriter } from './storageWriter';

// Android cannot read a value over 2 MB, and JSON needs up to 6 bytes for a code unit.
const MAX_STORED_DRAFT_LENGTH = 300_000;

/** Opens the local store of the account `uid`: its rows, sync state and quick-entry drafts. */
export async function openAccountStore({ storage, clock, createId }, uid) {
  const storedData = await loadAccountData(storage, uid, clock.now());

  // Rows are read through the row store's queries; `revision` only tells subscribers to read again.
  const state = createStore(() => ({
    revision: 0,
    queueRevision: 0,
    saveError: null,
    syncState: storedData.syncState,
  }));
  const drafts = createStore(() => storedData.drafts);

  let isWriteRequired = false;

  const writer = createStorageWriter(storage, (saveError) => {
    if (saveError !== state.getState().saveError) state.setState({ saveError });
  });

  const rowStore = createRowStore(storedData.pagesByTable, {
    onPageChange: (table, pageIndex, page) =>
      writer.scheduleWrite(getAccountKey(uid, table, pageIndex), page),
    onChange: ({ isChangeQueued }) =>
      state.setState(({ revision, queueRevision }) => ({
        revision: revision + 1,
        queueRevision: isChangeQueued ? queueRevision + 1 : queueRevision,
      })),
  });

  const getSyncState = () => state.getState().syncState;

  /** A stored `lastPulledAt` never runs ahead of the stored rows. */
  function updateSyncState(fields) {
    const syncState = { ...getSyncState(), ...fields };
    state.setState({ syncState });
    writer.scheduleWrite(getAccountKey(uid, 'syncState'), syncState, { dependsOnPages: true });
  }

  /** A submitted draft stays in storage until its task is stored. */
  function setDraft(listId, text) {
    drafts.setState({ [listId]: text });
    const storedText = text.slice(0, MAX_STORED_DRAFT_LENGTH);
    writer.scheduleWrite(getAccountKey(uid, 'drafts', listId), storedText, {
      dependsOnPages: true,
    });
  }

  /**
   * Waits for the storage write. With a full disk the server is the only safe copy, so a failure
   * stops a push only after `requireWriteBeforePush`.
   */
  async function prepareForPush() {
    await writer.flush();
    const { saveError } = state.getState();
    if (saveError && isWriteRequired) throw saveError;
    isWriteRequired = false;
  }

  /** Returns the device time, corrected to the server's clock. */
  const getNow = () => clock.now() + getSyncState().clockOffset;

  return {
    ...rowStore,
    uid,
    state,
    drafts,
    hasDamagedPages: storedData.hasDamagedPages,
    createId,
    createPendingChange: (hasEdit) => ({
      id: createId(),
      queuedAt: getNow(),
      attempts: 0,
      hasEdit,
    }),
    getNow,
    getSyncState,
    updateSyncState,
    getDraft: (listId) => drafts.getState()[listId] ?? '',
    setDraft,
    requireWriteBeforePush() {
      isWriteRequired = true;
    },
    prepareForPush,
    flushWrites: writer.flush,
    close: writer.close,
  };
}
