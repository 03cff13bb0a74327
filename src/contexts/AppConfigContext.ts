import {createContext} from 'react';

import type {AppConfig} from 'src/appConfig';

import {useRequiredContext} from './useRequiredContext';

export const AppConfigContext = createContext<AppConfig | null>(null);

export const useAppConfig = () =>
  useRequiredContext(AppConfigContext, 'AppConfigContext');
