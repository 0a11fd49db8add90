import './environment';
import { deleteApp, getApps } from 'firebase/app';

// The emulator starts a process for the first call of each function.
jest.setTimeout(240_000);

afterAll(() => Promise.all(getApps().map(deleteApp)));
