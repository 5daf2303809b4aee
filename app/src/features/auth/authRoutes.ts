import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Credentials } from '../../session/SessionManager';

/** The parameters hold a password, so this navigator's state must never be persisted, linked or logged. */
export type AuthRoutes = {
  SignIn: { newCredentials: Credentials } | undefined;
  SignInCode: { credentials: Credentials };
  SetPassword: { workspaceHost: string; email: string };
};

export type AuthScreenProps<Name extends keyof AuthRoutes> = NativeStackScreenProps<AuthRoutes, Name>;
