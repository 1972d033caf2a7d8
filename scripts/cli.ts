import path from 'node:path';
import { parseArgs } from 'node:util';

import envPaths from 'env-paths';

import { serve } from '../backend/serve';
import { name, version } from '../package.json';
import { runCommand } from './runCommand';

const defaultDataDir = envPaths(name, { suffix: '' }).data;

const HELP = `Usage: ${name} [options]

Serves Impulse Spending Pause and its backup server, and prints the address to open.

Options:
  -h, --help     Show this help
  -v, --version  Show the version

Settings, read from the environment:
  PORT           The port to listen on (4000)
  HOST           The address to listen on (127.0.0.1)
  DATA_DIR       Where accounts and backups are kept (${defaultDataDir})
  DATABASE_URL   A PostgreSQL database to use in place of DATA_DIR
  PUBLIC_URL     The address that users open, when behind a proxy
  TRUST_PROXY    That proxy's addresses or ranges, separated by commas

The browser keeps your urges for each address, so keep to one port.`;

function readOptions(): { help?: boolean; version?: boolean } {
  try {
    return parseArgs({
      options: { help: { type: 'boolean', short: 'h' }, version: { type: 'boolean', short: 'v' } },
    }).values;
  } catch (cause) {
    throw new Error(`${(cause as Error).message}\nRun "${name} --help" for usage.`, { cause });
  }
}

runCommand(async () => {
  const options = readOptions();
  if (options.help) console.log(HELP);
  else if (options.version) console.log(version);
  // This file runs as dist/cli.js, beside the web build.
  else await serve({ env: process.env, webDir: path.join(__dirname, 'web'), defaultDataDir });
});
