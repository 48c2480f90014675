import type { ComponentProps } from "react";

import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import type { NativeStackHeaderProps } from "@react-navigation/native-stack";

import { Header } from "@/components/screens/header";
import { useAppTheme } from "@/lib/theme";

export function Container<Params extends object>(props: ComponentProps<typeof NavigationContainer<Params>>) {
  const { dark, colors } = useAppTheme();
  const { primary, background } = colors;
  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, primary, background } }}
      documentTitle={{ formatter: (options) => [...new Set([options?.title ?? "Tagalong", "Tagalong"])].join(" · ") }}
      {...props}
    />
  );
}

export const stackOptions = {
  header: ({ options, navigation, back }: NativeStackHeaderProps) => (
    <Header title={options.title} onBack={back && navigation.goBack} right={options.headerRight?.({})} />
  ),
};
