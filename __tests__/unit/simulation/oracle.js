import { difference } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object';
import { MINUTE_MS } from '../../../src/helpers/durations';
import { TEST_USER } from '../../support/fakeAuth';
import { findSeenWrites, findWrittenRegisters, readRegisters } from './registers';

const TABLES = ['lists', 'tasks'];
const MAX_CLOCK_LEAD_MS = 5 * MINUTE_MS;
// One step changes a row at most this often, each time a millisecond after the last.
const MAX_STEP_DURATION_MS = 25;
const REORDER_ACTIONS = ['reorderList', 'reorderTask', 'dropIntoOneGap'];

function getRowsById(store) {
  const entries = TABLES.flatMap((table) => store.getEntries(table));
  return new Map(entries.map(({ row }) => [row.id, row]));
}

/** A write overrides the writes that its device had seen, and those that were certainly earlier. */
function overrides(write, otherWrite) {
  if (!write.isSaved || write.isVoidedByPurge) return false;
  return write.seenWrites.includes(otherWrite) || write.minTime > otherWrite.maxTime;
}

/**
 * Records what the users did, and checks that each register ends with the value of a write that no
 * other write overrides. It shares no code with the merge. Its exceptions are the conflicts that
 * docs/sync.md lists.
 */
export function createOracle(server) {
  const writesByRowId = new Map();
  const purgedRowIds = new Set();
  // The writes whose acknowledgement is not yet saved.
  let unsettledWrites = [];

  const getServerRows = () => TABLES.flatMap((table) => server.getRows(TEST_USER.uid, table));
  const isPurged = (id) => purgedRowIds.has(id) && !getServerRows().some((row) => row.id === id);

  /** After a purge, an unacknowledged edit can return the row without the changes made elsewhere. */
  function applyPurge(rowId) {
    const writes = writesByRowId.get(rowId);
    if (!writes.some((write) => write.isEdit && unsettledWrites.includes(write))) return;
    for (const write of writes) write.isVoidedByPurge ||= !write.isEdit || write.isAcknowledged;
  }

  function recordWrite({ device, action, previousRow, row }) {
    const earlierWrites = writesByRowId.get(row.id) ?? [];
    const registers = pick(readRegisters(row), findWrittenRegisters(previousRow, row));
    const isReorder = REORDER_ACTIONS.includes(action);
    if (isReorder) delete registers.isLive;
    // Deleting a list need not override a change of its task that the device had not seen.
    const isDeletedWithList = action === 'deleteList' && 'text' in row;
    const time = device.store.getNow();

    const write = {
      device,
      action,
      rowId: row.id,
      registers,
      isEdit: !isReorder && row.deletedAt === null,
      seenWrites: previousRow ? findSeenWrites(earlierWrites, previousRow) : [],
      // Bounds on the time that decides a conflict. The device's corrected clock can be clamped
      // down, or be moved past an earlier write of the row.
      minTime: isDeletedWithList ? -Infinity : Math.min(time, Date.now() + MAX_CLOCK_LEAD_MS),
      maxTime: Math.max(
        time + MAX_STEP_DURATION_MS,
        ...earlierWrites.map(({ maxTime }) => maxTime + MAX_STEP_DURATION_MS),
      ),
    };
    writesByRowId.set(row.id, [...earlierWrites, write]);
    unsettledWrites.push(write);
    if (isPurged(row.id)) applyPurge(row.id);
  }

  function assertRow(rowId, writes, serverRow) {
    const registers = serverRow ? readRegisters(serverRow) : { isLive: { value: false } };
    if (!serverRow && !writes.some((write) => write.isSaved)) return;

    for (const [name, { value }] of Object.entries(registers)) {
      const candidates = writes.filter((write) => name in write.registers);
      const allowedValues = candidates
        .filter((candidate) => !candidates.some((write) => overrides(write, candidate)))
        .map((candidate) => candidate.registers[name].value);
      if (!allowedValues.includes(value)) {
        throw new Error(`${name} of row ${rowId} is ${value}, not one of [${allowedValues}].`);
      }
    }
  }

  return {
    purgedRowIds,

    /** Calls `runAction` and records each row that it changes on `device`. */
    recordAction(device, action, runAction) {
      // Undo starts from the row that its action left if the device has dropped that row since.
      const undoableRows = device.undoableChanges.map(({ changedRow: row }) => [row.id, row]);
      const previousRows = new Map([...undoableRows, ...getRowsById(device.store)]);
      runAction();
      for (const [id, row] of getRowsById(device.store)) {
        const previousRow = previousRows.get(id);
        if (row !== previousRow) recordWrite({ device, action, previousRow, row });
      }
    },

    /** Follows each step. Unless its disk is full, a device has by then saved what it holds. */
    recordProgress(device) {
      const pendingIds = new Set(device.store.getPendingEntries().map(({ row }) => row.id));
      const writes = unsettledWrites.filter((write) => write.device === device);
      for (const write of writes) write.isAcknowledged ||= !pendingIds.has(write.rowId);
      if (device.isDiskFull) return;

      for (const write of writes) write.isSaved ||= !write.isInterrupted;
      const settledWrites = writes.filter((write) => !pendingIds.has(write.rowId));
      unsettledWrites = difference(unsettledWrites, settledWrites);
    },

    recordCrash(device) {
      for (const write of unsettledWrites.filter((write) => write.device === device)) {
        write.isInterrupted = true;
      }
    },

    recordPurge(rowIds) {
      for (const rowId of rowIds) {
        purgedRowIds.add(rowId);
        applyPurge(rowId);
      }
    },

    assertOutcome() {
      const serverRows = new Map(getServerRows().map((row) => [row.id, row]));
      expect([...writesByRowId.keys()]).toEqual(expect.arrayContaining([...serverRows.keys()]));
      for (const [rowId, writes] of writesByRowId) assertRow(rowId, writes, serverRows.get(rowId));
    },
  };
}
