import app from './fil/app.json';
import audit from './fil/audit.json';
import claims from './fil/claims.json';
import common from './fil/common.json';
import duty from './fil/duty.json';
import faces from './fil/faces.json';
import flags from './fil/flags.json';
import guards from './fil/guards.json';
import live from './fil/live.json';
import maps from './fil/maps.json';
import outbox from './fil/outbox.json';
import permissions from './fil/permissions.json';
import posts from './fil/posts.json';
import presence from './fil/presence.json';
import privacy from './fil/privacy.json';
import profile from './fil/profile.json';
import roster from './fil/roster.json';
import settings from './fil/settings.json';
import signIn from './fil/signIn.json';
import timesheets from './fil/timesheets.json';
import tracking from './fil/tracking.json';
import watch from './fil/watch.json';

export const filipino = {
  app,
  audit,
  claims,
  common,
  duty,
  faces,
  flags,
  guards,
  live,
  maps,
  outbox,
  permissions,
  posts,
  presence,
  privacy,
  profile,
  roster,
  settings,
  signIn,
  timesheets,
  tracking,
  watch,
};
