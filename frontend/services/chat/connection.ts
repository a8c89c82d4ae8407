import { socket } from '@/services/socket';
import { socketTransport, type ChatTransport } from './transport';

export const chatTransport: ChatTransport = socketTransport(socket);
