import path from 'node:path';
import { parseArgs } from 'node:util';

import envPaths from 'env-paths';

import { backUp, restore } from '../backend/copies/commands';
import { serve } from '../backend/serve';
import { readSettings } from '../backend/settings';
import { name, version } from '../package.json';
import { runCommand } from './runCommand';

const defaultDataDir = envPaths(name, { suffix: '' }).data;

const HELP = `Usage: ${name} [options]
       ${name} backup FILE
       ${name} restore FILE

Serves Impulse Spending Pause and its backup server, and prints the address to open.

Commands:
  backup FILE    Copy the server's database to FILE, also while it runs
  restore FILE   Check FILE and put it back, keeping the database that it replaces

Options:
  -h, --help     Show this help
  -v, --version  Show the version

Settings, read from the environment:
  PORT               The port to listen on (4000)
  HOST               The address to listen on (127.0.0.1)
  DATA_DIR           Where accounts and backups are kept (${defaultDataDir})
  DATABASE_URL       A PostgreSQL database to use in place of DATA_DIR
  PUBLIC_URL         The address that users open, when behind a proxy
  TRUST_PROXY        That proxy's addresses or ranges, separated by commas
  SIGN_UPS_PER_HOUR  How many accounts one network may create (50); 0 closes sign-up

The browser keeps your urges for each address, so keep to one port.`;

const FILE_COMMANDS = new Map([
  ['backup', backUp],
  ['restore', restore],
]);

function misuse(problem: string): Error {
  return new Error(`${problem}\nRun "${name} --help" for usage.`);
}

function readArguments(): { values: { help?: boolean; version?: boolean }; positionals: string[] } {
  try {
    return parseArgs({
      allowPositionals: true,
      options: { help: { type: 'boolean', short: 'h' }, version: { type: 'boolean', short: 'v' } },
    });
  } catch (error) {
    throw misuse((error as Error).message);
  }
}

function runFileCommand([word = '', file, ...rest]: string[]): Promise<string> {
  const command = FILE_COMMANDS.get(word);
  if (!command) throw misuse(`Unknown command '${word}'.`);
  if (!file || rest.length > 0) throw misuse(`Name one file after '${word}'.`);
  return command(readSettings(process.env, defaultDataDir), file);
}

runCommand(async () => {
  const { values: options, positionals } = readArguments();
  if (options.help) console.log(HELP);
  else if (options.version) console.log(version);
  else if (positionals.length > 0) console.log(await runFileCommand(positionals));
  // This file runs as dist/cli.js, beside the web build.
  else await serve({ env: process.env, webDir: path.join(__dirname, 'web'), defaultDataDir });
});
