import { z } from 'zod';
import type { EndpointTable } from '../core/endpoint';
import { defineOpenEnum, defineText, idSchema, timestampSchema } from '../core/fields';
import { definePage } from '../core/paging';
import { platforms, shells, shellsByPlatform, type Platform, type Shell } from '../core/platforms';

export const maxScriptCount = 500;
export const maxScriptLength = 100_000;
export const maxScriptParameterCount = 20;
export const maxScriptTimeoutSeconds = 4 * 60 * 60;
export const maxVariableLength = 4000;

/** The library starts with a PowerShell script and an sh script for each key. */
export type BuiltInScriptKey = 'largestDirectories' | 'clearTempFiles' | 'clearPrintQueue' | 'recentErrors';

/** Environment variables that a shell, the dynamic loader or a common interpreter acts on. */
const reservedNamePatterns = [
  /^(PATH|PATHEXT|CDPATH|IFS|ENV|SHELL|SHELLOPTS|SHLVL|POSIXLY_CORRECT|PROMPT_COMMAND|PS\d|TMOUT)$/,
  /^(GLOBIGNORE|EXECIGNORE|OPTIND|OPTARG|S?RANDOM|SECONDS|LINENO|HISTCMD|MAILCHECK|E?UID|PPID|GROUPS)$/,
  /^(HOME|PWD|OLDPWD|TMPDIR|TEMP|TMP|TERM|LANG|LANGUAGE|PAGER|EDITOR|VISUAL|LESSOPEN|\w+_PROXY)$/,
  /^(COMSPEC|WINDIR|SYSTEMROOT|SYSTEMDRIVE|USERPROFILE|(LOCAL)?APPDATA|PROGRAM(FILES|DATA|W6432))$/,
  /^(BASH|LD_|DYLD_|LC_|GCONV_|GLIBC_|MALLOC_|LOCPATH|NLSPATH|SYSTEMD_|OPENSSL_|SSL_CERT_|HANDRAIL_)/,
  /^(PSMODULE|PSEXECUTION|POWERSHELL_|COMPLUS_|COR_|CORECLR_|DOTNET_|APPDOMAIN_)/,
  /^(PYTHON|PERL|RUBY|GIT_|NODE_(OPTIONS|PATH)$|JAVA_TOOL_OPTIONS$|CLASSPATH$)/,
];

export const variableNameSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z][A-Z0-9_]{0,63}$/, 'Use up to 64 letters, digits and underscores, starting with a letter')
  .refine(
    (name) => !reservedNamePatterns.some((pattern) => pattern.test(name)),
    'This name would change how the shell runs. Choose another.',
  );

export const variableValueSchema = z
  .string()
  .max(maxVariableLength, `Use at most ${maxVariableLength} characters`);

/** Required source text. It is not trimmed, so that what runs is exactly what was typed. */
export function defineSource(maxLength: number): z.ZodString {
  return z.string().regex(/\S/, 'Enter some text').max(maxLength, `Use at most ${maxLength} characters`);
}

export function listShellPlatforms(shell: Shell): Platform[] {
  return platforms.filter((platform) => shellsByPlatform[platform].includes(shell));
}

const timeoutMessage = `Enter a whole number from 1 to ${maxScriptTimeoutSeconds}`;

export const scriptInputSchema = z
  .object({
    name: defineText(80),
    description: z.string().trim().max(300, 'Use at most 300 characters').default(''),
    shell: z.enum(shells),
    supportedOs: z.array(z.enum(platforms)).min(1, 'Choose at least one system').max(platforms.length),
    source: defineSource(maxScriptLength),
    parameters: z
      .array(
        z.object({
          name: variableNameSchema,
          label: defineText(80),
          defaultValue: variableValueSchema.default(''),
          required: z.boolean().default(true),
        }),
      )
      .max(maxScriptParameterCount)
      .default([]),
    timeoutSeconds: z.coerce
      .number<number | string>(timeoutMessage)
      .int(timeoutMessage)
      .min(1, timeoutMessage)
      .max(maxScriptTimeoutSeconds, timeoutMessage)
      .default(300),
    destructive: z.boolean().default(true),
  })
  .superRefine(({ shell, supportedOs, parameters }, context) => {
    if (!supportedOs.every((platform) => shellsByPlatform[platform].includes(shell))) {
      const message = 'PowerShell scripts run on Windows, and sh and bash scripts on macOS and Linux';
      context.addIssue({ code: 'custom', path: ['supportedOs'], message });
    }
    parameters.forEach(({ name }, index) => {
      if (parameters.findIndex((other) => other.name === name) === index) return;
      const message = 'Another parameter has this name';
      context.addIssue({ code: 'custom', path: ['parameters', index, 'name'], message });
    });
  });

const scriptSummarySchema = z.object({
  id: z.string(),
  /** A BuiltInScriptKey, which stays when an admin edits the script. Null for the workspace's own scripts. */
  builtInKey: z.string().nullable(),
  name: z.string(),
  description: z.string(),
  shell: defineOpenEnum(shells),
  supportedOs: z.array(defineOpenEnum(platforms)),
  /** Each reaches the script as the environment variable `name`. */
  parameters: z.array(
    z.object({ name: z.string(), label: z.string(), defaultValue: z.string(), required: z.boolean() }),
  ),
  timeoutSeconds: z.number(),
  destructive: z.boolean(),
  updatedAt: timestampSchema,
  version: z.number(),
});
export type ScriptSummary = z.output<typeof scriptSummarySchema>;
export type ScriptParameter = ScriptSummary['parameters'][number];

const scriptSchema = scriptSummarySchema.extend({ source: z.string() });
export type Script = z.output<typeof scriptSchema>;

/** The values for one script's parameters. An omitted one takes its default, and an undeclared one is refused. */
export function defineVariables(
  parameters: readonly ScriptParameter[],
): z.ZodType<Record<string, string>, Record<string, string | undefined>> {
  const fields = parameters.map(({ name, defaultValue, required }) => {
    const valueSchema = required ? variableValueSchema.regex(/\S/, 'Enter a value') : variableValueSchema;
    return [name, valueSchema.prefault(defaultValue)] as const;
  });
  return z.strictObject(Object.fromEntries(fields));
}

export const scriptEndpoints = {
  listScripts: {
    method: 'GET',
    path: '/scripts',
    summary: 'The whole script library by name, without source text',
    permission: 'device.action.runScript',
    input: z.object({}),
    response: definePage(scriptSummarySchema),
  },
  getScript: {
    method: 'GET',
    path: '/scripts/:id',
    summary: 'One script with its source text',
    permission: 'device.action.runScript',
    input: z.object({ id: idSchema }),
    response: scriptSchema,
  },
  createScript: {
    method: 'POST',
    path: '/scripts',
    summary: 'Add a script to the library',
    permission: 'script.update',
    input: scriptInputSchema,
    response: scriptSchema,
    creates: true,
  },
  updateScript: {
    method: 'PUT',
    path: '/scripts/:id',
    summary: 'Replace a script. Jobs that already exist keep the version that was confirmed.',
    permission: 'script.update',
    input: scriptInputSchema.safeExtend({ id: idSchema, expectedVersion: z.int32().optional() }),
    response: scriptSchema,
  },
  deleteScript: {
    method: 'DELETE',
    path: '/scripts/:id',
    summary: 'Remove a script from the library',
    permission: 'script.update',
    input: z.object({ id: idSchema }),
    response: z.void(),
  },
} as const satisfies EndpointTable;
