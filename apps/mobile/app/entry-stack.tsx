import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { ProfileSetup, SignIn } from "@/features/auth";
import type { EntryParams } from "@/lib/navigation";
import { entryPaths, paths } from "@/lib/paths";

import { Container, stackOptions } from "./container";

const Stack = createNativeStackNavigator<EntryParams>();
const linking = { prefixes: [], config: { path: paths.path, screens: entryPaths } };

export function EntryStack({ isSignedIn }: { isSignedIn: boolean }) {
  return (
    <Container<EntryParams> linking={linking}>
      <Stack.Navigator screenOptions={stackOptions}>
        {isSignedIn ? (
          <Stack.Screen name="ProfileSetup" component={ProfileSetup} options={{ title: "Your profile" }} />
        ) : (
          <Stack.Screen name="SignIn" component={SignIn} options={{ title: "Sign in" }} />
        )}
      </Stack.Navigator>
    </Container>
  );
}
