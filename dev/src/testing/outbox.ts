import { createServices } from '@rotalight/app/services/createServices';
import { pickAttachment } from '@rotalight/app/services/files/pickAttachment';
import type { SignIn } from '@rotalight/core/auth/schemas';
import { sampleFiles } from '../standIns/sampleFiles';
import { createTestDevice } from '../standIns/testDevice';
import { eventually } from './eventually';
import { createNetwork } from './network';
import { START_TIME } from './time';

/** The app's services with no screens, signed in. Close it when done. */
export async function aHeadlessPhone(serverUrl: string, signIn: SignIn) {
  const { device, controls } = createTestDevice();
  const network = await createNetwork(serverUrl);
  controls.setTime(START_TIME);
  let services = createServices(device, network.url);
  await services.session.begin(signIn);

  const writes = () => services.store.getState().outbox;
  function outbox() {
    const account = services.session.account();
    if (!account) throw new Error('Nobody is signed in.');
    return account.outbox;
  }

  return {
    ...controls,
    device,
    network,
    writes,
    outbox,
    session: () => services.session,
    setOnline(isOnline: boolean) {
      network.setDown(!isOnline);
      controls.setOnline(isOnline);
    },
    /** Kills the app and opens it again. Only what is on the phone's disk remains. */
    async restart() {
      services.session.close();
      services = createServices(device, network.url);
      await services.session.resume();
    },
    /** Queues a train fare, with a photo of its receipt. */
    async queueExpense() {
      controls.setNextFilePick(sampleFiles.jpeg());
      const receipt = await pickAttachment(device, 'takePhoto');
      if (!receipt) throw new Error('The photo was not taken.');
      const claim = {
        date: '2027-02-26',
        category: 'travel',
        amount: '25.40',
        currency: 'GBP',
        description: 'Train',
        receiptFileId: receipt.id,
      };
      return outbox().add('expense', claim, [receipt]);
    },
    /** Resolves once nothing waits, cutting short the pauses between tries. */
    drain: () =>
      eventually(() => {
        outbox().sendNow();
        const waiting = writes().find(write => !write.refusal);
        if (waiting) throw new Error(`Still waiting: ${waiting.kind}`);
      }),
    close() {
      services.session.close();
      network.close();
    },
  };
}
