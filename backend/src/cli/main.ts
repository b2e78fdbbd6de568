#!/usr/bin/env node
import { Command } from 'commander';
import { CommandError, isDatabaseDown, loggable, ServiceDown } from '../core/errors';
import { portOption } from './listen';
import { dataOption } from './storage';

const program = new Command('dodam')
  .description('The Dodam API and its operator commands')
  .showHelpAfterError();

// Each command loads its own code, so that a server carries none of the others in memory.
program
  .command('demo')
  .description('run the local version, with stand-ins for sign-in codes and payments')
  .addOption(portOption())
  .addOption(dataOption())
  .option('--memory', 'keep nothing on disk')
  .option('--empty', 'start with only the operator and the starter neighborhoods')
  .option('--lan', 'be reachable on the local network, with random codes and a fixed clock')
  .option('--rehearse', "add serve's rate limits, load shedding, log and push relay, for load tests")
  .action(async (options) => (await import('./demo')).demo(options));

program
  .command('serve')
  .description('run in production, with the settings of docs/operations.md')
  .addOption(portOption())
  .addOption(dataOption())
  .action(async (options) => (await import('./serve')).serve(options));

program
  .command('admin')
  .description('manage operators')
  .command('add <contact>')
  .description('make the account with this phone number or e-mail address an operator')
  .addOption(dataOption())
  .action(async (contact, options) => (await import('./operator')).addOperator(contact, options));

program
  .command('neighborhoods')
  .description('manage neighborhoods')
  .command('import <file>')
  .description('load boundaries from TopoJSON or GeoJSON')
  .addOption(dataOption())
  .action(async (file, options) => (await import('./operator')).importBoundaries(file, options));

program
  .command('audit')
  .description('check every invariant, and fail if one is broken')
  .addOption(dataOption())
  .action(async (options) => (await import('./operator')).runAudit(options));

program
  .command('backup <file>')
  .description('save the database and the uploads, without the keys')
  .addOption(dataOption())
  .action(async (file, options) => (await import('./backups')).writeBackup(file, options));

program
  .command('restore <file>')
  .description('load a backup into an empty database, embedded or PostgreSQL')
  .addOption(dataOption())
  .action(async (file, options) => (await import('./backups')).restoreBackup(file, options));

const keys = program.command('keys').description('manage the keys of DODAM_KEYS');
keys
  .command('new')
  .description('print a new random key')
  .action(async () => (await import('./keys')).printNewKey());
keys
  .command('rotate')
  .description('encrypt everything again with the first key')
  .addOption(dataOption())
  .action(async (options) => (await import('./keys')).rotate(options));

try {
  await program.parseAsync();
} catch (error) {
  if (error instanceof CommandError || error instanceof ServiceDown) console.error(error.message);
  else if (isDatabaseDown(error)) console.error('The database at DATABASE_URL cannot be reached.');
  else console.error(loggable(error));
  process.exit(1);
}
