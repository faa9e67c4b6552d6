import { useWindowLayout } from '@/components/ui/useWindowLayout';

export function useHasSideTabs(): boolean {
  const { isExpanded, isShort } = useWindowLayout();
  return isExpanded || isShort;
}
