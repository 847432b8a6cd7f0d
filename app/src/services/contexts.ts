import { type Context, createContext, useContext } from 'react';

import type { User } from '@kulis/domain';

import type { DeviceServices } from '../device/deviceServices';
import type { AppServices } from './appServices';
import type { UserServices } from './userServices';

export const DeviceContext = createContext<DeviceServices | null>(null);
export const AppServicesContext = createContext<AppServices | null>(null);
export const UserServicesContext = createContext<UserServices | null>(null);
export const UserContext = createContext<User | null>(null);

function useRequiredContext<Value>(
  context: Context<Value | null>,
  contextName: string,
): Value {
  const value = useContext(context);
  if (value === null) {
    throw new Error(`${contextName} has no provider`);
  }
  return value;
}

export function useAppServices(): AppServices {
  return useRequiredContext(AppServicesContext, 'AppServicesContext');
}

export function useDevice(): DeviceServices {
  return useRequiredContext(DeviceContext, 'DeviceContext');
}

export function useUserServices(): UserServices {
  return useRequiredContext(UserServicesContext, 'UserServicesContext');
}

export function useCurrentUser(): User {
  return useRequiredContext(UserContext, 'UserContext');
}
