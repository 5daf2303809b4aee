const verbatimProps = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;

/** Return moves to the next field and keeps the keyboard open. */
export const nextFieldProps = { returnKeyType: 'next', submitBehavior: 'submit' } as const;

export const addressFieldProps = {
  ...verbatimProps,
  ...nextFieldProps,
  label: 'Workspace address',
  placeholder: 'rmm.example.com',
  inputMode: 'url',
  textContentType: 'URL',
} as const;

export const emailFieldProps = {
  ...verbatimProps,
  ...nextFieldProps,
  label: 'E-mail',
  inputMode: 'email',
  autoComplete: 'username',
} as const;

export const codeFieldProps = {
  ...verbatimProps,
  label: 'Code',
  placeholder: 'XXXX-XXXX',
  autoCapitalize: 'characters',
  autoComplete: 'one-time-code',
} as const;
