export interface ChatServerEvents {}
export interface ChatClientEvents {}
