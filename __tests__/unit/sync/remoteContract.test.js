import { TEST_USER } from '../../support/fakeAuth';
import { createFakeServices } from '../../support/fakeServices';
import { describeRemoteContract } from '../../support/remoteContract';

describe('the fake remote', () => {
  describeRemoteContract(async () => {
    const { auth, createRemote } = createFakeServices();
    return { uid: TEST_USER.uid, remote: createRemote(TEST_USER.uid), signOut: auth.signOut };
  });
});
