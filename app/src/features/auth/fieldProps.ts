import { verbatimInputProps } from '../../ui/TextField';

/** Return moves to the next field and keeps the keyboard open. */
export const nextFieldProps = { returnKeyType: 'next', submitBehavior: 'submit' } as const;

export const codeFieldProps = {
  ...verbatimInputProps,
  label: 'Code',
  placeholder: 'XXXX-XXXX',
  autoCapitalize: 'characters',
  autoComplete: 'one-time-code',
} as const;
