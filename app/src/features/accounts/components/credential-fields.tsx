import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Platform } from 'react-native';
import { FormText, type FormTextProps } from '@/components/forms/text-field';

type Preset<Typed extends FieldValues, Parsed> = Omit<FormTextProps<Typed, Parsed>, 'label'>;

// On the web, "email" in lower case also sets type="email", where Chrome rewrites the domain: faß.de as fass.de.
const EMAIL_KEYBOARD = (Platform.OS === 'web' ? 'EMAIL' : 'email') as 'email';

export function EmailField<Typed extends FieldValues, Parsed>(props: Preset<Typed, Parsed>): ReactElement {
  return (
    <FormText
      label="Email"
      icon="mail-outline"
      placeholder="name@example.com"
      inputMode={EMAIL_KEYBOARD}
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField<Typed extends FieldValues, Parsed>({
  isNew,
  ...props
}: Preset<Typed, Parsed> & { isNew: boolean }): ReactElement {
  return (
    <FormText
      label="Password"
      icon="lock-closed-outline"
      hint={isNew ? 'At least 8 characters.' : undefined}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      secureTextEntry
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      {...props}
    />
  );
}
