import type { TicketState } from '@plotling/core/contracts/tickets';
import type { Dependencies } from '../../dependencies';
import { requireRecord } from '../../http/apiError';
import { updateTicket } from '../tickets/ticketRepository';
import {
  countLivingCrops,
  countTicketsByState,
  findInboxTickets,
  findTicketWithUser,
  INBOX_PAGE_SIZE,
  type CropCount,
  type InboxFilter,
  type TicketWithUser,
} from './adminRepository';

const REPLY_PUSH = {
  title: 'Plotling support has replied',
  body: 'Tap to read the answer to your question.',
};

interface InboxEntry extends TicketWithUser {
  crops: CropCount[];
}

interface Inbox {
  entries: InboxEntry[];
  countByState: Record<TicketState, number>;
  pageCount: number;
}

export async function getInbox(filter: InboxFilter, { database }: Dependencies): Promise<Inbox> {
  const [rows, countByState] = await Promise.all([
    findInboxTickets(database, filter),
    countTicketsByState(database),
  ]);
  const crops = await countLivingCrops(
    database,
    rows.map(({ user }) => user.id),
  );
  return {
    entries: rows.map((row) => ({ ...row, crops: crops.filter(({ userId }) => userId === row.user.id) })),
    countByState,
    pageCount: Math.ceil(countByState[filter.state] / INBOX_PAGE_SIZE),
  };
}

export async function getInboxEntry(ticketId: string, { database }: Dependencies): Promise<InboxEntry> {
  const row = requireRecord(await findTicketWithUser(database, ticketId), 'Ticket', ticketId);
  return { ...row, crops: await countLivingCrops(database, [row.user.id]) };
}

/** An empty or unchanged `reply` keeps the stored one and notifies nobody. */
export async function respondToTicket(
  ticketId: string,
  { state, reply }: { state: TicketState; reply: string },
  { database, clock, pushSender }: Dependencies,
): Promise<void> {
  const { ticket } = requireRecord(await findTicketWithUser(database, ticketId), 'Ticket', ticketId);
  if (reply === '' || reply === ticket.reply) return updateTicket(database, ticketId, { state });

  await updateTicket(database, ticketId, { state, reply, repliedAt: clock.getNow().toISOString() });
  await pushSender.send(ticket.userId, REPLY_PUSH.title, REPLY_PUSH.body, { ticketId });
}
