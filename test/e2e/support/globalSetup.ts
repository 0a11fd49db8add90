import { getTestAddress } from '../../../dev/stack/addresses';
import { startBuiltPreview } from '../../../dev/stack/previewServer';
import { acquireTestStack } from '../../../dev/stack/stack';

/** Playwright calls the returned function after the last test. */
export default async function startServers() {
  const [stopPreview, releaseStack] = await Promise.all([
    startBuiltPreview(getTestAddress()),
    acquireTestStack(),
  ]);
  return async () => {
    await stopPreview();
    await releaseStack();
  };
}
