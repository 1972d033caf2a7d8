import { dayOf, type Day } from '../../domain/days/days';
import { useNow } from './useNow';

export const useToday = (): Day => useNow(dayOf);
