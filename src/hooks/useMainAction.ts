import { createContext, useContext, useLayoutEffect } from 'react';

export const MainActionContext = createContext<(isInContent: boolean) => void>(() => {});

/** A screen has one red action. While its content holds it, its add button is neutral. */
export function useMainAction(hasMainAction: boolean): void {
  const setIsInContent = useContext(MainActionContext);
  useLayoutEffect(() => {
    if (!hasMainAction) return;
    setIsInContent(true);
    return () => setIsInContent(false);
  }, [hasMainAction, setIsInContent]);
}
