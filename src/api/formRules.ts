import {TEXT_CONSTRAINTS} from './generated/constraints';

export type TextSchemaName = keyof typeof TEXT_CONSTRAINTS;

interface TextConstraint {
  minLength?: number;
  maxLength?: number;
  pattern?: string;
  message: string;
}

/** Applies the contract's schema as the server does. Returns its message, or undefined if valid. */
export function validateText(
  schemaName: TextSchemaName,
  text: string,
): string | undefined {
  const constraint: TextConstraint = TEXT_CONSTRAINTS[schemaName];
  const {minLength = 0, maxLength = Infinity, pattern = ''} = constraint;
  const codePointCount = Array.from(text).length;
  const isValid =
    codePointCount >= minLength &&
    codePointCount <= maxLength &&
    new RegExp(pattern).test(text);
  return isValid ? undefined : constraint.message;
}
