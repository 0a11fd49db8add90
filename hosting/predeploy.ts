// The Hosting predeploy hook of firebase.json.
import { join } from 'node:path';
import settings from '../release/settings.json';
import { parseSettings } from '../release/settingsSchema';
import { buildSite } from './buildSite';

buildSite(parseSettings('hosting', settings), join(__dirname, 'build'));
