import { z } from 'zod';
import { DEFAULT_FALLBACK, INSTRUMENTS, type FallbackInstrument } from '@/constants/instruments';

export interface AppConfig {
  /** Has no trailing slash. Null when the owner has configured no endpoint. */
  quoteApiUrl: string | null;
  dataSourceNotesUrl: string | null;
  fallback: FallbackInstrument;
}

const ENDPOINT_PATTERN =
  /^(https:\/\/[^\s/?#@]+|http:\/\/(localhost|127(\.\d{1,3}){3}|\[::1\])(:\d+)?)(\/[^\s?#]*)?$/i;

const variablesSchema = z.object({
  QUOTE_API_URL: z
    .string()
    .regex(
      ENDPOINT_PATTERN,
      'must be an HTTPS URL, or HTTP on loopback, with no credentials or query',
    )
    .optional(),
  DATA_SOURCE_NOTES_URL: z
    .string()
    .regex(/^https:\/\/\S+$/i, 'must be an HTTPS URL')
    .optional(),
  FALLBACK_SYMBOL: z
    .string()
    .refine(
      (symbol) => INSTRUMENTS.every((instrument) => instrument !== symbol),
      'must differ from every primary symbol',
    )
    .default(DEFAULT_FALLBACK.symbol),
  FALLBACK_NAME: z.string().optional(),
});

/** Validates the owner's variables. An empty variable counts as unset. */
export function parseConfig(variables: Record<string, unknown>): AppConfig {
  const setVariables = Object.fromEntries(
    Object.entries(variables).filter(([, value]) => value !== ''),
  );
  const { data, error } = variablesSchema.safeParse(setVariables);
  if (error) {
    const messages = error.issues.map(({ path, message }) => {
      const name = path.join('.');
      return `${name} ${message}, received ${JSON.stringify(variables[name])}`;
    });
    throw new Error(messages.join('; '));
  }

  const symbol = data.FALLBACK_SYMBOL;
  const defaultName = symbol === DEFAULT_FALLBACK.symbol ? DEFAULT_FALLBACK.name : symbol;
  return {
    quoteApiUrl: data.QUOTE_API_URL?.replace(/\/+$/, '') ?? null,
    dataSourceNotesUrl: data.DATA_SOURCE_NOTES_URL ?? null,
    fallback: { symbol, name: data.FALLBACK_NAME ?? defaultName },
  };
}
