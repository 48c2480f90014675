import { Platform } from "react-native";

export const fontFamily: string = Platform.OS === "android" ? "sans-serif" : "System";
