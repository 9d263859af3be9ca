import type { ReactNode } from 'react';

import type { Contact } from '@/api/generated';
import { CardSkeleton } from '@/components/CardSkeleton';
import { PagedList, type PagedResult } from '@/components/PagedList';

import { ContactRow } from './ContactRow';

type ContactListProps = { result: PagedResult<Contact>; empty: ReactNode; header?: ReactNode };

export function ContactList(props: ContactListProps) {
  return (
    <PagedList
      {...props}
      // The key keeps a recycled row from showing another user's progress or sheet.
      renderItem={(contact) => <ContactRow key={contact.user.id} contact={contact} />}
      keyExtractor={(contact) => contact.user.id}
      skeleton={<CardSkeleton lineCount={0} avatarShape="circle" />}
    />
  );
}
