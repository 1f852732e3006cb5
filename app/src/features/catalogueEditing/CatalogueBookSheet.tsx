import Users from 'lucide-react-native/icons/users';
import type { ComponentProps, ReactElement } from 'react';
import { Banner } from '../../ui/Banner';
import { BookFormSheet } from '../books/form/BookFormSheet';
import { messages } from './messages';

export function CatalogueBookSheet(
  props: Omit<ComponentProps<typeof BookFormSheet>, 'notice' | 'hasDescription'>,
): ReactElement {
  return (
    <BookFormSheet
      hasDescription
      notice={<Banner icon={Users} message={messages.notice} />}
      {...props}
    />
  );
}
