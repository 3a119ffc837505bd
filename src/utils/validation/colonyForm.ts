import Joi from 'joi';

export const MAX_NAME_LENGTH = 40;

const MIN_SEED = BigInt('-9223372036854775808');
const MAX_SEED = BigInt('9223372036854775807');
const MAX_RANDOM_SEED = 99_999_999;
const INTEGER_PATTERN = /^[+-]?(\d+|\d{1,3}([, ]\d{3})+)$/;
const DECIMAL_PATTERN = /^[+-]?\d*[.,]\d*$/;

/** errorMessage is text for the player. */
export type FieldResult = { value: string; errorMessage?: undefined } | { value?: undefined; errorMessage: string };

/** Counts the code points of the trimmed name, so that an emoji outside the BMP counts once. */
export function getNameLength(name: string): number {
  return [...name.trim()].length;
}

const NAME_SCHEMA = Joi.string()
  .trim()
  .custom((name: string, helpers) => {
    const excessLength = getNameLength(name) - MAX_NAME_LENGTH;
    return excessLength > 0 ? helpers.error('name.tooLong', { excessLength }) : name;
  })
  .messages({
    'string.empty': 'Give your colony a name.',
    'name.tooLong': `A name can have up to ${MAX_NAME_LENGTH} characters. This one has {#excessLength} too many.`,
  });

// joi's number type loses precision above 2^53, so the seed is validated as a string.
const SEED_SCHEMA = Joi.string()
  .normalize('NFKC')
  .trim()
  .replace(/^[−–]/, '-')
  .custom((text: string, helpers) => {
    if (!INTEGER_PATTERN.test(text)) return helpers.error(DECIMAL_PATTERN.test(text) ? 'seed.decimal' : 'seed.digits');
    const seed = BigInt(text.replace(/[+, ]/g, ''));
    return seed < MIN_SEED || seed > MAX_SEED ? helpers.error('seed.range') : seed.toString();
  })
  .messages({
    'string.empty': 'Enter a seed, or roll the die for one.',
    'seed.decimal': 'The seed must be a whole number, with no decimal part.',
    'seed.digits': 'The seed can only have digits, with a minus sign in front if you like.',
    'seed.range': `That number is too big. A seed runs from ${MIN_SEED} to ${MAX_SEED}.`,
  });

function validateField(schema: Joi.StringSchema, text: string): FieldResult {
  const { value, error } = schema.validate(text);
  return error ? { errorMessage: error.message } : { value };
}

/** Returns the trimmed name. */
export function validateName(text: string): FieldResult {
  return validateField(NAME_SCHEMA, text);
}

/** Returns the signed 64-bit seed in canonical decimal form. */
export function validateSeed(text: string): FieldResult {
  return validateField(SEED_SCHEMA, text);
}

export function createRandomSeed(): string {
  return String(Math.ceil(Math.random() * MAX_RANDOM_SEED));
}

/** Returns the first of "name 2", "name 3", ... that is not in existingNames, shortening name to fit the limit. */
export function createCopyName(name: string, existingNames: readonly (string | null)[]): string {
  for (let copyNumber = 2; ; copyNumber++) {
    const suffix = ` ${copyNumber}`;
    const prefix = [...name].slice(0, MAX_NAME_LENGTH - suffix.length).join('');
    const copyName = prefix.trimEnd() + suffix;
    if (!existingNames.includes(copyName)) return copyName;
  }
}
