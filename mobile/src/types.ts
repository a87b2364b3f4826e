import type { ComponentType } from "react";

/** An icon from `lucide-react-native/icons/<name>`. */
export type IconComponent = ComponentType<{ color?: string; size?: number; strokeWidth?: number }>;
