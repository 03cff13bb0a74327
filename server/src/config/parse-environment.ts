import {omitBy} from 'es-toolkit';
import {z} from 'zod';

export const requiredString = z.string().trim().min(1);
export const positiveInteger = z.coerce.number().int().positive();
export const commaSeparatedList = z
  .string()
  .transform(value => value.split(',').map(item => item.trim()));

/** A blank variable counts as unset. */
export function parseEnvironment<Values>(
  schema: z.ZodType<Values>,
  environment: NodeJS.ProcessEnv,
): Values {
  const result = schema.safeParse(omitBy(environment, value => !value?.trim()));
  if (!result.success) {
    throw new Error(
      `Invalid environment variables:\n${z.prettifyError(result.error)}`,
    );
  }
  return result.data;
}
