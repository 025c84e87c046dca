import type {Feature} from '@/api/generated';
import AccountScreen from '@/screens/AccountScreen';
import ChangePasswordScreen from '@/screens/ChangePasswordScreen';
import CircleScreen from '@/screens/CircleScreen';
import CodeEntryScreen from '@/screens/CodeEntryScreen';
import CodeRequestScreen from '@/screens/CodeRequestScreen';
import ConfirmEmailScreen from '@/screens/ConfirmEmailScreen';
import CreateCircleScreen from '@/screens/CreateCircleScreen';
import DeleteAccountScreen from '@/screens/DeleteAccountScreen';
import DevicesScreen from '@/screens/DevicesScreen';
import HomeScreen from '@/screens/HomeScreen';
import JoinCircleScreen from '@/screens/JoinCircleScreen';
import PlanScreen from '@/screens/PlanScreen';
import ProfileScreen from '@/screens/ProfileScreen';
import RenameCircleScreen from '@/screens/RenameCircleScreen';
import SettingsScreen from '@/screens/SettingsScreen';
import SignInScreen from '@/screens/SignInScreen';
import SignUpScreen from '@/screens/SignUpScreen';
import WelcomeScreen from '@/screens/WelcomeScreen';

import type {StackRoute} from '../types';

export type AccountParams = {
  Settings: undefined;
  Profile: undefined;
  Home: undefined;
  Devices: undefined;
  Account: undefined;
  ConfirmEmail: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
  Circle: undefined;
  CreateCircle: undefined;
  JoinCircle: {inviteCode: string} | undefined;
  RenameCircle: undefined;
  Plan: {feature?: Feature} | undefined;
};

export const ACCOUNT_ROUTES: StackRoute[] = [
  {name: 'Settings', component: SettingsScreen, path: 'settings'},
  {name: 'Profile', component: ProfileScreen},
  {name: 'Home', component: HomeScreen, path: 'settings/home'},
  {name: 'Devices', component: DevicesScreen},
  {name: 'Account', component: AccountScreen},
  {name: 'ConfirmEmail', component: ConfirmEmailScreen},
  {name: 'ChangePassword', component: ChangePasswordScreen},
  {name: 'DeleteAccount', component: DeleteAccountScreen},
  {name: 'Circle', component: CircleScreen, path: 'circle'},
  {name: 'CreateCircle', component: CreateCircleScreen},
  {name: 'JoinCircle', component: JoinCircleScreen, path: 'join/:inviteCode'},
  {name: 'RenameCircle', component: RenameCircleScreen},
  {name: 'Plan', component: PlanScreen, path: 'plan'},
];

type CodeParams = {email: string; isPasswordReset: boolean};

export type SignedOutParams = {
  Welcome: undefined;
  SignIn: undefined;
  SignUp: {email: string} | undefined;
  CodeRequest: CodeParams;
  CodeEntry: CodeParams;
};

export const SIGNED_OUT_ROUTES: StackRoute[] = [
  {name: 'Welcome', component: WelcomeScreen},
  {name: 'SignIn', component: SignInScreen},
  {name: 'SignUp', component: SignUpScreen},
  {name: 'CodeRequest', component: CodeRequestScreen},
  {name: 'CodeEntry', component: CodeEntryScreen},
];
