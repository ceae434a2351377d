// Gradle and Xcode run this before each build, because react-native-config accepts a missing file or value.
import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {parseArgs, parseEnv} from 'node:util';

import {findConfigurationErrors} from './support/findConfigurationErrors';
import {PROJECT_DIRECTORY} from './support/paths';
import {runScript} from './support/runScript';

runScript(async () => {
  const {
    values: {platform, configuration},
  } = parseArgs({
    options: {platform: {type: 'string'}, configuration: {type: 'string'}},
  });
  if (platform !== 'android' && platform !== 'ios') {
    throw new Error(`--platform must be android or ios, received ${platform}`);
  }
  const filePath = path.resolve(
    PROJECT_DIRECTORY,
    process.env.ENVFILE || '.env',
  );
  const errors = existsSync(filePath)
    ? findConfigurationErrors(
        {...parseEnv(readFileSync(filePath, 'utf8'))},
        {platform, isRelease: configuration !== 'Debug'},
      )
    : ['the file does not exist: copy .env.example and fill it in'];
  if (errors.length > 0) {
    // Xcode lists lines of this form as build errors.
    throw new Error(
      errors.map(error => `${filePath}: error: ${error}`).join('\n'),
    );
  }
});
