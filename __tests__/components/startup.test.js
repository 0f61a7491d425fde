import { screen } from '@testing-library/react-native';
import { TEST_USER } from '../support/fakeAuth';
import { interceptors } from '../support/fakeNetwork';
import { createFakeServices } from '../support/fakeServices';
import { createFakeStorage } from '../support/fakeStorage';
import { createSyncedServices, launchGroceries, renderApp } from './support/launchApp';
import { getListTitles, getTaskTexts, queryHeading } from './support/queries';
import { finishTransitions, runAction } from './support/time';
import { pressButton } from './support/userActions';

const ACCOUNT = { lists: { Groceries: ['Milk'] } };

function createGate() {
  let open;
  const opened = new Promise((resolve) => (open = resolve));
  return { open, opened };
}

describe('a cold start', () => {
  it('holds the splash screen until the local data is read', async () => {
    const services = await createSyncedServices(ACCOUNT);
    const gate = createGate();
    const getAllKeys = () => gate.opened.then(services.storage.getAllKeys);
    await renderApp({ ...services, storage: { ...services.storage, getAllKeys } });
    expect(services.splashScreen.isVisible).toBe(true);
    expect(screen.queryByText(/./)).toBeNull();

    await runAction(gate.open);
    expect(services.splashScreen.isVisible).toBe(false);
    expect(getListTitles()).toEqual(['Groceries']);
  });

  it('shows the lists while requests hang', async () => {
    const services = await createSyncedServices(ACCOUNT);
    services.network.setInterceptor(interceptors.hang);
    await renderApp(services);

    expect(getListTitles()).toEqual(['Groceries']);
  });

  it('returns to the open list, with Lists behind it', async () => {
    await launchGroceries(['Milk']);
    expect(getTaskTexts()).toEqual(['Milk']);

    await pressButton('Back');
    expect(queryHeading('Lists')).toBeOnTheScreen();
  });
});

describe('the first pull', () => {
  /** Starts a new device of the account, and returns the gate that its `fetchRows` waits for. */
  async function startGatedDevice(account, passedFetchCount = 0) {
    const { server } = await createSyncedServices(account);
    const services = createFakeServices({ server });
    const gate = createGate();
    let fetchCount = 0;
    services.network.setInterceptor(({ name, execute }) => {
      if (name === 'fetchRows') fetchCount += 1;
      return fetchCount > passedFetchCount ? gate.opened.then(execute) : execute();
    });
    await renderApp(services);
    return gate;
  }

  it('shows progress until it is known that there are no lists', async () => {
    const gate = await startGatedDevice();
    expect(screen.getByText('Loading your lists…')).toBeOnTheScreen();
    expect(screen.queryByText('No lists yet')).toBeNull();

    await runAction(gate.open);
    expect(screen.getByText('No lists yet')).toBeOnTheScreen();
  });

  it('does not call a list empty before its tasks have arrived', async () => {
    const gate = await startGatedDevice(ACCOUNT, 1);
    await pressButton(/^Groceries,/);
    expect(screen.getByText('Loading… 1 item so far')).toBeOnTheScreen();
    expect(screen.queryByText(/^Nothing here/)).toBeNull();

    await runAction(gate.open);
    expect(getTaskTexts()).toEqual(['Milk']);
  });

  it('lets the user start a list while it cannot run', async () => {
    const services = createFakeServices();
    services.network.setIsOnline(false);
    await renderApp(services);

    expect(screen.getByText(/as soon as this device can sync/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Create list' })).toBeOnTheScreen();
  });
});

describe('unreadable storage', () => {
  it('opens the lists once Retry can read it', async () => {
    const services = await createSyncedServices(ACCOUNT);
    services.storage.setIsReadFailing(true);
    await renderApp(services);
    expect(queryHeading('Couldn’t open your lists')).toBeOnTheScreen();
    expect(services.splashScreen.isVisible).toBe(false);

    services.storage.setIsReadFailing(false);
    await pressButton('Retry');
    expect(getListTitles()).toEqual(['Groceries']);
  });

  it('asks for an update, and writes nothing, if its format is newer', async () => {
    const { storage } = await createSyncedServices(ACCOUNT);
    const newerKey = `nextmost/2/users/${TEST_USER.uid}/tasks/0`;
    const initialValues = { ...storage.getValues(), [newerKey]: '[]' };
    const services = createFakeServices({ storage: createFakeStorage({ initialValues }) });
    await renderApp(services);

    expect(queryHeading('Update Nextmost')).toBeOnTheScreen();
    expect(services.storage.getValues()).toEqual(initialValues);
  });
});

describe('a rendering error', () => {
  it('offers a restart, which returns to Lists', async () => {
    const services = await createSyncedServices(ACCOUNT);
    await renderApp({ ...services, appVersion: Symbol('Settings cannot format this value.') });
    // React logs the errors that a boundary catches.
    console.error.mockImplementationOnce(() => {});
    await pressButton('Settings');
    expect(queryHeading('Something went wrong')).toBeOnTheScreen();

    await pressButton('Restart');
    await finishTransitions();
    expect(getListTitles()).toEqual(['Groceries']);
  });
});
