// Groups of the scene's people. Places and viewing rights are those on its job under way.
export const operators = ['owner', 'colleague'];
export const organization = [...operators, 'viewer', 'viewerOfAll'];
export const seats = ['guard', 'teammate'];
export const team = [...seats, 'backup'];
export const teamChat = [...operators, ...team];
export const directChat = ['owner', 'guard'];

export const contractors = [...team, 'released', 'offered', 'matched', 'stranger'];
export const hirers = [...operators, 'rival'];
export const traders = [...contractors, ...hirers];
export const viewers = ['viewer', 'viewerOfAll', 'otherViewer'];
export const members = [...traders, ...viewers, 'pending', 'pendingOperator', 'removed'];
export const accounts = ['notOnboarded', ...members];
export const sessions = [...accounts, 'suspended', 'suspendedOperator'];
export const anyone = [...sessions, 'nobody'];
