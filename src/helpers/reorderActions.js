const REORDER_ACTIONS = [
  { name: 'moveUp', label: 'Move up', offset: -1 },
  { name: 'moveDown', label: 'Move down', offset: 1 },
];

/** Returns the accessibility props that replace dragging. `onShift` receives -1 or 1. */
export function getReorderActionProps(onShift) {
  return {
    accessibilityActions: REORDER_ACTIONS.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      onShift(REORDER_ACTIONS.find(({ name }) => name === nativeEvent.actionName).offset),
  };
}

/** Returns the rows that precede `row` once it is shifted by `offset`. */
export function getRowsBeforeShift(rows, row, offset) {
  const targetIndex = Math.max(0, rows.indexOf(row) + offset);
  return rows.filter((otherRow) => otherRow !== row).slice(0, targetIndex);
}
