import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { EditProfile } from "@/features/auth";
import { DeliveryDetail } from "@/features/deliveries";
import { JobDetail } from "@/features/jobs";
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
      <Stack.Screen name="DeliveryDetail" component={DeliveryDetail} options={{ title: "Delivery" }} />
      <Stack.Screen name="JobDetail" component={JobDetail} options={{ title: "Job" }} />
    </Stack.Navigator>
  );
}
