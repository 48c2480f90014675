import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { EditProfile } from "@/features/auth";
import { NewRequest } from "@/features/requests";
import type { StackParams } from "@/lib/navigation";

import { stackOptions } from "./container";
import { Tabs } from "./tabs";

const Stack = createNativeStackNavigator<StackParams>();

export function MainStack() {
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="Tabs" component={Tabs} options={{ headerShown: false }} />
      <Stack.Screen name="EditProfile" component={EditProfile} options={{ title: "Edit profile" }} />
      <Stack.Screen name="NewRequest" component={NewRequest} options={{ title: "New request" }} />
    </Stack.Navigator>
  );
}
