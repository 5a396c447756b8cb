import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { PracticeRequest } from '@third-exit/core/api';

export type SignedOutParamList = {
  SignIn: undefined;
  Register: { phone: string };
  CreateAccount: { phone: string };
  ForgotPassword: { phone: string };
  ResetPassword: { phone: string };
};

export type SignedInParamList = {
  RoleSetup: undefined;
  LinkSetup: undefined;
  TownSetup: undefined;
  Home: undefined;
  TownPicker: undefined;
  AskForPractice: undefined;
  SavedRoutes: undefined;
  History: undefined;
  Settings: undefined;
  Preview: { routeId: string; practiceRequest?: PracticeRequest };
  Simulation: { routeId: string };
  Drive: { routeId: string; learnerId?: string };
  ReviewerConsole: undefined;
  DraftEditor: { routeId?: string };
};

export type ScreenProps<Name extends keyof SignedInParamList> = NativeStackScreenProps<SignedInParamList, Name>;
export type SignedOutScreenProps<Name extends keyof SignedOutParamList> = NativeStackScreenProps<
  SignedOutParamList,
  Name
>;

/* eslint-disable @typescript-eslint/no-namespace, @typescript-eslint/no-empty-object-type -- React Navigation types useNavigation() through this declaration. */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends SignedInParamList {}
  }
}
