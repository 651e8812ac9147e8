import { existsSync } from 'node:fs';
import path from 'node:path';
import { ANDROID_CHANNEL_ID, appNameSchema } from '@chef-hire/core/notifications/schemas';
import { execa } from 'execa';
import { beforeAll, describe, expect, test } from 'vitest';
import { OFFLINE_EXPO_ENVIRONMENT, REPOSITORY_DIRECTORY } from '../support/export-app';

describe.for(appNameSchema.options)("the %s app's store build", (app) => {
  const cwd = path.join(REPOSITORY_DIRECTORY, app);
  let config;

  // Introspection runs the config plugins as a store build does, but writes no native project.
  beforeAll(async () => {
    const { stdout } = await execa('expo', ['config', '--type', 'introspect', '--json'], {
      cwd,
      env: OFFLINE_EXPO_ENVIRONMENT,
      preferLocal: true,
    });
    config = JSON.parse(stdout);
  });

  test("every iOS permission has the app's own text, and not a plugin's default", () => {
    const texts = Object.entries(config.ios.infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );
    const ownText = expect.stringMatching(`^${config.name} `);

    expect(Object.fromEntries(texts)).toEqual({
      NSCameraUsageDescription: ownText,
      NSLocationWhenInUseUsageDescription: ownText,
      NSMotionUsageDescription: ownText,
      NSPhotoLibraryUsageDescription: ownText,
    });
  });

  test('the default Android channel is the one that the server sends to', () => {
    expect(config.plugins).toContainEqual([
      'expo-notifications',
      expect.objectContaining({ defaultChannel: ANDROID_CHANNEL_ID }),
    ]);
  });

  test('every icon and splash image exists', () => {
    const imagePaths = JSON.stringify(config).match(/\.\/assets\/[^"]+/g);

    expect(imagePaths.filter((imagePath) => !existsSync(path.join(cwd, imagePath)))).toEqual([]);
  });
});
