import { customerFormSchema, type CustomerSettings } from '@handrail/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

type CustomerValues = z.input<typeof customerFormSchema>;
export type CustomerForm = UseFormReturn<CustomerValues, unknown, z.output<typeof customerFormSchema>>;

interface CustomerFormState {
  form: CustomerForm;
  /** Someone else saved the customer after this person began to edit it. */
  isOutdated: boolean;
}

/** The form follows the server's copy until it is edited. */
export function useCustomerForm(settings: CustomerSettings): CustomerFormState {
  const [{ name, contacts, mailDomains, version }, setBaseSettings] = useState(settings);
  const form = useForm({
    resolver: zodResolver(customerFormSchema),
    values: { name, contacts, mailDomains },
  });
  const { isDirty } = form.formState;
  const isOutdated = settings.version !== version;
  if (isOutdated && !isDirty) setBaseSettings(settings);
  return { form, isOutdated };
}
