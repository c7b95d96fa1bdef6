// Gradle and Xcode run this during a release build. Each argument names an
// environment variable that the build requires.
import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { reportErrors } from './reportErrors';

const envFile = process.env.ENVFILE || '.env';
const { API_BASE_URL = '', ...otherVariables } = parseEnv(
  readFileSync(envFile, 'utf8'),
) as Record<string, string>;

const errors = [
  ...Object.keys(otherVariables).map(
    name =>
      `Remove ${name} from ${envFile}: react-native-config embeds every variable of that file in the app.`,
  ),
  ...process.argv
    .slice(2)
    .filter(name => !process.env[name])
    .map(name => `A release build requires the environment variable ${name}.`),
];
if (!API_BASE_URL.startsWith('https://')) {
  errors.push(
    `API_BASE_URL in ${envFile} must start with https://, received "${API_BASE_URL}".`,
  );
}
reportErrors(errors);
