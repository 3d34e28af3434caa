import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import * as v from 'valibot';

const GradleProjectSchema = v.object({ sourceDir: v.string() });

const ExpoModulesSchema = v.object({
  modules: v.array(v.object({ projects: v.array(GradleProjectSchema) })),
});

const ReactNativeConfigSchema = v.object({
  dependencies: v.record(
    v.string(),
    v.object({ platforms: v.object({ android: GradleProjectSchema }) })
  ),
});

function runAutolinking(command: string): unknown {
  const cliPath = require.resolve('expo/bin/autolinking');
  const output = execFileSync(
    process.execPath,
    [cliPath, command, '--platform', 'android', '--json'],
    { encoding: 'utf8' }
  );
  return JSON.parse(output);
}

/** Lists the manifest path of each autolinked Android library that has one. */
export function listLibraryManifests(): string[] {
  const { modules } = v.parse(ExpoModulesSchema, runAutolinking('resolve'));
  const { dependencies } = v.parse(
    ReactNativeConfigSchema,
    runAutolinking('react-native-config')
  );
  const gradleProjects = [
    ...modules.flatMap(({ projects }) => projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ];
  return gradleProjects
    .map(({ sourceDir }) =>
      path.join(sourceDir, 'src/main/AndroidManifest.xml')
    )
    .filter((manifestPath) => existsSync(manifestPath));
}
