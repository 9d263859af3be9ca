import { StyleSheet, View } from 'react-native';

import type { TicketDetail } from '@/api/generated';
import { TicketStatusTag } from '@/app/support/components/TicketStatusTag';
import { ticketCategories } from '@/app/support/tickets';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { spacing } from '@/constants/spacing';
import { formatRelativeTime } from '@/utils/dates';

export function TicketThread({ ticket }: { ticket: TicketDetail }) {
  return (
    <>
      <View style={styles.row}>
        <AppText role="heading" variant="title">
          {ticketCategories[ticket.category].label}
        </AppText>
        <View>
          <TicketStatusTag ticket={ticket} />
        </View>
      </View>
      {ticket.messages.map(({ id, body, isFromSupport, createdAt }) => (
        <Card key={id} variant={isFromSupport ? 'tinted' : 'outline'}>
          <View style={styles.row}>
            <AppText
              variant="secondary"
              weight="semibold"
              color={isFromSupport ? 'primary' : 'text'}
            >
              {isFromSupport ? 'Highbeam support' : 'You'}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {formatRelativeTime(createdAt)}
            </AppText>
          </View>
          <AppText selectable>{body}</AppText>
        </Card>
      ))}
      {ticket.status === 'closed' && (
        <Notice tone="neutral" message="This request is closed. Reply if you need to reopen it." />
      )}
      {ticket.status === 'open' && !ticket.isAnswered && (
        <Notice tone="neutral" icon="bell-outline" message="We'll notify you when we reply." />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
