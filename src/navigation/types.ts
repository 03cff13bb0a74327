import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type {StackScreenProps} from '@react-navigation/stack';

import type {RuleDefinition} from 'src/apis/generatedApi';
import type {DeliverySettings} from 'src/helpers/releaseSchedule';
import type {RuleSource} from 'src/helpers/ruleDrafts';

export type SetupStackParamList = {
  SetupSchedule: undefined;
  SetupNotifications: {deliverySettings: DeliverySettings};
};

export type TabParamList = {
  Now: undefined;
  Daily: undefined;
  Weekly: undefined;
  Rules: undefined;
  Settings: undefined;
};

export type SignedInStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Message: {messageId: string};
  Compose:
    | {draftId: string}
    | {mode: 'new'; mailtoUrl?: string}
    | {mode: 'reply' | 'replyAll' | 'forward'; messageId: string};
  Search: undefined;
  RuleEditor: RuleSource & {draft?: RuleDefinition};
  Presets: undefined;
  Paywall: undefined;
  YourWeek: undefined;
};

export type SetupScreenProps<Name extends keyof SetupStackParamList> =
  StackScreenProps<SetupStackParamList, Name>;

export type SignedInScreenProps<Name extends keyof SignedInStackParamList> =
  StackScreenProps<SignedInStackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> =
  CompositeScreenProps<
    BottomTabScreenProps<TabParamList, Name>,
    SignedInScreenProps<'Tabs'>
  >;

/* eslint-disable @typescript-eslint/no-namespace, @typescript-eslint/no-empty-object-type --
   React Navigation types useNavigation through this global declaration. */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends SignedInStackParamList {}
  }
}
