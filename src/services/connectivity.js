import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

async function checkIsOnline() {
  const { isConnected } = await getNetworkStateAsync();
  return isConnected;
}

/** Calls `listener(isOnline)` on a change only: the system also reports signal and route changes. */
function subscribe(listener) {
  let isOnline;
  const initialCheck = checkIsOnline().then((initialState) => {
    isOnline = initialState;
  });
  const subscription = addNetworkStateListener(async ({ isConnected }) => {
    await initialCheck;
    if (isConnected === isOnline) return;
    isOnline = isConnected;
    listener(isOnline);
  });
  return () => subscription.remove();
}

export const connectivity = { checkIsOnline, subscribe };
