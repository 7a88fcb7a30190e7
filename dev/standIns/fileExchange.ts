import type { FileExchange } from '@/services/transfer/fileExchange';

export const fileExchange: FileExchange = {};
