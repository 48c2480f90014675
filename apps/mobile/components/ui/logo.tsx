import { Image } from "react-native";

import mark from "@/assets/mark.png";

export const Logo = ({ size }: { size: number }) => (
  <Image aria-hidden source={mark} style={{ width: size, height: size }} />
);
