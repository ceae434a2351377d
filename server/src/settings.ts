import path from 'node:path';

import {getCountry} from 'countries-and-timezones';
import {z} from 'zod';

type Environment = Record<string, string | undefined>;

const requiredText = z.string({error: 'is required'});
const positiveInteger = z.coerce.number().int().positive();
const commaSeparatedList = requiredText.transform(text =>
  text.split(',').map(item => item.trim()),
);
const countryCode = z
  .string()
  .toUpperCase()
  .refine(
    code => getCountry(code) !== null,
    'must be ISO 3166-1 alpha-2 codes, such as US,CA,AU',
  );

const serverSchema = z
  .object({
    DATABASE_URL: requiredText.regex(
      /^postgres(ql)?:\/\//,
      'must have the form postgres://user:password@host:5432/database',
    ),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65535).default(3000),
    DATA_DIRECTORY: z.string().default('./data'),
    SUPPORTED_COUNTRIES: commaSeparatedList
      .pipe(z.array(countryCode))
      .default(['US', 'CA', 'AU']),
    TRUST_PROXY_HOPS: z.coerce.number().int().min(0).default(0),
    WRITE_LIMIT_PER_MINUTE: positiveInteger.default(30),
    ROUTE_LIMIT_PER_MINUTE: positiveInteger.default(120),
    READ_LIMIT_PER_MINUTE: positiveInteger.default(6000),
  })
  .transform(variables => ({
    databaseUrl: variables.DATABASE_URL,
    host: variables.HOST,
    port: variables.PORT,
    dataDirectory: path.resolve(variables.DATA_DIRECTORY),
    supportedCountries: variables.SUPPORTED_COUNTRIES,
    trustProxyHops: variables.TRUST_PROXY_HOPS,
    writeLimitPerMinute: variables.WRITE_LIMIT_PER_MINUTE,
    routeLimitPerMinute: variables.ROUTE_LIMIT_PER_MINUTE,
    readLimitPerMinute: variables.READ_LIMIT_PER_MINUTE,
  }));

const appStoreSchema = z
  .object({
    APP_STORE_BUNDLE_ID: requiredText,
    APP_STORE_APP_ID: requiredText.regex(/^\d+$/, 'must be a number'),
    APP_STORE_ISSUER_ID: requiredText,
    APP_STORE_KEY_ID: requiredText,
    APP_STORE_PRIVATE_KEY_FILE: requiredText,
    APP_STORE_ROOT_CERTIFICATE_FILES: commaSeparatedList,
    APP_STORE_ENVIRONMENTS: commaSeparatedList
      .pipe(z.array(z.enum(['Production', 'Sandbox'])))
      .default(['Production']),
    APP_STORE_MONTHLY_PRODUCT_ID: requiredText,
    APP_STORE_YEARLY_PRODUCT_ID: requiredText,
  })
  .transform(variables => ({
    bundleId: variables.APP_STORE_BUNDLE_ID,
    appId: Number(variables.APP_STORE_APP_ID),
    issuerId: variables.APP_STORE_ISSUER_ID,
    keyId: variables.APP_STORE_KEY_ID,
    privateKeyFile: variables.APP_STORE_PRIVATE_KEY_FILE,
    rootCertificateFiles: variables.APP_STORE_ROOT_CERTIFICATE_FILES,
    environments: variables.APP_STORE_ENVIRONMENTS,
    productIds: {
      monthly: variables.APP_STORE_MONTHLY_PRODUCT_ID,
      yearly: variables.APP_STORE_YEARLY_PRODUCT_ID,
    },
  }));

const playStoreSchema = z
  .object({
    PLAY_STORE_PACKAGE_NAME: requiredText,
    PLAY_STORE_SERVICE_ACCOUNT_FILE: requiredText,
    PLAY_STORE_MONTHLY_PRODUCT_ID: requiredText,
    PLAY_STORE_YEARLY_PRODUCT_ID: requiredText,
  })
  .transform(variables => ({
    packageName: variables.PLAY_STORE_PACKAGE_NAME,
    serviceAccountFile: variables.PLAY_STORE_SERVICE_ACCOUNT_FILE,
    productIds: {
      monthly: variables.PLAY_STORE_MONTHLY_PRODUCT_ID,
      yearly: variables.PLAY_STORE_YEARLY_PRODUCT_ID,
    },
  }));

export type AppStoreSettings = z.output<typeof appStoreSchema>;
export type PlayStoreSettings = z.output<typeof playStoreSchema>;
export type Settings = z.output<typeof serverSchema> & {
  appStore?: AppStoreSettings;
  playStore?: PlayStoreSettings;
};

/** An empty variable counts as unset. Setting any of a store's variables requires the rest. */
export function readSettings(environment: Environment): Settings {
  const variables = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value),
  );
  const hasPrefix = (prefix: string) =>
    Object.keys(variables).some(name => name.startsWith(prefix));
  return {
    ...parseVariables(serverSchema, variables),
    appStore: hasPrefix('APP_STORE_')
      ? parseVariables(appStoreSchema, variables)
      : undefined,
    playStore: hasPrefix('PLAY_STORE_')
      ? parseVariables(playStoreSchema, variables)
      : undefined,
  };
}

function parseVariables<Output>(
  schema: z.ZodType<Output>,
  variables: Environment,
): Output {
  const result = schema.safeParse(variables);
  if (result.success) {
    return result.data;
  }
  const messages = result.error.issues.map(
    issue => `${String(issue.path[0])}: ${issue.message}`,
  );
  throw new Error(`Invalid settings. ${messages.join('; ')}`);
}
