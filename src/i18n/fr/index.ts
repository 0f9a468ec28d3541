import { activities } from './activities';
import { administration } from './administration';
import { alerts } from './alerts';
import { assets } from './assets';
import { auth } from './auth';
import { availability } from './availability';
import { availabilityDeadlines } from './availabilityDeadlines';
import { calendarFeed } from './calendarFeed';
import { common } from './common';
import { dashboard } from './dashboard';
import { departments } from './departments';
import { imports } from './imports';
import { inspections } from './inspections';
import { labels } from './labels';
import { leaves } from './leaves';
import { media } from './media';
import { members } from './members';
import { planning } from './planning';
import { ppe } from './ppe';
import { prevention } from './prevention';
import { privacy } from './privacy';
import { readiness } from './readiness';
import { replacements } from './replacements';
import { reports } from './reports';
import { rotations } from './rotations';
import { settings } from './settings';
import { shifts } from './shifts';
import { swaps } from './swaps';
import { sync } from './sync';
import { timesheets } from './timesheets';
import { training } from './training';
import { waterPoints } from './waterPoints';

export const fr = {
  activities,
  administration,
  alerts,
  assets,
  auth,
  availability,
  availabilityDeadlines,
  calendarFeed,
  common,
  dashboard,
  departments,
  imports,
  inspections,
  labels,
  leaves,
  media,
  members,
  planning,
  ppe,
  prevention,
  privacy,
  readiness,
  replacements,
  reports,
  rotations,
  settings,
  shifts,
  swaps,
  sync,
  timesheets,
  training,
  waterPoints,
};
