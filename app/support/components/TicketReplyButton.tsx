import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useCreateTicketReplyMutation } from '@/api/generated';
import { textLimits } from '@/api/generatedLimits';
import { ticketMessages } from '@/app/support/tickets';
import { Button } from '@/components/Button';
import { DiscardGuard } from '@/components/FormScreen/DiscardGuard';
import { Sheet } from '@/components/Sheet';
import { SubmitButton } from '@/components/SubmitButton';
import { TextField } from '@/components/TextField';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useRequestIds } from '@/hooks/useRequestIds';
import { createTextSchema } from '@/utils/validation';

const bodyLimit = textLimits.CreateTicketReplyRequest.body;
const replySchema = z.object({ body: createTextSchema(bodyLimit, 'Write your reply.') });

/** Opens a sheet with the reply form. The text stays when the sheet closes. */
export function TicketReplyButton({ ticketId }: { ticketId: string }) {
  const [createReply] = useCreateTicketReplyMutation();
  const [isOpen, setIsOpen] = useState(false);
  const { addRequestId, clearRequestIds } = useRequestIds();

  const form = useForm({ resolver: zodResolver(replySchema), defaultValues: { body: '' } });
  const submission = useFormSubmit(form, {
    onSubmit: ({ body }) =>
      createReply({ ticketId, createTicketReplyRequest: addRequestId({ body }) }).unwrap(),
    onSuccess: () => {
      setIsOpen(false);
      clearRequestIds();
      form.reset();
    },
    successMessage: 'Reply sent',
    messagesByCode: ticketMessages,
  });

  return (
    <>
      <Button label="Reply" icon="reply" requiresConnection onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Reply to support">
        <TextField
          control={form.control}
          name="body"
          label="Your reply"
          maxGraphemes={bodyLimit.max}
          multiline
        />
        <SubmitButton label="Send reply" submission={submission} />
      </Sheet>
      <DiscardGuard control={form.control} submission={submission} />
    </>
  );
}
