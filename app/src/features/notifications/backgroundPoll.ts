import type { Ports } from '../../ports/Ports';

export async function pollInBackground(_ports: Ports): Promise<void> {}
