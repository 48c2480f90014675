import "react-native-gesture-handler/jestSetup";

import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { PaperProvider, Portal } from "react-native-paper";

import { NavigationContainer } from "@react-navigation/native";
import { QueryClientProvider } from "@tanstack/react-query";
import { render } from "@testing-library/react-native";

import { queryClient } from "@/lib/react-query";
import { lightTheme } from "@/lib/theme";

/** Renders a part of a screen inside the app's providers. */
export const renderScreen = (part: ReactNode) =>
  render(
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        <PaperProvider theme={lightTheme} settings={{ icon: () => null }}>
          <NavigationContainer>
            <Portal.Host>{part}</Portal.Host>
          </NavigationContainer>
        </PaperProvider>
      </QueryClientProvider>
    </GestureHandlerRootView>,
  );
