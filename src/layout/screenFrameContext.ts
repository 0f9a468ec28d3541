import { createContext } from 'react';

interface ScreenFrame {
  /** True for a screen that the navigation bar opens directly, which needs no back button. */
  isTopLevel: boolean;
  hasBottomBar: boolean;
}

export const ScreenFrameContext = createContext<ScreenFrame>({
  isTopLevel: false,
  hasBottomBar: false,
});
