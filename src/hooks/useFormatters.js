import { useMemo } from 'react';
import { createFormatters } from '../utils/formatters';
import { useServices } from './useServices';
import { useToday } from './useToday';

export function useFormatters() {
  const { locale, hourCycle } = useServices();
  const today = useToday();
  return useMemo(() => createFormatters(locale, today, hourCycle), [locale, today, hourCycle]);
}
