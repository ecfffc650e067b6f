import { SupportScreen } from '../../screens/support/SupportScreen';
import { TicketScreen } from '../../screens/support/TicketScreen';
import type { ScreenRegistry } from '../screenRegistry';

export type SupportRoutes = {
  Support: undefined;
  Ticket: { ticketId: string };
};

export const SUPPORT_SCREENS: ScreenRegistry<SupportRoutes> = {
  Support: () => SupportScreen,
  Ticket: () => TicketScreen,
};
