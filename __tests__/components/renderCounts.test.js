import { completeTask, editTaskText } from '../../src/store/actions/tasks';
import { createTexts, findTaskId } from '../support/storeHelpers';
import { changeOnOtherDevice, launchGroceries } from './support/launchApp';
import { getTaskRows, layOutTaskList } from './support/layout';
import { QUICK_ENTRY, getTaskTexts } from './support/queries';
import { advanceTime, finishTransitions } from './support/time';
import { changeText, toggleTask } from './support/userActions';

const TASK_COUNT = 2000;

let services;

/** A row's view receives a new `children` array exactly when the row renders. */
async function countRenderedRows(action) {
  const previousChildren = new Set(getTaskRows().map((row) => row.props.children));
  await action();
  return getTaskRows().filter((row) => !previousChildren.has(row.props.children)).length;
}

/** Lays the list out until it mounts no further rows. */
async function fillListWindow() {
  const previousRowCount = getTaskRows().length;
  await layOutTaskList({ listHeight: 620, rowHeight: 52, rowCount: TASK_COUNT });
  await finishTransitions();
  if (getTaskRows().length > previousRowCount) await fillListWindow();
}

describe('a list of 2,000 tasks', () => {
  beforeEach(async () => {
    services = await launchGroceries(createTexts(TASK_COUNT));
    await fillListWindow();
  });

  it('mounts more than a screen of rows, and at most 60', () => {
    expect(getTaskRows().length).toBeGreaterThan(20);
    expect(getTaskRows().length).toBeLessThanOrEqual(60);
  });

  it('renders no row for a keystroke', async () => {
    expect(await countRenderedRows(() => changeText(QUICK_ENTRY, 'M'))).toBe(0);
  });

  it('renders at most 3 rows for a tick, its hold and its push together', async () => {
    const rowCount = await countRenderedRows(async () => {
      await toggleTask('Task 2');
      await advanceTime(1500);
    });

    expect(getTaskTexts().slice(0, 2)).toEqual(['Task 1', 'Task 3']);
    expect(rowCount).toBeLessThanOrEqual(3);
  });

  it.each([
    ['edit', (store, taskId) => editTaskText(store, taskId, 'Milk'), 'Milk'],
    ['tick', completeTask, 'Task 3'],
  ])('renders at most 3 rows for a remote %s', async (_, changeTask, expectedText) => {
    const rowCount = await countRenderedRows(() =>
      changeOnOtherDevice(services, (store) => changeTask(store, findTaskId(store, 'Task 2'))),
    );

    expect(getTaskTexts()[1]).toBe(expectedText);
    expect(rowCount).toBeGreaterThan(0);
    expect(rowCount).toBeLessThanOrEqual(3);
  });
});
