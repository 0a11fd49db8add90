export const DEV_PORT_BASE = 7400;
export const TEST_PORT_BASE = 7420;

/** Returns the ports of one stack. Stacks whose `portBase` differ by 20 can run side by side. */
export function getPorts(portBase: number) {
  return {
    preview: portBase,
    auth: portBase + 1,
    firestore: portBase + 2,
    functions: portBase + 3,
    hub: portBase + 4,
    logging: portBase + 5,
    eventarc: portBase + 6,
    tasks: portBase + 7,
    firestoreWebsocket: portBase + 8,
  };
}
