export interface ChatEvents {
  'chat:message': { id: string };
}
