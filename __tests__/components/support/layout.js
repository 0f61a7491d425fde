import { screen } from '@testing-library/react-native';
import { runAction } from './time';

/** Returns the host elements from `element` up to the root. */
export function getHostAncestors(element) {
  if (!element) return [];
  const ancestors = getHostAncestors(element.parent);
  return typeof element.type === 'string' ? [element, ...ancestors] : ancestors;
}

export function reportLayout(element, { y = 0, height }) {
  element.props.onLayout({
    nativeEvent: { layout: { x: 0, y, width: 390, height } },
    persist() {},
  });
}

export const getTaskRows = () => screen.queryAllByTestId('task-row');

/** Reports the layout of the task list and its mounted rows, which makes it mount its window. */
export function layOutTaskList({ listHeight, rowHeight, rowCount }) {
  const list = screen.getByTestId('task-list');
  return runAction(() => {
    reportLayout(list, { height: listHeight });
    getTaskRows().forEach((row, index) => {
      const cell = getHostAncestors(row).find(({ props }) => props.onLayout);
      reportLayout(cell, { y: index * rowHeight, height: rowHeight });
    });
    list.props.onContentSizeChange(390, rowCount * rowHeight);
  });
}
