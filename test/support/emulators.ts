import { getTestAddress } from '../../dev/stack/addresses';
import { getStackPaths } from '../../dev/stack/paths';
import { getFunctionUrl } from '../../dev/standIns/emulatorAddress';
import { getPorts } from '../../dev/standIns/ports';

export const emulatorAddress = getTestAddress();
export const emulatorPorts = getPorts(emulatorAddress.portBase);

/** The TABAWAY_DATA_DIRECTORY of the test stack's functions. */
export const dataDirectory = getStackPaths(emulatorAddress.portBase).temporaryDataDirectory;

/** Returns the URL of an HTTP function, such as `devRefund`, or `refreshRates-0` for a schedule. */
export function getTestFunctionUrl(functionName: string): string {
  return getFunctionUrl(emulatorAddress, functionName);
}
