import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { Button } from './Button';
import { FormField } from './FormField';

function PasswordForm({ onSubmit = jest.fn() }) {
  const { control, handleSubmit, setError } = useForm({ defaultValues: { password: '' } });
  const submitForm = handleSubmit(({ password }) =>
    password ? onSubmit(password) : setError('password', { message: 'Enter your password' }),
  );
  return (
    <>
      <FormField control={control} name="password" label="Password" secure />
      <Button label="Save" onPress={submitForm} />
    </>
  );
}

test('typed text is submitted with the form', async () => {
  const onSubmit = jest.fn();
  render(<PasswordForm onSubmit={onSubmit} />);
  fireEvent.changeText(screen.getByLabelText('Password'), 'typed text');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await waitFor(() => expect(onSubmit).toHaveBeenCalledWith('typed text'));
});

test('the error of a field is shown as an alert', async () => {
  render(<PasswordForm />);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(await screen.findByRole('alert')).toHaveTextContent('Enter your password');
});

test('a secure field is masked until it is revealed', () => {
  render(<PasswordForm />);
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
  fireEvent.press(screen.getByRole('button', { name: 'Show characters' }));
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});
