import { useEffect } from 'react';
import { useServices } from '../store/contexts';

export function useKeepAwake(isEnabled: boolean): void {
  const { lifecycle } = useServices();

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    lifecycle.setKeepAwake(true);
    return () => lifecycle.setKeepAwake(false);
  }, [isEnabled, lifecycle]);
}
