import { formatCount } from '../../ui/format';

export const messages = {
  daysLeft: (count: number): string => `${formatCount(count, 'day')} left`,
  arrival: (date: string): string => `by ${date}`,
  completion: (date: string): string => `done by ${date} at your pace`,
};
