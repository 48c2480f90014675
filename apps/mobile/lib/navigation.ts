import {
  type LinkingOptions,
  type NavigatorScreenParams,
  type RouteProp,
  createNavigationContainerRef,
} from "@react-navigation/native";

import type { DeliveryGroup, Role } from "@tagalong/contract";

export type TabParams = {
  Home: { group?: DeliveryGroup } | undefined;
  MyJobs: undefined;
  Community: undefined;
  WalletTab: StackParams["Wallet"];
  Profile: undefined;
};

/** Parameters end up in the URL, so they are strings. */
export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  EditProfile: undefined;
  NewRequest: { draftId?: string; fromDeliveryId?: string } | undefined;
  DeliveryDetail: { id: string };
  JobDetail: { id: string };
  RouteSearch: { savedRouteId?: string } | undefined;
  SavedRoutes: undefined;
  Chat: { deliveryId: string };
  Review: { deliveryId: string };
  PublicProfile: { id: string };
  Reply: { reviewId: string };
  Report: { kind: string; id: string };
  Sanction: { kind: string; id: string };
  FindPeople: undefined;
  Wallet: { role?: Role } | undefined;
  Settings: undefined;
  OperatorDesk: { tab?: string } | undefined;
  OperatorCase: { id: string };
};

export type EntryParams = { SignIn: undefined; ProfileSetup: undefined };

type AllParams = StackParams & TabParams;

/** The props of a screen: `function Chat({ route }: ScreenProps<"Chat">)`. */
export type ScreenProps<Name extends keyof AllParams> = { route: RouteProp<AllParams, Name> };

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {
      Tabs: StackParams["Tabs"];
    }
  }
}

/** The signed-in navigator, for what runs outside any screen. */
export const rootNavigator = createNavigationContainerRef<StackParams>();

export const entryPaths = { SignIn: "sign-in", ProfileSetup: "profile-setup" };

export const paths: NonNullable<LinkingOptions<StackParams>["config"]> = {
  path: "app",
  // A link opened cold gets the tabs beneath it, so that Back leads somewhere.
  initialRouteName: "Tabs",
  screens: {
    Tabs: {
      screens: { Home: "home", MyJobs: "my-jobs", Community: "community", WalletTab: "wallet", Profile: "profile" },
    },
    EditProfile: "profile/edit",
    NewRequest: "requests/new",
    DeliveryDetail: "deliveries/:id",
    JobDetail: "jobs/:id",
    RouteSearch: "route-search",
    SavedRoutes: "routes",
    Chat: "deliveries/:deliveryId/chat",
    Review: "deliveries/:deliveryId/review",
    PublicProfile: "users/:id",
    Reply: "reviews/:reviewId/reply",
    Report: "report/:kind/:id",
    Sanction: "operator/sanction/:kind/:id",
    FindPeople: "people",
    Wallet: "profile/wallet",
    Settings: "settings",
    OperatorDesk: "operator",
    OperatorCase: "operator/cases/:id",
  },
};
