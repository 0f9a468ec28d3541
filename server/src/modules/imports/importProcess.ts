// The entry point of the child process that reads, checks and writes tables.
import { serveTasks } from '../../process/serveTasks.ts';
import { planCommit } from './tasks/commitPlan.ts';
import { writeErrorReport, writeTableFile } from './tasks/files.ts';
import { buildPreview } from './tasks/preview.ts';

const importTasks = { buildPreview, planCommit, writeErrorReport, writeTableFile };
export type ImportTasks = typeof importTasks;

serveTasks(importTasks);
