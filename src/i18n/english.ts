import app from './en/app.json';
import audit from './en/audit.json';
import claims from './en/claims.json';
import common from './en/common.json';
import duty from './en/duty.json';
import faces from './en/faces.json';
import flags from './en/flags.json';
import guards from './en/guards.json';
import live from './en/live.json';
import maps from './en/maps.json';
import outbox from './en/outbox.json';
import permissions from './en/permissions.json';
import posts from './en/posts.json';
import presence from './en/presence.json';
import privacy from './en/privacy.json';
import profile from './en/profile.json';
import roster from './en/roster.json';
import settings from './en/settings.json';
import signIn from './en/signIn.json';
import timesheets from './en/timesheets.json';
import tracking from './en/tracking.json';
import watch from './en/watch.json';

export const english = {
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
