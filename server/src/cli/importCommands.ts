import path from 'node:path';

import { type Command, Option } from 'commander';

import { FIRM_IMPORTER } from '../features/firmImport/firmImporter';
import {
  type Importer,
  parseImportFile,
  saveImportFile,
} from '../features/imports/importer';
import { ITEM_IMPORTER } from '../features/itemImport/itemImporter';
import { runWithDatabase } from './runWithDatabase';

export function registerImportCommands(program: Command): void {
  addImportAction(
    program
      .command('import-firms')
      .description(
        'add the firms of a spreadsheet, and fill the blank details of existing ones',
      ),
    FIRM_IMPORTER,
  );
  addImportAction(
    program
      .command('import-items')
      .description(
        'add the items of a price list, and replace the prices, quantities and replacement values of existing ones',
      ),
    ITEM_IMPORTER,
  );
}

function addImportAction<Field extends string, Input>(
  command: Command,
  importer: Importer<Field, Input>,
): void {
  command
    .argument('<file.xlsx>')
    .addOption(
      // Without "--" before it, npm takes --dry-run as its own option and passes only this variable.
      new Option('--dry-run', 'print the report and change nothing').env(
        'npm_config_dry_run',
      ),
    )
    .option('--sheet <name>', 'read only this sheet (default: every sheet)')
    .action(
      async (
        filePath: string,
        options: { dryRun?: boolean; sheet?: string },
      ) => {
        const file = await parseImportFile(
          importer,
          resolveFilePath(filePath),
          options.sheet,
        );
        console.log(
          await runWithDatabase(pool =>
            saveImportFile(pool, importer, file, options.dryRun),
          ),
        );
      },
    );
}

/** npm starts a script in the project's root, and passes the directory that the user was in as INIT_CWD. */
function resolveFilePath(filePath: string): string {
  const { INIT_CWD = '', npm_lifecycle_event: scriptName } = process.env;
  return path.resolve(scriptName === 'admin' ? INIT_CWD : '', filePath);
}
