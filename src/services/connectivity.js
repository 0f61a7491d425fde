import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

async function checkIsOnline() {
  const { isConnected } = await getNetworkStateAsync();
  return isConnected;
}

/** Calls `listener(isOnline)` on a change only: the system also reports signal and route changes. */
function subscribe(listener) {
  let latestState = checkIsOnline();
  const subscription = addNetworkStateListener(async ({ isConnected }) => {
    const previousState = latestState;
    latestState = Promise.resolve(isConnected);
    if ((await previousState) !== isConnected) listener(isConnected);
  });
  return () => subscription.remove();
}

export const connectivity = { checkIsOnline, subscribe };
