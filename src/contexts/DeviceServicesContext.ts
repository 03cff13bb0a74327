import {createContext} from 'react';

import type {DeviceServices} from 'src/services/deviceServices';

import {useRequiredContext} from './useRequiredContext';

export const DeviceServicesContext = createContext<DeviceServices | null>(null);

export const useDeviceServices = () =>
  useRequiredContext(DeviceServicesContext, 'DeviceServicesContext');
