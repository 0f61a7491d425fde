import { screen } from '@testing-library/react-native';
import { TEST_USER, createUser } from '../support/fakeAuth';
import { interceptors } from '../support/fakeNetwork';
import { addTexts } from '../support/storeHelpers';
import { changeOnOtherDevice, launchGroceries, restartApp } from './support/launchApp';
import { getTaskTexts, queryHeading } from './support/queries';
import { advanceUntil, finishTransitions, runAction } from './support/time';
import { changeSystemState, pressButton, toggleTask } from './support/userActions';

const OFFLINE_PILL = 'Offline – changes saved on this device';
const ERROR_PILL = 'Sync error – tap for details';
const SAVE_ERROR_PILL = 'Can’t save – free up storage';
const SIGN_IN_PILL = 'Sign in again to sync';

let services;

const getServerStatuses = () =>
  services.server.getRows(TEST_USER.uid, 'tasks').map((task) => task.status);

beforeEach(async () => {
  services = await launchGroceries(['Milk']);
});

describe('the background', () => {
  it('sends an unsent change without waiting for the debounce', async () => {
    await toggleTask('Milk');
    expect(getServerStatuses()).toEqual(['open']);

    await changeSystemState({ appState: 'background' });
    expect(getServerStatuses()).toEqual(['completed']);
  });

  it('receives nothing until the app is active again', async () => {
    await changeSystemState({ appState: 'background' });
    await changeOnOtherDevice(services, (store) =>
      addTexts(store, store.getLists()[0].id, ['Eggs']),
    );
    expect(getTaskTexts()).toEqual(['Milk']);

    await changeSystemState({ appState: 'active' });
    expect(getTaskTexts()).toEqual(['Milk', 'Eggs']);
  });
});

describe('a lost connection', () => {
  it('shows a pill until it returns', async () => {
    await runAction(() => services.network.setIsOnline(false));
    expect(screen.getByRole('button', { name: OFFLINE_PILL })).toBeOnTheScreen();

    await runAction(() => services.network.setIsOnline(true));
    expect(screen.queryByText(OFFLINE_PILL)).toBeNull();
  });
});

describe('a full disk', () => {
  beforeEach(async () => {
    services.storage.setIsDiskFull(true);
    await toggleTask('Milk');
  });

  it('shows a pill that leads to an explanation', async () => {
    await pressButton(SAVE_ERROR_PILL);

    expect(screen.getByText('Can’t save on this device')).toBeOnTheScreen();
  });

  it('saves the change once there is room', async () => {
    services.network.setInterceptor(interceptors.hang);
    services.storage.setIsDiskFull(false);
    await advanceUntil(() => !screen.queryByText(SAVE_ERROR_PILL));
    await restartApp(services);

    expect(getTaskTexts()).toEqual(['✓ Milk']);
  });
});

describe('a server that refuses five pushes', () => {
  beforeEach(async () => {
    services.network.setInterceptor(interceptors.refuseWrites);
    await toggleTask('Milk');
    await advanceUntil(() => screen.queryByText(ERROR_PILL), 60_000);
    await pressButton(ERROR_PILL);
  });

  it('shows Error with its message and the unsent count', () => {
    expect(screen.getByText('Error')).toBeOnTheScreen();
    expect(screen.getByText('The server refused the request. 1 unsent change')).toBeOnTheScreen();
  });

  it('receives the change through Sync now once it has recovered', async () => {
    services.network.setInterceptor(interceptors.pass);
    await pressButton('Sync now');

    expect(screen.getByText('Synced')).toBeOnTheScreen();
    expect(getServerStatuses()).toEqual(['completed']);
  });
});

describe('an expired session', () => {
  beforeEach(async () => {
    await runAction(() => services.auth.setUser(null));
    await toggleTask('Milk');
    await pressButton(SIGN_IN_PILL);
  });

  it('sends the unsent change after a new sign-in', async () => {
    await pressButton('Sign in with Google');

    expect(getTaskTexts()).toEqual(['✓ Milk']);
    expect(getServerStatuses()).toEqual(['completed']);
  });

  it('shows only a warning to a screen reader when another account signs in', async () => {
    await runAction(() => services.auth.setUser(createUser('grace@example.com')));
    await finishTransitions();

    expect(queryHeading('Discard unsent changes?')).toBeOnTheScreen();
    expect(queryHeading('Nextmost')).toBeNull();
  });
});
