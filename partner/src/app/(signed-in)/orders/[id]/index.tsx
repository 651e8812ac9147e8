export { TicketScreen as default } from '../../../../features/ticket/ticket-screen';
