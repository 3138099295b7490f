import { readdirSync, realpathSync, statSync } from 'node:fs';
import { join, resolve } from 'node:path';

export interface Directories {
  inputDirectory: string;
  outputDirectory: string;
}

/** npm runs scripts in the project root, and names the caller's directory in INIT_CWD. */
export function parseDirectories(commandName: string): Directories {
  const [inputDirectory, outputDirectory, ...rest] = process.argv
    .slice(2)
    .map((path) => resolve(process.env.INIT_CWD ?? '.', path));
  if (!inputDirectory || !outputDirectory || rest.length > 0) {
    throw new Error(`usage: ${commandName} <input_directory> <output_directory>`);
  }
  if (!isDirectory(inputDirectory)) {
    throw new Error(`input_directory ${inputDirectory} is not a directory`);
  }
  if (
    isDirectory(outputDirectory) &&
    realpathSync(outputDirectory) === realpathSync(inputDirectory)
  ) {
    throw new Error('output_directory must differ from input_directory');
  }
  return { inputDirectory, outputDirectory };
}

function isDirectory(path: string): boolean {
  return statSync(path, { throwIfNoEntry: false })?.isDirectory() ?? false;
}

export function listFileNames(directory: string): string[] {
  return readdirSync(directory)
    .filter((name) => statSync(join(directory, name), { throwIfNoEntry: false })?.isFile())
    .sort();
}

/** Runs `main`. The exit status is 0 if it returns true, 1 if it returns false, and 2 if it throws. */
export function runCommand(main: () => Promise<boolean>): void {
  main().then(
    (isSuccess) => {
      process.exitCode = isSuccess ? 0 : 1;
    },
    (error: unknown) => {
      console.error(error instanceof Error ? error.message : error);
      process.exitCode = 2;
    },
  );
}
