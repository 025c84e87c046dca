import {validateText} from './formRules';

it('accepts an email with surrounding spaces', () => {
  expect(validateText('Email', ' Dana@Example.com ')).toBeUndefined();
});

it("returns the contract's message for an invalid value", () => {
  expect(validateText('Password', 'short')).toBe(
    'Use a password of 8 to 72 characters.',
  );
});
