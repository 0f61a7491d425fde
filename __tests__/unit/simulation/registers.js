const STATE_FIELDS = [
  'status',
  'listId',
  'completedAt',
  'archivedAt',
  'originListId',
  'originListName',
];

/**
 * The oracle models a row as four last-write-wins registers. It uses `version` only to recognize a
 * write that has reached another device, and never to order writes.
 */
export function readRegisters(row) {
  return {
    text: { value: row.text ?? row.name, version: row.textUpdatedAt },
    position: { value: row.position, version: row.positionUpdatedAt },
    state: { value: STATE_FIELDS.map((field) => row[field]).join(), version: row.stateUpdatedAt },
    isLive: { value: row.deletedAt === null, version: row.updatedAt },
  };
}

/** Returns the names of the registers that differ between two versions of a row. */
export function findWrittenRegisters(previousRow, row) {
  const previousRegisters = previousRow && readRegisters(previousRow);
  return Object.entries(readRegisters(row))
    .filter(([name, { value, version }]) => {
      const previous = previousRegisters?.[name];
      return value !== previous?.value || version !== previous?.version;
    })
    .map(([name]) => name);
}

/** Returns the writes that a device has seen, judging by the `row` that it holds. */
export function findSeenWrites(writes, row) {
  return Object.entries(readRegisters(row)).flatMap(([name, { value, version }]) => {
    const candidates = writes.filter((write) => write.registers[name]?.value === value);
    // A clamp changes the version, but a value that only one write has still identifies it.
    if (candidates.length === 1) return candidates;
    return candidates.filter((write) => write.registers[name].version === version);
  });
}
