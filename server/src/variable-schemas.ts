// Schemas for environment variables. yup replaces ${path} with the variable's name.
import { number, string } from 'yup';

export function defineText(description: string) {
  return string().trim().required(`\${path} is missing: set it to ${description}`);
}

export function defineInteger(min: number, max: number) {
  const message = `\${path} must be an integer from ${min} to ${max}, received "\${originalValue}"`;
  return number().typeError(message).integer(message).min(min, message).max(max, message);
}

export function defineOptionalText() {
  return string().transform((text: string) => text.trim() || undefined);
}

export function defineIdentifier(description: string, pattern: RegExp) {
  const message = `\${path} must be ${description}`;
  return defineText(description).matches(pattern, { message, excludeEmptyString: true });
}
