import type { AppContext } from '../appContext';

export async function rematchCaptures(_context: AppContext): Promise<void> {}
