import { renderHookAsync } from '@testing-library/react-native';

import { AppProviders } from '../src/providers/AppProviders';

import { createAppEnvironment } from './appEnvironment';

/**
 * Renders a hook inside the app's providers, without any screen.
 *
 * @param {import('./appEnvironment').EnvironmentOptions} [options]
 */
export async function renderAppHook(useHook, options = {}) {
  const environment = await createAppEnvironment(options);
  const { result } = await renderHookAsync(useHook, {
    wrapper: (props) => <AppProviders services={environment.services} {...props} />,
  });
  return { ...environment, result };
}
