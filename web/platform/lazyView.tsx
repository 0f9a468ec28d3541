import { lazy, type ComponentType } from 'react';
import { LazyBoundary } from '../../src/components/LazyBoundary';

/** For a platform view that imports react-native, which the entry point must not load. */
export function createLazyView<Props extends object>(
  name: string,
  loadView: () => Promise<{ default: ComponentType<Props> }>,
): ComponentType<Props> {
  const View = lazy(loadView);
  return function LazyView(props) {
    return (
      <LazyBoundary name={name}>
        <View {...props} />
      </LazyBoundary>
    );
  };
}
