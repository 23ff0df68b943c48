import { captureScreen } from '../support/captureScreen';
import { offerMobyDick, test } from '../support/nearby';

test('sending and receiving', async ({ app, page, receiver }) => {
  await captureScreen(receiver.page, 'nearby-idle');
  await offerMobyDick(app, receiver);
  await captureScreen(page, 'nearby-waiting');
  await captureScreen(receiver.page, 'nearby-offer');
  await receiver.tapButton('Accept');
  await app.tapButton('Done');
  await captureScreen(receiver.page, 'nearby-received');
  await captureScreen(page, 'nearby-peers');
});
