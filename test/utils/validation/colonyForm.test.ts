import { createCopyName, createRandomSeed, validateName, validateSeed } from '../../../src/utils/validation/colonyForm';

describe('validateName', () => {
  it('trims the name', () => {
    expect(validateName('  Clover Hill ').value).toBe('Clover Hill');
  });

  it.each(['', '   '])('rejects the blank name %j', (text) => {
    expect(validateName(text).errorMessage).toBe('Give your colony a name.');
  });

  it('counts an emoji as one character', () => {
    expect(validateName('🐜'.repeat(40)).value).toBe('🐜'.repeat(40));
  });

  it('states by how much a name is too long', () => {
    expect(validateName('a'.repeat(43)).errorMessage).toBe(
      'A name can have up to 40 characters. This one has 3 too many.',
    );
  });
});

describe('validateSeed', () => {
  it.each([
    [' 42 ', '42'],
    ['+42', '42'],
    ['−42', '-42'],
    ['007', '7'],
    ['-0', '0'],
    ['48,151,623', '48151623'],
    ['48 151 623', '48151623'],
    ['４２', '42'],
    ['9223372036854775807', '9223372036854775807'],
    ['-9223372036854775808', '-9223372036854775808'],
  ])('reads %j as %s', (text, expectedSeed) => {
    expect(validateSeed(text).value).toBe(expectedSeed);
  });

  it.each([
    ['', 'Enter a seed'],
    ['4.2', 'whole number'],
    ['4,2', 'whole number'],
    ['clover', 'only have digits'],
    ['1e5', 'only have digits'],
    ['0x10', 'only have digits'],
    ['-', 'only have digits'],
    ['9223372036854775808', 'too big'],
    ['-9223372036854775809', 'too big'],
  ])('rejects %j with a message that contains %j', (text, expectedCause) => {
    expect(validateSeed(text).errorMessage).toContain(expectedCause);
  });
});

describe('createRandomSeed', () => {
  it('returns at most 8 digits', () => {
    expect(createRandomSeed()).toMatch(/^\d{1,8}$/);
  });
});

describe('createCopyName', () => {
  it('appends the first unused number', () => {
    expect(createCopyName('Oak', ['Oak', 'Oak 2'])).toBe('Oak 3');
  });

  it('shortens a name of 40 characters to fit the number', () => {
    expect(createCopyName('a'.repeat(40), [])).toBe(`${'a'.repeat(38)} 2`);
  });
});
