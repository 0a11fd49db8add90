import { PROJECT_ID } from '../../dev/standIns/emulatorAddress';
import { emulatorAddress, emulatorPorts } from './emulators';

// The admin SDK and @firebase/rules-unit-testing find the emulators through these variables.
process.env.GCLOUD_PROJECT = PROJECT_ID;
process.env.FIRESTORE_EMULATOR_HOST = `${emulatorAddress.host}:${emulatorPorts.firestore}`;
process.env.FIREBASE_AUTH_EMULATOR_HOST = `${emulatorAddress.host}:${emulatorPorts.auth}`;
process.env.METADATA_SERVER_DETECTION = 'none';
