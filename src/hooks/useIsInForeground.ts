import { useEffect, useState } from 'react';
import { useServices } from '../store/contexts';

export function useIsInForeground(): boolean {
  const { lifecycle } = useServices();
  const [isInForeground, setIsInForeground] = useState(() => lifecycle.isInForeground());

  useEffect(() => {
    setIsInForeground(lifecycle.isInForeground());
    return lifecycle.subscribeToForeground(setIsInForeground);
  }, [lifecycle]);

  return isInForeground;
}
