import type glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';

/** In a file of its own, because the write handlers are also compiled without React Native's types. */
export type IconName = keyof typeof glyphMap;
