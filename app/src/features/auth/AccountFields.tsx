import type { ReactElement } from 'react';
import type { FieldPath, UseFormReturn } from 'react-hook-form';
import { FormField } from '../../ui/FormField';
import { verbatimInputProps } from '../../ui/TextField';
import { nextFieldProps } from './fieldProps';

interface AccountValues {
  workspaceHost: string;
  email: string;
}

interface AccountFieldsProps<Values extends AccountValues, Output> extends Pick<
  UseFormReturn<Values, unknown, Output>,
  'control' | 'setFocus'
> {
  /** The field that Return moves to after the e-mail. */
  nextName: FieldPath<Values>;
}

/** The workspace address and the e-mail, which together identify an account. */
export function AccountFields<Values extends AccountValues, Output>({
  control,
  setFocus,
  nextName,
}: AccountFieldsProps<Values, Output>): ReactElement {
  // FieldPath cannot be resolved for a generic type, although the constraint guarantees these names.
  const hostName = 'workspaceHost' as FieldPath<Values>;
  const emailName = 'email' as FieldPath<Values>;
  const fieldProps = { ...verbatimInputProps, ...nextFieldProps, control };
  return (
    <>
      <FormField
        {...fieldProps}
        name={hostName}
        label="Workspace address"
        placeholder="rmm.example.com"
        inputMode="url"
        textContentType="URL"
        onSubmitEditing={() => setFocus(emailName)}
      />
      <FormField
        {...fieldProps}
        name={emailName}
        label="E-mail"
        inputMode="email"
        autoComplete="username"
        onSubmitEditing={() => setFocus(nextName)}
      />
    </>
  );
}
