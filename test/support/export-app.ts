import path from 'node:path';
import { execa } from 'execa';

export const REPOSITORY_DIRECTORY = path.resolve(import.meta.dirname, '../..');

export const OFFLINE_EXPO_ENVIRONMENT = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_DOTENV: '1',
};

interface ExportOptions {
  /** The Expo project's directory, relative to the repository. */
  project: string;
  platforms: ('web' | 'ios' | 'android')[];
  outputDirectory: string;
  /** Without it a web build calls its own origin. */
  serverUrl?: string;
  /** Further arguments of `expo export`. */
  extraArguments?: string[];
}

/** Runs `expo export` without a network. A failure throws with the bundler's output. */
export async function exportApp({
  project,
  platforms,
  outputDirectory,
  serverUrl = '',
  extraArguments = [],
}: ExportOptions) {
  console.log(`Exporting ${project} for ${platforms.join(' and ')}`);
  const platformArguments = platforms.flatMap((platform) => ['--platform', platform]);
  // The Hermes compiler has no build for Linux on Arm, and the bundle checks read plain text.
  await execa(
    'expo',
    [
      'export',
      ...platformArguments,
      '--no-bytecode',
      '--output-dir',
      outputDirectory,
      ...extraArguments,
    ],
    {
      cwd: path.join(REPOSITORY_DIRECTORY, project),
      env: { ...OFFLINE_EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: serverUrl },
      preferLocal: true,
    },
  );
}
