import { fireEvent, screen } from '@testing-library/react-native';
import { launchGroceries, restartApp } from './support/launchApp';
import { getTaskTexts } from './support/queries';
import { advanceTime, finishTransitions, runAction } from './support/time';
import { changeSystemState, pressButton, pressControl, toggleTask } from './support/userActions';

let services;

beforeEach(async () => {
  services = await launchGroceries(['A', 'B', 'C']);
});

describe('ticking a task', () => {
  it('updates the count at once', async () => {
    await toggleTask('A');

    expect(screen.getByText('2 pending')).toBeOnTheScreen();
  });

  it('is saved before the hold ends', async () => {
    await toggleTask('A');
    await restartApp(services);

    expect(getTaskTexts()).toEqual(['B', 'C', '✓ A']);
  });

  it('holds the row for 600 ms, then moves it to the end', async () => {
    await toggleTask('A');
    await advanceTime(599);
    expect(getTaskTexts()).toEqual(['✓ A', 'B', 'C']);

    await advanceTime(1);
    expect(getTaskTexts()).toEqual(['B', 'C', '✓ A']);
  });

  it('restarts one shared hold', async () => {
    await toggleTask('B');
    await advanceTime(500);
    await toggleTask('A');
    await advanceTime(599);
    expect(getTaskTexts()).toEqual(['✓ A', '✓ B', 'C']);

    await advanceTime(1);
    expect(getTaskTexts()).toEqual(['C', '✓ B', '✓ A']);
  });

  it('is undone at the same index by a second tap during the hold', async () => {
    await toggleTask('A');
    await advanceTime(200);
    await toggleTask('A');
    await advanceTime(600);

    expect(getTaskTexts()).toEqual(['A', 'B', 'C']);
    expect(screen.queryByText('Completed “A”')).toBeNull();
  });

  it('reopens it at the end of the open tasks after the hold', async () => {
    await toggleTask('A');
    await advanceTime(600);
    await toggleTask('A');
    await advanceTime(600);

    expect(getTaskTexts()).toEqual(['B', 'C', 'A']);
  });
});

describe('haptics', () => {
  it('accompany a tick', async () => {
    await toggleTask('A');

    expect(services.haptics.playedHaptics).toEqual(['tick']);
  });

  it('accompany the start of a drag', async () => {
    await runAction(() => fireEvent(screen.getByRole('checkbox', { name: 'A' }), 'longPress'));
    await finishTransitions();

    expect(services.haptics.playedHaptics).toEqual(['dragStart']);
  });

  it('are silent once the setting is off', async () => {
    await pressButton('Back');
    await pressButton('Settings');
    await pressControl('switch', 'Haptics');
    await pressButton('Back');
    await pressButton(/^Groceries,/);
    await toggleTask('A');

    expect(services.haptics.playedHaptics).toEqual([]);
  });
});

describe('the snackbar', () => {
  it.each([
    [6000, false],
    [30_000, true],
  ])(
    'stays for %i ms if isScreenReaderEnabled is %s',
    async (durationMs, isScreenReaderEnabled) => {
      await changeSystemState({ isScreenReaderEnabled });
      await toggleTask('A');
      await advanceTime(durationMs - 1);
      expect(screen.getByText('Completed “A”')).toBeOnTheScreen();

      await advanceTime(1);
      expect(screen.queryByText('Completed “A”')).toBeNull();
    },
  );

  it('gives a newer notice its full time', async () => {
    await toggleTask('A');
    await advanceTime(5000);
    await toggleTask('B');
    await advanceTime(5999);

    expect(screen.getByText('Completed “B”')).toBeOnTheScreen();
  });

  it('undoes a change that has synced, after the screen was left', async () => {
    await toggleTask('A');
    await advanceTime(2000);
    await pressButton('Back');
    await pressButton('Undo');

    expect(screen.getByRole('button', { name: 'Groceries, 3 pending, A' })).toBeOnTheScreen();
  });
});
