/** Each code with its HTTP status and the message shown unless the server has a closer one. */
export type RefusalTable = Record<string, readonly [status: number, message: string]>;
