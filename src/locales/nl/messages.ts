import auth from './auth.json';
import balance from './balance.json';
import claim from './claim.json';
import common from './common.json';
import editor from './editor.json';
import errors from './errors.json';
import home from './home.json';
import members from './members.json';
import purchases from './purchases.json';
import scan from './scan.json';
import settings from './settings.json';
import sync from './sync.json';
import trips from './trips.json';

export const nl = {
  auth,
  balance,
  claim,
  common,
  editor,
  errors,
  home,
  members,
  purchases,
  scan,
  settings,
  sync,
  trips,
};
