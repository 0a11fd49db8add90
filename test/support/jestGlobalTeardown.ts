export default async function tearDownStack() {
  await globalThis.releaseTestStack();
}
