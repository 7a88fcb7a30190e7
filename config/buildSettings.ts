import { z } from 'zod/v3';

const requiredVariable = z.string({ required_error: 'is not set' });

const developmentSchema = z.object({
  APP_VARIANT: z.literal('development'),
  EAS_PROJECT_ID: z.string().uuid('must be a UUID').optional(),
});

const releaseSchema = developmentSchema.extend({
  APP_VARIANT: z
    .enum(['preview', 'production'], { message: 'must be development, preview or production' })
    .default('production'),
  FIREBASE_API_KEY: requiredVariable.regex(
    /^[\w.-]+$/,
    'must be an API key without spaces or quotes'
  ),
  FIREBASE_APP_ID: requiredVariable.regex(
    /^1:\d+:web:[0-9a-f]+$/,
    'must match 1:<number>:web:<hex>'
  ),
  FIREBASE_PROJECT_ID: requiredVariable.regex(
    /^(?!demo-)[a-z][a-z0-9-]{5,29}$/,
    'must be a project ID without the "demo-" prefix'
  ),
  HYSSOP_CONTACT_EMAIL: requiredVariable.email('must be an email address'),
  // EAS provides file variables only on the build server, where prebuild checks that they exist.
  GOOGLE_SERVICES_JSON: z.string().default('./google-services.json'),
  GOOGLE_SERVICES_PLIST: z.string().default('./GoogleService-Info.plist'),
});

type BuildSettings = z.infer<typeof developmentSchema | typeof releaseSchema>;

/** Throws one error that names every missing or invalid variable. An empty variable is unset. */
export function parseBuildSettings(environment: Record<string, string | undefined>): BuildSettings {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const schema = variables.APP_VARIANT === 'development' ? developmentSchema : releaseSchema;
  const result = schema.safeParse(variables);
  if (result.success) return result.data;

  throw new Error(
    [
      'The environment is not valid for this build:',
      ...result.error.issues.map(({ path, message }) => `  ${path.join('.')} ${message}`),
      'See docs/releasing.md. APP_VARIANT=development needs no Firebase settings.',
    ].join('\n')
  );
}
