import type { AppContext } from '../appContext';
import type { IncomingNotification } from '../interfaces/CaptureSource';

export async function processNotification(
  _context: AppContext,
  _notification: IncomingNotification,
): Promise<void> {}
