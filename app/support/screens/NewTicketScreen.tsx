import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { useCreateTicketMutation, type TicketCategory } from '@/api/generated';
import { textLimits } from '@/api/generatedLimits';
import type { ScreenProps } from '@/app/navigation/types';
import { getDeviceInfo, ticketCategories, ticketMessages } from '@/app/support/tickets';
import { ChipField } from '@/components/ChipField';
import { FormIntro } from '@/components/FormIntro';
import { FormScreen } from '@/components/FormScreen';
import { Notice } from '@/components/Notice';
import { TextField } from '@/components/TextField';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useRequestIds } from '@/hooks/useRequestIds';
import { createSelectionSchema, createTextSchema } from '@/utils/validation';

const messageLimit = textLimits.CreateTicketRequest.message;

const ticketSchema = z.object({
  category: createSelectionSchema<TicketCategory>('Choose a category.'),
  message: createTextSchema(messageLimit, 'Write your message.'),
});

const categoryOptions = Object.entries(ticketCategories).map(([value, { label, icon }]) => ({
  value,
  label,
  icon,
}));

export function NewTicketScreen({ navigation }: ScreenProps<'NewTicket'>) {
  const [createTicket] = useCreateTicketMutation();
  const { addRequestId } = useRequestIds();

  const form = useForm({
    resolver: zodResolver(ticketSchema),
    defaultValues: { category: null, message: '' },
  });
  const category = useWatch({ control: form.control, name: 'category' });
  const deviceInfo = category === 'bug' ? getDeviceInfo() : undefined;
  const submission = useFormSubmit(form, {
    onSubmit: (values) =>
      createTicket({ createTicketRequest: addRequestId({ deviceInfo, ...values }) }).unwrap(),
    onSuccess: (ticket) => navigation.replace('Ticket', { ticketId: ticket.id }),
    successMessage: 'Message sent',
    messagesByCode: ticketMessages,
  });

  return (
    <FormScreen
      title="Contact support"
      control={form.control}
      submission={submission}
      submitLabel="Send message"
    >
      <FormIntro title="What do you need?" message="Our team replies here in the app." />
      <ChipField
        control={form.control}
        name="category"
        label="Category"
        options={categoryOptions}
      />
      <TextField
        control={form.control}
        name="message"
        label="Message"
        placeholder={category ? ticketCategories[category].prompt : undefined}
        maxGraphemes={messageLimit.max}
        multiline
      />
      {deviceInfo && (
        <Notice tone="neutral" icon="cellphone" message={`Sent with your message: ${deviceInfo}`} />
      )}
    </FormScreen>
  );
}
