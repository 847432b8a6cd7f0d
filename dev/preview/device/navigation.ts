import type {
  InitialState,
  NavigationContainerRef,
  NavigationState,
  ParamListBase,
  PartialState,
} from '@react-navigation/native';

// React Navigation registers each container in this global for developer tools. Its own WeakMap cannot be listed.
const containers = new Map<NavigationContainerRef<ParamListBase>, never>();
globalThis.REACT_NAVIGATION_DEVTOOLS = containers;

export function resetNavigation(state: InitialState): void {
  [...containers.keys()]
    .at(-1)!
    .resetRoot(state as PartialState<NavigationState>);
}
