import { useEffect } from 'react';

import { useDependencies } from '@/dependencies';

export function useHideSplashScreen(): void {
  const { splashScreen } = useDependencies();
  useEffect(() => {
    splashScreen.hide();
  }, [splashScreen]);
}
