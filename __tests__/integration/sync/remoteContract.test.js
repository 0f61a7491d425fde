import { describeRemoteContract } from '../../support/remoteContract';
import { createDevice, disposeDevices, signIn } from '../services/devices';

afterEach(disposeDevices);

describe('the Firestore remote', () => {
  describeRemoteContract(async () => {
    const device = createDevice();
    const { uid } = await signIn(device, 'google');
    return { uid, remote: device.createRemote(uid), signOut: device.auth.signOut };
  });
});
