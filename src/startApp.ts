// The browser runs this module while it still loads the views, so it must not import react-native.
import { prefetchInitialScreen } from './navigation/initialScreen';
import { setPlatform, type PlatformServices } from './platform';
import { startServices } from './services/startup';
import { useStartupStore } from './store/startupStore';

export async function startApp(
  platform: PlatformServices,
  getInitialUrl: () => Promise<string | null | undefined>,
): Promise<void> {
  setPlatform(platform);
  useStartupStore.setState({ hasPrefetched: false });
  await startServices();
  await prefetchInitialScreen((await getInitialUrl()) ?? '');
  useStartupStore.setState({ hasPrefetched: true });
}
