import { acquireTestStack } from '../../dev/stack/stack';

export default async function setUpStack() {
  globalThis.releaseTestStack = await acquireTestStack();
}
